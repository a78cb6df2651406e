import { View } from "react-native";

import { useServices } from "../context/ServicesContext.js";
import Chip from "./Chip.jsx";
import useStyles from "./Segmented.styles.js";

/** One choice of a few. `choices` maps each value to its label; `even` gives each the same width. */
export default function Segmented({ label, choices, value, even, onChange, style }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const choose = (choice) => {
    haptics.tick();
    onChange(choice);
  };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {Object.entries(choices).map(([choice, choiceLabel]) => (
        <Chip
          key={choice}
          label={choiceLabel}
          selected={choice === value}
          onPress={() => choose(choice)}
          style={[styles.segment, even && styles.even]}
        />
      ))}
    </View>
  );
}
