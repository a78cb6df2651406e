import { View } from "react-native";
import { useDispatch } from "react-redux";

import { OVERLAY_FIELDS } from "../../../modules/scheme/index.js";
import { say, t } from "../../../modules/text/index.js";
import { useScrubGesture } from "../../hooks/editor/useScrubGesture.js";
import { overlaysChanged, uprightChanged } from "../../store/editorSlice.js";
import RulerSlider from "../fields/RulerSlider.jsx";
import IconButton from "../IconButton.jsx";
import Row from "../Row.jsx";
import Text from "../Text.jsx";
import ToggleRow from "../ToggleRow.jsx";
import useStyles from "./measure.styles.js";
import StretchRow from "./StretchRow.jsx";
import ToolBody from "./ToolBody.jsx";

const BRIGHTNESS = OVERLAY_FIELDS.brightness;
const SWITCHES = Object.entries(OVERLAY_FIELDS).filter(([, { type }]) => type === "toggle");

function Overlays({ overlays, upright }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const scrubGesture = useScrubGesture();
  return (
    <ToolBody>
      <View style={styles.overlayRows}>
        {SWITCHES.map(([name, { label }]) => (
          <ToggleRow
            key={name}
            title={say(label)}
            value={overlays[name]}
            style={styles.overlaySwitch}
            onChange={(value) => dispatch(overlaysChanged({ [name]: value }))}
          />
        ))}
        <ToggleRow
          title={t("textbook:upright")}
          value={upright}
          style={styles.overlaySwitch}
          onChange={(value) => dispatch(uprightChanged(value))}
        />
        <StretchRow
          value={overlays.stretch}
          onChange={(stretch) => dispatch(overlaysChanged({ stretch, run: "stretch" }))}
        />
        <Row
          title={say(BRIGHTNESS.label)}
          detail={t("measure:overlays.brightness")}
          style={styles.overlaySlider}
        >
          <RulerSlider
            {...scrubGesture}
            field={BRIGHTNESS}
            value={overlays.brightness}
            onChange={(brightness) => dispatch(overlaysChanged({ brightness, run: "brightness" }))}
          />
        </Row>
      </View>
    </ToolBody>
  );
}

/** What is drawn over the open scheme. It fills its parent. */
export default function OverlaysPanel({ scheme, onClose }) {
  const styles = useStyles();
  const title = t("measure:overlays.title");
  return (
    <View role="region" aria-label={title} style={styles.fill}>
      <View style={styles.head}>
        <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
          {title}
        </Text>
        <IconButton label={t("common:close")} icon="close" tone="muted" onPress={onClose} />
      </View>
      <Overlays overlays={scheme.overlays} upright={scheme.upright} />
    </View>
  );
}
