import { View } from "react-native";

import { say } from "../../../modules/text/index.js";
import Chip from "../Chip.jsx";
import IconButton from "../IconButton.jsx";
import useStyles from "./ItemStrip.styles.js";
import Strip from "./Strip.jsx";

/**
 * The items of a list field as chips, to pick one, take it out, or put `newItem()` in after it.
 * `chipOf(item, index)` gives a chip's `label` and `leading`.
 */
export default function ItemStrip({
  field,
  value,
  index,
  disabled,
  chipOf,
  newItem,
  onIndex,
  onChange,
  onProblem,
}) {
  const styles = useStyles();
  const noun = say(field.item.label).toLowerCase();

  const resize = (list, nextIndex) => {
    const fits = list.length >= field.minItems && list.length <= field.maxItems;
    if (!fits)
      onProblem(
        `There must be ${field.minItems} to ${field.maxItems} ${say(field.label).toLowerCase()}.`,
      );
    else if (!onChange(list)) onIndex(nextIndex);
  };
  const add = () =>
    resize([...value.slice(0, index + 1), newItem(), ...value.slice(index + 1)], index + 1);
  const remove = () =>
    resize(
      value.filter((_, i) => i !== index),
      Math.max(0, index - 1),
    );

  return (
    <View style={styles.row}>
      <Strip>
        <View role="radiogroup" aria-label={say(field.label)} style={styles.row}>
          {value.map((item, i) => (
            <Chip
              key={i}
              selected={i === index}
              style={styles.chip}
              onPress={() => onIndex(i)}
              {...chipOf(item, i)}
            />
          ))}
        </View>
      </Strip>
      <IconButton
        filled
        label={`Remove ${noun}`}
        icon="remove-circle-outline"
        disabled={disabled}
        onPress={remove}
      />
      <IconButton
        filled
        label={`Add ${noun}`}
        icon="add-circle-outline"
        disabled={disabled}
        onPress={add}
      />
    </View>
  );
}
