import { useMemo, useState } from "react";
import { View } from "react-native";

import { keyedBy } from "../../../modules/basics/index.js";
import { lightBudget } from "../../../modules/instruments/index.js";
import { formatShare, t } from "../../../modules/text/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { useComputed } from "../../hooks/compute/useComputed.js";
import { useSignal } from "../../hooks/useSignal.js";
import Button from "../Button.jsx";
import useStyles from "./measure.styles.js";
import Metrics from "./Metrics.jsx";
import Remark from "./Remark.jsx";

const TONES = { detected: "success", absorbed: "accent", escaped: "faint", untraced: "danger" };
const FATES = Object.keys(TONES);

const byFate = (valueOf) => keyedBy(FATES, valueOf);

function Fates({ meter }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const elements = useSignal(meter.elements);
  const input = useMemo(() => ({ elements }), [elements]);
  const { value: measured, isFinal } = useComputed("measure", input, { hasDraft: true });
  if (!measured) return <Remark>{t("measure:measuring")}</Remark>;
  const parts = lightBudget(measured);
  if (!parts) return <Remark>{t("measure:noLight.message")}</Remark>;

  const swatches = byFate((fate) => colors[TONES[fate]]);
  return (
    <>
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
    </>
  );
}

/** Where all the light went. That takes a measurement of its own, so it waits to be unfolded. */
export default function LightBudget({ meter }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        kind="quiet"
        icon={isOpen ? "chevron-up" : "chevron-down"}
        label={t("measure:light.figure")}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && <Fates meter={meter} />}
    </>
  );
}
