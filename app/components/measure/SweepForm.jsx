import { View } from "react-native";

import { catchesLight, elementName, isSource } from "../../../modules/kinds/index.js";
import { SWEEP_STEPS } from "../../../modules/sweep/index.js";
import { say, t } from "../../../modules/text/index.js";
import Button from "../Button.jsx";
import NumberField from "../fields/NumberField.jsx";
import Picker from "./Picker.jsx";
import Remark from "./Remark.jsx";
import ToolBody from "./ToolBody.jsx";
import useStyles from "./measure.styles.js";

const ENDS = ["from", "to"];
const FRESH_RANGE = { from: null, to: null };

function whatToAdd(elements) {
  if (!elements.some((it) => it.enabled && isSource(it))) return t("measure:noLight.message");
  return t(
    elements.some(catchesLight)
      ? "measure:sweep.noLaw.needsOptic"
      : "measure:sweep.noLaw.needsDetector",
  );
}

export default function SweepForm({ elements, plan, setChoices, isTrying, hasNoLaw, back, onRun }) {
  const styles = useStyles();
  const { element, number, reading } = plan;
  const choose = (change) =>
    setChoices((choices) => ({
      ...choices,
      elementId: element.id,
      numberId: number.id,
      readingId: reading.id,
      ...change,
    }));
  const run = () => {
    choose({});
    onRun();
  };
  // A range has no flat end.
  const { nullLabel, ...endField } = number.field;

  return (
    <ToolBody
      actions={
        <>
          {back}
          <Button
            compact
            kind="primary"
            icon="play"
            label={t("measure:sweep.run")}
            style={styles.grow}
            onPress={run}
          />
        </>
      }
    >
      {hasNoLaw && (
        <View aria-live="polite">
          <Remark>{whatToAdd(elements)}</Remark>
        </View>
      )}
      <View aria-busy={isTrying} style={styles.wrap}>
        <Picker
          label={t("measure:sweep.element")}
          choices={elements.map((other) => ({ id: other.id, name: elementName(other, elements) }))}
          value={element.id}
          style={styles.half}
          onChange={(elementId) => choose({ elementId, numberId: null, ...FRESH_RANGE })}
        />
        <Picker
          label={t("measure:sweep.vary")}
          choices={plan.numbers.map(({ id, field }) => ({ id, name: say(field.label) }))}
          value={number.id}
          style={styles.half}
          onChange={(numberId) => choose({ numberId, ...FRESH_RANGE })}
        />
      </View>
      <View style={styles.wrap}>
        {ENDS.map((end) => (
          <NumberField
            key={end}
            field={endField}
            label={t(`measure:sweep.${end}`)}
            value={plan[end]}
            style={styles.half}
            onChange={(value) => choose({ [end]: value })}
          />
        ))}
      </View>
      <Picker
        label={t("measure:sweep.reading")}
        choices={plan.readings.map(({ id, label }) => ({ id, name: say(label) }))}
        value={reading.id}
        onChange={(readingId) => choose({ readingId })}
      />
      <NumberField field={SWEEP_STEPS} value={plan.steps} onChange={(steps) => choose({ steps })} />
    </ToolBody>
  );
}
