import { View } from "react-native";

import { lightBudget } from "../../../modules/instruments/index.js";
import { formatShare } from "../../../modules/text/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import Text from "../Text.jsx";
import Guidance from "./Guidance.jsx";
import useStyles from "./LightTool.styles.js";
import Metrics from "./Metrics.jsx";
import ToolBody from "./ToolBody.jsx";

const FATES = [
  { fate: "detected", label: "Detected", tone: "success" },
  { fate: "absorbed", label: "Absorbed", tone: "accent" },
  { fate: "escaped", label: "Escaped", tone: "faint" },
  { fate: "untraced", label: "Untraced", tone: "danger" },
];

export default function LightTool({ rays, settled }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const parts = lightBudget(rays);
  if (!parts) return <Guidance title="No light yet" message="Add a source, or switch one on." />;

  const byLabel = (valueOf) => Object.fromEntries(FATES.map((row) => [row.label, valueOf(row)]));
  return (
    <ToolBody>
      <View accessible role="img" aria-label="Where the light went" style={styles.bar}>
        {FATES.filter(({ fate }) => parts[fate] > 1e-6).map(({ fate, tone }) => (
          <View
            key={fate}
            style={[styles.part, { flex: 100 * parts[fate], backgroundColor: colors[tone] }]}
          />
        ))}
      </View>
      <Metrics
        announced
        large
        rough={!settled}
        readings={byLabel(({ fate }) => formatShare(parts[fate]))}
        swatches={byLabel(({ tone }) => colors[tone])}
      />
      <Text variant="detail" tone="muted">
        Detected light lands on a screen or detector. Untraced light grew too faint to follow, or
        met the limit on bounces or rays.
      </Text>
    </ToolBody>
  );
}
