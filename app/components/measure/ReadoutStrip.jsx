import { memo } from "react";
import { ScrollView } from "react-native";

import { isDetector, readoutOf } from "../../../modules/instruments/index.js";
import { elementName } from "../../../modules/scheme/index.js";
import { formatShare, t } from "../../../modules/text/index.js";
import { useAnnounceAtRest } from "../../hooks/measure/useAnnounceAtRest.js";
import Metric from "./Metric.jsx";
import useStyles from "./measure.styles.js";

/** What each detector receives, as a part of one source's light. Without detectors, nothing. */
export default memo(function ReadoutStrip({ elements, rays, settled, compact }) {
  const styles = useStyles();
  const readouts = elements.filter(isDetector).map((detector) => {
    const value = detector.enabled
      ? formatShare(readoutOf(detector, rays))
      : t("measure:readouts.off");
    return { label: elementName(detector, elements), value };
  });
  useAnnounceAtRest(settled ? readouts : []);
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
          rough={!settled}
          style={[styles.readout, compact && styles.readoutInLine, i > 0 && styles.laterReadout]}
        />
      ))}
    </ScrollView>
  );
});
