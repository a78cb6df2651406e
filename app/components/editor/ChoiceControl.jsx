import { View } from "react-native";

import { say } from "../../../modules/text/index.js";
import Chip from "../Chip.jsx";
import GlassChip from "../glasses/GlassChip.jsx";
import useStyles from "./inspector.styles.js";
import Strip from "./Strip.jsx";

export const isFewChoices = ({ choices }) => Object.keys(choices).length <= 3;

/** One of a field's choices. Many of them wrap in a panel, and slide in two rows in the deck. */
export default function ChoiceControl({ field, value, disabled, inDeck, onChange }) {
  const styles = useStyles();
  const chips = Object.entries(field.choices).map(([choice, label]) => (
    <Chip
      key={choice}
      label={say(label)}
      selected={choice === value}
      disabled={disabled}
      style={styles.choice}
      ticks
      onPress={() => onChange(choice)}
    />
  ));
  if (field.hasCatalogues) {
    const name = Object.hasOwn(field.choices, value) ? null : value;
    chips.unshift(
      <GlassChip
        key="catalogues"
        name={name}
        disabled={disabled}
        style={styles.choice}
        onChoose={onChange}
      />,
    );
  }

  if (!inDeck || isFewChoices(field)) {
    return (
      <View role="radiogroup" aria-label={say(field.label)} style={[styles.row, styles.wrapped]}>
        {chips}
      </View>
    );
  }
  return (
    <Strip bleeds>
      <View role="radiogroup" aria-label={say(field.label)} style={styles.column}>
        {[0, 1].map((row) => (
          <View key={row} style={styles.row}>
            {chips.filter((_, i) => i % 2 === row)}
          </View>
        ))}
      </View>
    </Strip>
  );
}
