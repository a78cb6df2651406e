import { useEffect, useEffectEvent, useState } from "react";

import { roundToDigits } from "../../../modules/basics/index.js";
import { formatNumber, t } from "../../../modules/text/index.js";
import { MOTION } from "../../theme.js";
import { readTyped } from "../../utils/course/readTyped.js";
import { Key, withOtherSign } from "../fields/NumberField.jsx";
import TextField from "../TextField.jsx";

const DIGITS = 6;

/**
 * A number that is an answer, so it starts empty. `onChange` gets its value, or null, at each key.
 * `onProblem` hears why it cannot be read once the typing rests.
 */
export default function AmountField({
  label,
  unit,
  shown,
  value,
  isSigned,
  onChange,
  onProblem,
  ...input
}) {
  const [text, setText] = useState(() =>
    Number.isFinite(value) ? formatNumber(roundToDigits(value / shown.size, DIGITS)) : "",
  );
  const typed = readTyped(text, { label, unit, shown });
  const tell = useEffectEvent(onChange);
  const complain = useEffectEvent(onProblem);
  useEffect(() => void tell(typed.value), [typed.value]);
  useEffect(() => {
    if (!typed.problem) return undefined;
    const timer = setTimeout(() => complain(typed.problem), MOTION.readingRestMs);
    return () => {
      clearTimeout(timer);
      complain(null);
    };
  }, [typed.problem]);

  const signKey = (
    <Key
      symbol="±"
      aria-label={t("editor:field.changeSign", { label })}
      onPress={() => setText(withOtherSign(text))}
    />
  );
  return (
    <TextField
      hideLabel
      label={label}
      value={text}
      trailing={isSigned && signKey}
      inputMode="decimal"
      enterKeyHint="done"
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      disableFullscreenUI
      onChangeText={setText}
      {...input}
    />
  );
}
