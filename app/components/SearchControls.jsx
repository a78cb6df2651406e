import { View } from "react-native";

import { t } from "../../modules/text/index.js";
import IconButton from "./IconButton.jsx";
import useStyles from "./controls.styles.js";
import Segmented from "./Segmented.jsx";
import TextField from "./TextField.jsx";

/** A search box and a choice of sort `orders`, on a solid background above a list. */
export default function SearchControls({ label, query, onSearch, orders, order, onSort }) {
  const styles = useStyles();
  const clear = (
    <IconButton
      label={t("common:clearSearch")}
      icon="close"
      tone="muted"
      onPress={() => onSearch("")}
    />
  );
  return (
    <View style={styles.searchControls}>
      <TextField
        hideLabel
        label={label}
        placeholder={t("common:search")}
        icon="search-outline"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={onSearch}
        trailing={query ? clear : null}
        style={styles.search}
      />
      <Segmented label={t("common:sort")} choices={orders} value={order} onChange={onSort} />
    </View>
  );
}
