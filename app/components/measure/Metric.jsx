import { View } from "react-native";

import Text from "../Text.jsx";
import useStyles from "./Metric.styles.js";

const NUMBER_AND_UNIT = /^(.*?)( [a-z]+|%)?$/;

/** One reading in large numerals over its name. A `rough` one is from a draft of the trace. */
export default function Metric({ label, value, swatch, large, rough, style }) {
  const styles = useStyles();
  const [, number, unit] = NUMBER_AND_UNIT.exec(value);
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} aria-busy={rough} style={style}>
      <Text numeric variant={large ? "title" : "heading"} tone={rough ? "muted" : "text"}>
        {number}
        <Text variant="detail" tone="muted">
          {unit}
        </Text>
      </Text>
      <View style={styles.name}>
        {swatch && <View style={[styles.swatch, { backgroundColor: swatch }]} />}
        <Text variant="caption" tone="faint" style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}
