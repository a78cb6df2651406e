import { View } from "react-native";

import { clamp, roundTo } from "../../../modules/basics/index.js";
import { controlField } from "../../../modules/steps/index.js";
import { formatFigure, say, t } from "../../../modules/text/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import { ticked } from "../../utils/fields/ruler.js";
import RulerSlider from "../fields/RulerSlider.jsx";
import Segmented from "../Segmented.jsx";
import Text from "../Text.jsx";
import ToggleRow from "../ToggleRow.jsx";
import useStyles from "./steps.styles.js";

const FEW_STEPS = 25;
const TICKS_TO_A_WIDE_STEP = 5;

function Switch({ control: { among }, field, label, value, set }) {
  const styles = useStyles();
  const units = useUnits();
  if (!among)
    return (
      <ToggleRow
        testID="step-switch"
        title={label}
        value={value}
        onChange={set}
        style={styles.toggle}
      />
    );
  const nameOf = (choice) =>
    field.choices ? say(field.choices[choice]) : formatFigure(choice, field.unit, units);
  return (
    <View testID="step-switch" style={styles.labelled}>
      <Text variant="caption" tone="muted" style={styles.inset}>
        {label}
      </Text>
      <Segmented
        label={label}
        choices={among.map(nameOf)}
        value={String(among.indexOf(value))}
        onChange={(i) => set(among[i])}
      />
    </View>
  );
}

/** One ruler, for whichever of the controls with a range was touched last. */
function Rulers({ items, edits }) {
  const styles = useStyles();
  const units = useUnits();
  const item = items.find(({ control }) => control === edits.chosen) ?? items[0];
  const { field, label, value, set } = item;
  const { min, max, step } = field;
  const ruler =
    (max - min) / step < FEW_STEPS
      ? { ...field, step: step / TICKS_TO_A_WIDE_STEP, integer: false }
      : field;

  // A nudge is one whole step, where Studio's is a tenth.
  function change(next) {
    const isNudge = !edits.isScrubbing() && Math.abs(next - value) < step;
    set(
      isNudge
        ? ticked(field, value, Math.sign(next - value), step)
        : clamp(roundTo(next, step), min, max),
    );
  }
  return (
    <View style={styles.labelled}>
      {items.length > 1 && (
        <Segmented
          even
          label={t("steps:controls.name")}
          choices={items.map((other) => other.label)}
          value={String(items.indexOf(item))}
          onChange={(i) => edits.choose(items[i].control)}
        />
      )}
      <View aria-hidden style={[styles.row, styles.inset]}>
        <Text variant="caption" tone="muted" style={styles.fill}>
          {label}
        </Text>
        <Text variant="control" numeric>
          {formatFigure(value, field.unit, units)}
        </Text>
      </View>
      <RulerSlider field={ruler} label={label} value={value} {...edits.ruler} onChange={change} />
    </View>
  );
}

/** The deck's way to each control. Some can be dragged on the board too. */
export default function Controls({ play: { setup, values }, words, edits }) {
  const items = setup.controls.map((control, i) => {
    const field = controlField(control, setup.scheme);
    const label = control.label ? words.before(control.label) : say(field.label);
    return { control, field, label, value: values[i], set: (value) => edits.set(i, value) };
  });
  const ranged = items.filter(({ control }) => control.range);
  return (
    <>
      {items.map((item, i) => !item.control.range && <Switch key={i} {...item} />)}
      {ranged.length > 0 && <Rulers items={ranged} edits={edits} />}
    </>
  );
}
