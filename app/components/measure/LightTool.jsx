import { useMemo } from "react";
import { View } from "react-native";

import { lightBudget } from "../../../modules/instruments/index.js";
import { formatShare, t } from "../../../modules/text/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { useComputed } from "../../hooks/compute/useComputed.js";
import { useSignal } from "../../hooks/useSignal.js";
import Guidance, { Measuring } from "./Guidance.jsx";
import useStyles from "./measure.styles.js";
import Metrics from "./Metrics.jsx";
import Remark from "./Remark.jsx";
import ToolBody from "./ToolBody.jsx";

const TONES = { detected: "success", absorbed: "accent", escaped: "faint", untraced: "danger" };
const FATES = Object.keys(TONES);

const byFate = (valueOf) => Object.fromEntries(FATES.map((fate) => [fate, valueOf(fate)]));

export default function LightTool({ meter }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const elements = useSignal(meter.elements);
  const input = useMemo(() => ({ elements }), [elements]);
  const { value: measured, isFinal } = useComputed("measure", input, { hasDraft: true });
  if (!measured) return <Measuring />;
  const parts = lightBudget(measured);
  if (!parts)
    return <Guidance title={t("measure:noLight.title")} message={t("measure:noLight.message")} />;

  const swatches = byFate((fate) => colors[TONES[fate]]);
  return (
    <ToolBody>
      <View accessible role="img" aria-label={t("measure:light.figure")} style={styles.lightBar}>
        {FATES.filter((fate) => parts[fate] > 1e-6).map((fate) => (
          <View
            key={fate}
            style={[styles.lightPart, { flex: 100 * parts[fate], backgroundColor: swatches[fate] }]}
          />
        ))}
      </View>
      <Metrics
        announced
        large
        rough={!isFinal}
        readings={byFate((fate) => formatShare(parts[fate]))}
        swatches={swatches}
      />
      <Remark>{t("measure:light.note")}</Remark>
      {measured.isCut && <Remark>{t("measure:cut")}</Remark>}
    </ToolBody>
  );
}
