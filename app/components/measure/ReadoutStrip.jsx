import { memo } from "react";
import { ScrollView } from "react-native";

import { formatIntensity, hitOn } from "../../../modules/instruments/index.js";
import { elementName, isDetector } from "../../../modules/kinds/index.js";
import { t } from "../../../modules/text/index.js";
import { useAnnounceAtRest } from "../../hooks/measure/useAnnounceAtRest.js";
import { useSignal } from "../../hooks/useSignal.js";
import Metric from "./Metric.jsx";
import useStyles from "./measure.styles.js";

/** What each detector receives, as a part of one source's light. Without detectors, nothing. */
export default memo(function ReadoutStrip({ elements, meter, compact }) {
  const styles = useStyles();
  const readings = useSignal(meter.readings);
  const readouts = elements.filter(isDetector).map((detector) => {
    const value = detector.enabled
      ? formatIntensity(hitOn(detector, readings))
      : t("measure:readouts.off");
    return { label: elementName(detector, elements), value };
  });
  useAnnounceAtRest(readings.isRough ? [] : readouts);
  if (readouts.length === 0) return null;

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t("measure:readouts.name")}
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.readouts}
    >
      {readouts.map((readout, i) => (
        <Metric
          key={i}
          {...readout}
          inStrip
          large={!compact}
          rough={readings.isRough}
          style={[styles.readout, compact && styles.readoutInLine, i > 0 && styles.laterReadout]}
        />
      ))}
    </ScrollView>
  );
});
