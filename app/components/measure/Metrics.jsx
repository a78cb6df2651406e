import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { useAnnounceAtRest } from "../../hooks/useAnnounceAtRest.js";
import useStyles from "./measure.styles.js";
import Metric from "./Metric.jsx";

/**
 * A grid of readings, from a map of each one's id to its text. Those with no text are left out.
 * The catalogue names them, unless `labels` does.
 */
export default function Metrics({
  readings,
  labels,
  swatches,
  announced,
  large,
  halves = large,
  rough,
}) {
  const styles = useStyles();
  const shown = Object.entries(readings)
    .filter(([, value]) => value)
    .map(([id, value]) => ({ id, value, label: labels?.[id] ?? t(`measure:figures.${id}`) }));
  useAnnounceAtRest(announced && !rough ? shown : []);
  const cell = halves ? styles.halfMetric : styles.metric;
  return (
    <View style={styles.metrics}>
      {shown.map(({ id, ...metric }) => (
        <Metric key={id} {...{ ...metric, large, rough }} swatch={swatches?.[id]} style={cell} />
      ))}
    </View>
  );
}
