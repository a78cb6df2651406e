import { useMemo } from "react";
import { View } from "react-native";

import { formatFigure } from "../../../modules/text/index.js";
import { useQuantities } from "../../hooks/compute/useQuantities.js";
import { useAnnounceAtRest } from "../../hooks/useAnnounceAtRest.js";
import { useSignal } from "../../hooks/useSignal.js";
import { useUnits } from "../../hooks/useUnits.js";
import Metric from "../measure/Metric.jsx";
import useStyles from "./steps.styles.js";

/** A setup's readouts, which follow what the board has `shown`. */
export default function Readouts({ play: { step, setup, scheme }, words, shown }) {
  const styles = useStyles();
  const units = useUnits();
  const elements = useSignal(shown, (lit) => lit?.elements) ?? scheme.elements;
  const formulas = useMemo(() => setup.readouts.map(({ value }) => value), [setup.readouts]);
  const [values] = useQuantities(
    formulas,
    useMemo(() => [elements], [elements]),
    step.scheme.elements,
  );
  const readings = setup.readouts.map((readout, i) => ({
    label: words.nameOf(readout),
    value: formatFigure(values[i] ?? null, words.unitOf(readout), units),
  }));
  useAnnounceAtRest(readings);
  return (
    <View style={styles.readouts}>
      {readings.map((reading, i) => (
        <Metric key={i} {...reading} style={styles.readout} />
      ))}
    </View>
  );
}
