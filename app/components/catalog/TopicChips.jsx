import { ScrollView, View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { TAGS } from "../../content/examples/index.js";
import { useServices } from "../../context/ServicesContext.js";
import Chip from "../Chip.jsx";
import useStyles from "./catalog.styles.js";

/** Picks one of the examples' tags, or null for all. A finger slides the row; for a mouse it wraps. */
export default function TopicChips({ tag, onChange }) {
  const styles = useStyles();
  const { hasMouse } = useServices().device;
  const chips = (
    <View
      role="radiogroup"
      aria-label={t("catalog:topic")}
      style={[styles.chips, hasMouse && styles.wrapped]}
    >
      {[null, ...TAGS].map((id) => (
        <Chip
          key={id}
          label={t(`catalog:tags.${id ?? "all"}`)}
          selected={id === tag}
          ticks
          onPress={() => onChange(id === tag ? null : id)}
        />
      ))}
    </View>
  );
  if (hasMouse) return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    >
      {chips}
    </ScrollView>
  );
}
