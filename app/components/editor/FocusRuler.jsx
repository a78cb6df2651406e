import { View } from "react-native";

import { cosDeg } from "../../../modules/basics/index.js";
import { isEye } from "../../../modules/kinds/index.js";
import { parametersOf } from "../../../modules/studio/index.js";
import { formatAmount, t } from "../../../modules/text/index.js";
import { useScrubGesture } from "../../hooks/editor/useScrubGesture.js";
import { useUnits } from "../../hooks/useUnits.js";
import RulerSlider from "../fields/RulerSlider.jsx";
import Text from "../Text.jsx";
import useStyles from "./editor.styles.js";

function focusingIdOf(target) {
  if (isEye(target)) return "spectacles";
  return Math.abs(cosDeg(target.angleDeg)) > Math.SQRT1_2 ? "x" : "y";
}

/** Picture's focusing ring. It moves a screen along the light, or changes an eye's spectacles. */
export default function FocusRuler({ target, commands }) {
  const styles = useStyles();
  const units = useUnits();
  const scrubGesture = useScrubGesture();
  const parameter = parametersOf(target).find(({ id }) => id === focusingIdOf(target));
  const { id, field } = parameter;
  const [value, label] = [parameter.get(target), t(`picture:focusing.${id}`)];
  return (
    <View style={styles.focusRuler}>
      <View aria-hidden style={styles.focusReading}>
        <Text variant="caption" tone="faint">
          {label}
        </Text>
        <Text variant="caption" numeric>
          {formatAmount(value, field.unit, units)}
        </Text>
      </View>
      <RulerSlider
        {...{ field, value, label }}
        {...scrubGesture}
        disabled={target.locked}
        onChange={(next) => commands.change([target.id], parameter, next, { run: id })}
      />
    </View>
  );
}
