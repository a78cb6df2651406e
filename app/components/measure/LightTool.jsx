import { View } from "react-native";

import { lightBudget } from "../../../modules/instruments/index.js";
import { formatShare, t } from "../../../modules/text/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import Guidance from "./Guidance.jsx";
import useStyles from "./measure.styles.js";
import Metrics from "./Metrics.jsx";
import Note from "./Note.jsx";
import ToolBody from "./ToolBody.jsx";

const FATES = [
  { fate: "detected", tone: "success" },
  { fate: "absorbed", tone: "accent" },
  { fate: "escaped", tone: "faint" },
  { fate: "untraced", tone: "danger" },
];

export default function LightTool({ rays, settled }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const parts = lightBudget(rays);
  if (!parts)
    return <Guidance title={t("measure:noLight.title")} message={t("measure:noLight.message")} />;

  const byFate = (valueOf) => Object.fromEntries(FATES.map((row) => [row.fate, valueOf(row)]));
  return (
    <ToolBody>
      <View accessible role="img" aria-label={t("measure:light.figure")} style={styles.lightBar}>
        {FATES.filter(({ fate }) => parts[fate] > 1e-6).map(({ fate, tone }) => (
          <View
            key={fate}
            style={[styles.lightPart, { flex: 100 * parts[fate], backgroundColor: colors[tone] }]}
          />
        ))}
      </View>
      <Metrics
        announced
        large
        rough={!settled}
        readings={byFate(({ fate }) => formatShare(parts[fate]))}
        swatches={byFate(({ tone }) => colors[tone])}
      />
      <Note>{t("measure:light.note")}</Note>
    </ToolBody>
  );
}
