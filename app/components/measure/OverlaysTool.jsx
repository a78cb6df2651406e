import { View } from "react-native";
import { useDispatch } from "react-redux";

import { OVERLAY_FIELDS } from "../../../modules/scheme/index.js";
import { say, t } from "../../../modules/text/index.js";
import { useScrubGesture } from "../../hooks/editor/useScrubGesture.js";
import { overlaysChanged, uprightChanged } from "../../store/editorSlice.js";
import RulerSlider from "../fields/RulerSlider.jsx";
import Row from "../Row.jsx";
import ToggleRow from "../ToggleRow.jsx";
import useStyles from "./measure.styles.js";
import StretchRow from "./StretchRow.jsx";
import ToolBody from "./ToolBody.jsx";

const BRIGHTNESS = OVERLAY_FIELDS.brightness;
const SWITCHES = Object.entries(OVERLAY_FIELDS).filter(([, { type }]) => type === "toggle");

export default function OverlaysTool({ scheme: { overlays, upright } }) {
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
