import { View } from "react-native";

import { useServices } from "../context/ServicesContext.js";
import Chip from "./Chip.jsx";
import useStyles from "./Segmented.styles.js";

/** One choice of a few. `choices` maps each value to its label. */
export default function Segmented({ label, choices, value, onChange, style }) {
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
          style={styles.segment}
        />
      ))}
    </View>
  );
}
