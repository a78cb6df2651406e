import { memo, useMemo } from "react";
import { ScrollView } from "react-native";

import { formatIntensity, hitOn } from "../../../modules/instruments/index.js";
import { elementName, isDetector } from "../../../modules/kinds/index.js";
import { t } from "../../../modules/text/index.js";
import { useAnnounceAtRest } from "../../hooks/useAnnounceAtRest.js";
import { useSignal } from "../../hooks/useSignal.js";
import { MOTION } from "../../theme.js";
import { deriveSignal, restedSignal } from "../../utils/signals.js";
import Metric from "./Metric.jsx";
import useStyles from "./measure.styles.js";

const valueOn = (detector, readings) =>
  detector.enabled ? formatIntensity(hitOn(detector, readings)) : t("measure:readouts.off");

/**
 * What each detector receives, as a part of one source's light. Without detectors, nothing. Its `form`
 * is "large", one low "line", or narrow to stand "beside" something.
 */
export default memo(function ReadoutStrip({ elements, meter, form = "large" }) {
  const styles = useStyles();
  const readouts = useMemo(
    () =>
      elements.filter(isDetector).map((detector) => ({
        label: elementName(detector, elements),
        live: deriveSignal(meter.readings, (read) => valueOn(detector, read)),
      })),
    [elements, meter],
  );
  const isRough = useSignal(meter.readings, (read) => read.isRough);
  // The digits follow by themselves. Only what is to be spoken needs a render.
  useSignal(useMemo(() => restedSignal(meter.readings, MOTION.fingerRestMs), [meter]));
  useAnnounceAtRest(
    isRough ? [] : readouts.map(({ label, live }) => ({ label, value: live.get() })),
  );
  if (readouts.length === 0) return null;

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t("measure:readouts.name")}
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, form === "beside" && styles.stripBeside]}
      contentContainerStyle={styles.readouts}
    >
      {readouts.map((readout, i) => (
        <Metric
          key={i}
          {...readout}
          inStrip
          large={form === "large"}
          rough={isRough}
          style={[
            styles.readout,
            form === "line" && styles.readoutInLine,
            form === "beside" && styles.readoutBeside,
            i > 0 && styles.laterReadout,
          ]}
        />
      ))}
    </ScrollView>
  );
});
