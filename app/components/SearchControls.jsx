import { View } from "react-native";

import { t } from "../../modules/text/index.js";
import useStyles from "./controls.styles.js";
import SearchField from "./SearchField.jsx";
import Segmented from "./Segmented.jsx";

/** A search box and a choice of sort `orders`, on a solid background above a list. */
export default function SearchControls({ label, query, onSearch, orders, order, onSort }) {
  const styles = useStyles();
  return (
    <View style={styles.searchControls}>
      <SearchField label={label} query={query} onSearch={onSearch} style={styles.search} />
      <Segmented label={t("common:sort")} choices={orders} value={order} onChange={onSort} />
    </View>
  );
}
