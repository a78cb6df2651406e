import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import Text from "../Text.jsx";
import useStyles from "./measure.styles.js";

const NUMBER_AND_UNIT = /^(.*?\d)(\s.*|%)$/;

/** One reading in large numerals over its name. A `rough` one is not yet final. */
export default function Metric({ label, value, swatch, large, rough, inStrip, style }) {
  const styles = useStyles();
  const [, number = value, unit] = NUMBER_AND_UNIT.exec(value) ?? [];
  return (
    <View
      accessible
      role="group"
      aria-label={t("common:labelled", { label, value })}
      aria-busy={rough}
      style={style}
    >
      <Text numeric variant={large ? "title" : "heading"} tone={rough ? "muted" : "text"}>
        {number}
        <Text variant="detail" tone="muted">
          {unit}
        </Text>
      </Text>
      <View style={styles.metricName}>
        {swatch && <View style={[styles.swatch, { backgroundColor: swatch }]} />}
        <Text
          variant="caption"
          tone="faint"
          numberOfLines={inStrip ? 1 : 3}
          style={[styles.metricLabel, inStrip && styles.readoutLabel]}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}
