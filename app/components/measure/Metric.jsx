import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { useLiveText } from "../../hooks/useLiveText.js";
import { NO_SIGNAL } from "../../utils/signals.js";
import { writeLabel } from "../../utils/writeText.js";
import LiveText from "../LiveText.jsx";
import Text from "../Text.jsx";
import useStyles from "./measure.styles.js";

const NUMBER_AND_UNIT = /^(.*?\d)(\s.*|%)$/;

const partsOf = (reading) => NUMBER_AND_UNIT.exec(reading)?.slice(1) ?? [reading, ""];

/**
 * One reading in large numerals over its name. A `rough` one is not yet final. A signal `live`
 * takes the place of the `value`.
 */
export default function Metric({
  label,
  value,
  live = NO_SIGNAL,
  swatch,
  large,
  rough,
  inStrip,
  style,
}) {
  const styles = useStyles();
  const [spoken, ref] = useLiveText(
    live,
    (reading = value) => t("common:labelled", { label, value: reading }),
    writeLabel,
  );
  const part = (index) => ({ of: live, textOf: (reading = value) => partsOf(reading)[index] });
  const numerals = {
    numeric: true,
    variant: large ? "title" : "heading",
    tone: rough ? "muted" : "text",
  };
  return (
    <View ref={ref} accessible role="group" aria-label={spoken} aria-busy={rough} style={style}>
      <Text {...numerals}>
        <LiveText {...part(0)} {...numerals} />
        <LiveText {...part(1)} variant="detail" tone="muted" />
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
