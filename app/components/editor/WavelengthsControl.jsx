import { useState } from "react";
import { View } from "react-native";

import { withValueAt } from "../../../modules/basics/index.js";
import { VISIBLE_NM } from "../../../modules/drawing/index.js";
import { formatNumber } from "../../../modules/text/index.js";
import NumberField from "../fields/NumberField.jsx";
import RulerSlider from "../fields/RulerSlider.jsx";
import Swatch from "../Swatch.jsx";
import useStyles from "./inspector.styles.js";
import ItemStrip from "./ItemStrip.jsx";

/** The middle of the widest stretch of the visible spectrum that the list leaves out. */
function missingColour(list) {
  const [violet, red] = VISIBLE_NM;
  const marks = [violet, ...list.filter((nm) => nm > violet && nm < red), red].sort(
    (a, b) => a - b,
  );
  const gaps = marks.slice(1).map((nm, i) => nm - marks[i]);
  const widest = gaps.indexOf(Math.max(...gaps));
  return Math.round(marks[widest] + gaps[widest] / 2);
}

export default function WavelengthsControl({ onNudge, scrubGesture, ...list }) {
  const styles = useStyles();
  const [picked, setPicked] = useState(0);
  const { field, value, disabled, onChange, onProblem } = list;
  const index = Math.min(picked, value.length - 1);
  const withItem = (nm) => withValueAt(value, [index], nm);
  const nudge = (nm) => onNudge(withItem(nm), [index]);
  const item = { field: field.item, value: value[index], disabled, onProblem };

  const chipOf = (nm) => ({ label: formatNumber(nm), leading: <Swatch nm={nm} /> });

  return (
    <>
      <ItemStrip
        {...list}
        index={index}
        chipOf={chipOf}
        newItem={() => missingColour(value)}
        onIndex={setPicked}
      />
      <View key={index} style={styles.centredRow}>
        <NumberField
          {...item}
          hideLabel
          style={styles.short}
          onChange={(nm) => onChange(withItem(nm))}
          onNudge={nudge}
        />
        <RulerSlider {...item} {...scrubGesture} style={styles.fill} onChange={nudge} />
      </View>
    </>
  );
}
