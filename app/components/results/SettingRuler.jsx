import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { elementName } from "../../../modules/kinds/index.js";
import { likeliestSetting } from "../../../modules/results/index.js";
import { formatAmount, say, t } from "../../../modules/text/index.js";
import { useScrubGesture } from "../../hooks/editor/useScrubGesture.js";
import { useUnits } from "../../hooks/useUnits.js";
import { changeParameter } from "../../store/editorCommands.js";
import { selectSelection } from "../../store/editorSlice.js";
import RulerSlider from "../fields/RulerSlider.jsx";
import Text from "../Text.jsx";
import useStyles from "./results.styles.js";

/** Where the table hides the inspector, the number that a pupil is likeliest to change between rows. */
export default function SettingRuler({ elements }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const units = useUnits();
  const scrubGesture = useScrubGesture();
  const setting = likeliestSetting(elements, useSelector(selectSelection));
  if (!setting) return null;

  const { element, parameter } = setting;
  const [{ field }, value] = [parameter, parameter.get(element)];
  const label = t("quantities:ofElement", {
    label: say(field.label),
    name: elementName(element, elements),
  });
  return (
    <View style={styles.varied}>
      <View style={styles.variedCaption}>
        <Text variant="caption" tone="muted" numberOfLines={1} style={styles.variedName}>
          {label}
        </Text>
        <Text numeric variant="caption">
          {formatAmount(value, field.unit, units)}
        </Text>
      </View>
      <RulerSlider
        {...scrubGesture}
        {...{ field, label, value }}
        onChange={(next) =>
          dispatch(changeParameter([element.id], parameter, next, { run: parameter.id }))
        }
      />
    </View>
  );
}
