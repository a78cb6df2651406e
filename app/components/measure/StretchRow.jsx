import { View } from "react-native";

import { STRETCHES } from "../../../modules/drawing/index.js";
import { OVERLAY_FIELDS } from "../../../modules/scheme/index.js";
import { formatNumber, say, t } from "../../../modules/text/index.js";
import Chip from "../Chip.jsx";
import Row from "../Row.jsx";
import useStyles from "./measure.styles.js";

const { label, nullLabel } = OVERLAY_FIELDS.stretch;

const nameOf = (stretch) =>
  stretch ? t("board:stretch.times", { factor: formatNumber(stretch) }) : say(nullLabel);

export default function StretchRow({ value, onChange }) {
  const styles = useStyles();
  return (
    <Row title={say(label)} detail={t("board:stretch.detail")} style={styles.overlaySlider}>
      <View role="radiogroup" aria-label={say(label)} style={styles.wrap}>
        {[null, ...STRETCHES].map((stretch) => (
          <Chip
            key={stretch}
            label={nameOf(stretch)}
            selected={stretch === value}
            ticks
            onPress={() => onChange(stretch)}
          />
        ))}
      </View>
    </Row>
  );
}
