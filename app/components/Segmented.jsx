import { View } from "react-native";

import Chip from "./Chip.jsx";
import useStyles from "./controls.styles.js";

/** One choice of a few. `choices` maps each value to its label; `even` gives each the same width. */
export default function Segmented({ label, choices, value, even, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.segments, style]}>
      {Object.entries(choices).map(([choice, choiceLabel]) => (
        <Chip
          key={choice}
          label={choiceLabel}
          selected={choice === value}
          ticks
          onPress={() => onChange(choice)}
          style={[styles.segment, even && styles.even]}
        />
      ))}
    </View>
  );
}
