import { View } from "react-native";

import { say, t } from "../../../modules/text/index.js";
import Chip from "../Chip.jsx";
import IconButton from "../IconButton.jsx";
import useStyles from "./inspector.styles.js";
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

  const resize = (list, nextIndex) => {
    const { minItems, maxItems } = field;
    const fits = list.length >= minItems && list.length <= maxItems;
    if (!fits) onProblem(t(`editor:items.${field.type}.count`, { minItems, maxItems }));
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
    <View style={styles.centredRow}>
      <Strip>
        <View role="radiogroup" aria-label={say(field.label)} style={styles.centredRow}>
          {value.map((item, i) => (
            <Chip
              key={i}
              selected={i === index}
              style={styles.item}
              onPress={() => onIndex(i)}
              {...chipOf(item, i)}
            />
          ))}
        </View>
      </Strip>
      <IconButton
        filled
        label={t(`editor:items.${field.type}.remove`)}
        icon="remove-circle-outline"
        disabled={disabled}
        onPress={remove}
      />
      <IconButton
        filled
        label={t(`editor:items.${field.type}.add`)}
        icon="add-circle-outline"
        disabled={disabled}
        onPress={add}
      />
    </View>
  );
}
