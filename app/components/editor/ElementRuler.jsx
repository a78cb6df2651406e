import { View } from "react-native";
import { useDispatch } from "react-redux";

import { formatAmount } from "../../../modules/text/index.js";
import { useScrubGesture } from "../../hooks/editor/useScrubGesture.js";
import { useUnits } from "../../hooks/useUnits.js";
import { changeParameter } from "../../store/editorCommands.js";
import RulerSlider from "../fields/RulerSlider.jsx";
import Text from "../Text.jsx";
import useStyles from "./editor.styles.js";

/** One number of an element of the open scheme, for where the inspector is out of sight. */
export default function ElementRuler({ element, parameter, label, style }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const units = useUnits();
  const scrubGesture = useScrubGesture();
  const [{ id, field }, value] = [parameter, parameter.get(element)];
  return (
    <View style={[styles.elementRuler, style]}>
      <View style={styles.rulerCaption}>
        <Text variant="caption" tone="muted" numberOfLines={1} style={styles.fill}>
          {label}
        </Text>
        <Text numeric variant="caption">
          {formatAmount(value, field.unit, units)}
        </Text>
      </View>
      <RulerSlider
        {...{ field, label, value }}
        {...scrubGesture}
        disabled={element.locked}
        onChange={(next) => dispatch(changeParameter([element.id], parameter, next, { run: id }))}
      />
    </View>
  );
}
