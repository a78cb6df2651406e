import { useState } from "react";
import { View } from "react-native";

import { midpoint, withValueAt } from "../../../modules/basics/index.js";
import { t } from "../../../modules/text/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import { describePoint } from "../../utils/fields/describeValue.js";
import NumberField from "../fields/NumberField.jsx";
import useStyles from "./inspector.styles.js";
import ItemStrip from "./ItemStrip.jsx";

/** A polygon's corners, along and across its element's axis. A new one splits the next edge. */
export default function VerticesControl({ onNudge, ...list }) {
  const styles = useStyles();
  const units = useUnits();
  const [picked, setPicked] = useState(0);
  const { field, value, disabled, onChange, onProblem } = list;
  const index = Math.min(picked, value.length - 1);
  const vertex = value[index];

  const withPart = (axis, mm) => withValueAt(value, [index, axis], mm);

  return (
    <>
      <ItemStrip
        {...list}
        index={index}
        chipOf={(point) => ({ label: describePoint(point, units) })}
        newItem={() => midpoint(vertex, value[(index + 1) % value.length])}
        onIndex={setPicked}
      />
      <View key={index} style={styles.row}>
        {["along", "across"].map((way, axis) => (
          <NumberField
            key={way}
            hideLabel
            label={t(`editor:items.vertices.${way}`)}
            field={field.item}
            value={vertex[axis]}
            disabled={disabled}
            style={styles.fill}
            onChange={(mm) => onChange(withPart(axis, mm))}
            onNudge={(mm) => onNudge(withPart(axis, mm), [index, axis])}
            onProblem={onProblem}
          />
        ))}
      </View>
    </>
  );
}
