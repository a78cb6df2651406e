import { ScrollView, View } from "react-native";

import { useServices } from "../context/ServicesContext.js";
import Chip from "./Chip.jsx";
import useStyles from "./controls.styles.js";

/** One of many `choices`, across a page from edge to edge. A finger slides the row; for a mouse it wraps. */
export default function FilterChips({ label, choices, value, onChange }) {
  const styles = useStyles();
  const { hasMouse } = useServices().device;
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.filters, hasMouse && styles.wrapped]}>
      {Object.entries(choices).map(([id, name]) => (
        <Chip key={id} label={name} selected={id === value} ticks onPress={() => onChange(id)} />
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
