import { memo } from "react";
import { ScrollView } from "react-native";

import { isDetector, readoutOf } from "../../../modules/instruments/index.js";
import { elementName } from "../../../modules/scheme/index.js";
import { formatShare } from "../../../modules/text/index.js";
import { useAnnounceAtRest } from "../../hooks/measure/useAnnounceAtRest.js";
import Metric from "./Metric.jsx";
import useStyles from "./ReadoutStrip.styles.js";

/** What each detector receives, as a part of one source's light. Without detectors, nothing. */
export default memo(function ReadoutStrip({ elements, rays, settled, compact }) {
  const styles = useStyles();
  const readouts = elements.filter(isDetector).map((detector) => {
    const value = detector.enabled ? formatShare(readoutOf(detector, rays)) : "Off";
    return { label: elementName(detector, elements), value };
  });
  const spoken = readouts.map(({ label, value }) => `${label}: ${value}`).join(". ");
  useAnnounceAtRest(settled ? spoken : "");
  if (readouts.length === 0) return null;

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Detector readouts"
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      {readouts.map((readout, i) => (
        <Metric
          key={i}
          {...readout}
          large={!compact}
          rough={!settled}
          style={[styles.readout, compact && styles.inLine, i > 0 && styles.divided]}
        />
      ))}
    </ScrollView>
  );
});
