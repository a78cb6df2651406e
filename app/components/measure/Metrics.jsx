import { View } from "react-native";

import { useAnnounceAtRest } from "../../hooks/measure/useAnnounceAtRest.js";
import Metric from "./Metric.jsx";
import useStyles from "./Metrics.styles.js";

/**
 * A grid of readings, from a map of each name to its text. Those with no text are left out.
 * `columns` fixes their widths, for readings that must line up.
 */
export default function Metrics({
  readings,
  swatches,
  announced,
  large,
  halves = large,
  columns,
  rough,
}) {
  const styles = useStyles();
  const shown = Object.entries(readings).filter(([, value]) => value);
  useAnnounceAtRest(announced && !rough ? shown.map((pair) => pair.join(": ")).join(". ") : "");
  return (
    <View style={styles.grid}>
      {shown.map(([label, value], i) => (
        <Metric
          key={label}
          {...{ label, value, large, rough }}
          swatch={swatches?.[label]}
          style={
            columns ? { width: columns[i % columns.length] } : [styles.cell, halves && styles.half]
          }
        />
      ))}
    </View>
  );
}
