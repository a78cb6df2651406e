import { memo } from "react";

import { say } from "../../../modules/text/index.js";
import AlertText from "../AlertText.jsx";
import FineRuler from "../fields/FineRuler.jsx";
import NumberField from "../fields/NumberField.jsx";
import ToggleRow from "../ToggleRow.jsx";
import ChoiceControl from "./ChoiceControl.jsx";
import useStyles from "./inspector.styles.js";
import VerticesControl from "./VerticesControl.jsx";
import WavelengthsControl from "./WavelengthsControl.jsx";

/**
 * A parameter's callbacks in the form that fields take. Each returns the reason for a refusal.
 * Nudges of one number are one undo step; in a list, `path` says which number.
 */
function bind({ parameter, value, disabled, onChange, onProblem }) {
  const change = (options) => (next) => {
    const reason = onChange(parameter, next, options);
    onProblem(parameter, reason);
    return reason;
  };
  return {
    field: parameter.field,
    value,
    disabled,
    onChange: change(),
    onNudge: (next, path = []) => change({ run: [parameter.id, ...path].join() })(next),
    onProblem: (reason) => onProblem(parameter, reason),
  };
}

function ToggleControl({ field, value, disabled, inDeck, onChange }) {
  const styles = useStyles();
  return (
    <ToggleRow
      title={say(field.label)}
      value={value}
      disabled={disabled}
      onChange={onChange}
      style={[styles.toggle, inDeck && styles.card]}
    />
  );
}

const CONTROLS = {
  toggle: ToggleControl,
  choice: ChoiceControl,
  wavelengths: WavelengthsControl,
  vertices: VerticesControl,
};

/** The control that suits a parameter's type, with the reason for a refusal under it. */
export const ParameterControl = memo(function ParameterControl({
  problem,
  inDeck,
  labelled,
  onPick,
  ...props
}) {
  const { parameter } = props;
  if (parameter.field.type === "number") {
    return (
      <NumberField
        hideLabel={!labelled}
        narrow={!inDeck}
        hasFractionKey={inDeck}
        error={problem}
        live={props.liveOf(parameter.id)}
        onFocus={() => onPick(parameter)}
        {...bind(props)}
      />
    );
  }
  const Control = CONTROLS[parameter.field.type];
  return (
    <>
      <Control inDeck={inDeck} scrubGesture={props.scrubGesture} {...bind(props)} />
      {problem && <AlertText variant="detail" text={problem} />}
    </>
  );
});

export const ParameterRuler = memo(function ParameterRuler(props) {
  const { onNudge, ...bound } = bind(props);
  const live = props.liveOf(props.parameter.id);
  return <FineRuler {...bound} {...props.scrubGesture} live={live} onChange={onNudge} />;
});
