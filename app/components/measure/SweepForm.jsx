import { View } from "react-native";

import { elementName } from "../../../modules/scheme/index.js";
import { SWEEP_STEPS } from "../../../modules/sweep/index.js";
import { say } from "../../../modules/text/index.js";
import Button from "../Button.jsx";
import NumberField from "../fields/NumberField.jsx";
import Picker from "./Picker.jsx";
import ToolBody from "./ToolBody.jsx";
import useStyles from "./tools.styles.js";

const ENDS = { from: "From", to: "To" };
const FRESH_RANGE = { from: null, to: null };

export default function SweepForm({ elements, plan, setChoices, onRun }) {
  const styles = useStyles();
  const { element, number, reading } = plan;
  const choose = (change) =>
    setChoices((choices) => ({
      ...choices,
      elementId: element.id,
      numberId: number.id,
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
        <Button
          compact
          kind="primary"
          icon="play"
          label="Run sweep"
          style={styles.grow}
          onPress={run}
        />
      }
    >
      <View style={styles.wrap}>
        <Picker
          label="Element"
          choices={elements.map((other) => ({ key: other.id, name: elementName(other, elements) }))}
          value={element.id}
          style={styles.half}
          onChange={(elementId) => choose({ elementId, numberId: null, ...FRESH_RANGE })}
        />
        <Picker
          label="Vary"
          choices={plan.numbers.map(({ id, field }) => ({ key: id, name: say(field.label) }))}
          value={number.id}
          style={styles.half}
          onChange={(numberId) => choose({ numberId, ...FRESH_RANGE })}
        />
      </View>
      <View style={styles.wrap}>
        {Object.entries(ENDS).map(([end, label]) => (
          <NumberField
            key={end}
            field={endField}
            label={label}
            value={plan[end]}
            style={styles.half}
            onChange={(value) => choose({ [end]: value })}
          />
        ))}
      </View>
      <Picker
        label="Reading"
        choices={plan.readings}
        value={reading.key}
        onChange={(readingKey) => choose({ readingKey })}
      />
      <NumberField field={SWEEP_STEPS} value={plan.steps} onChange={(steps) => choose({ steps })} />
    </ToolBody>
  );
}
