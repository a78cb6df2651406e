import { useRef, useState } from "react";

import { fieldProblem } from "../../../modules/scheme/index.js";
import { useOnUnmount } from "../../hooks/useOnUnmount.js";
import { useRefusal } from "../../hooks/fields/useRefusal.js";
import { useSetting } from "../../hooks/useSetting.js";
import { formatNumber, shownUnitSize, unitSymbol } from "../../utils/fields/numbers.js";
import { readNumber } from "../../utils/fields/readNumber.js";
import { ticked, tickStep } from "../../utils/fields/ruler.js";
import Text from "../Text.jsx";
import TextField from "../TextField.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./NumberField.styles.js";

const MINUS = "−";
// In a `narrow` field, the unit gives way to any more than these.
const DIGITS_BESIDE_TWO_KEYS = 5;
const KEY_TICKS = { ArrowUp: 1, ArrowDown: -1 };

const withOtherSign = (text) =>
  /^\s*[-−]/.test(text) ? text.replace(/[-−]/, "") : MINUS + text.replace(/^\s*\+?/, "");

// A browser would move the focus to the key, which closes the keypad in the middle of a number.
const keepFocus = (event) => event.preventDefault();

function Key({ symbol, active, ...press }) {
  const styles = useStyles();
  return (
    <Touchable aria-checked={active} onMouseDown={keepFocus} style={styles.key} {...press}>
      <Text variant="heading" tone={active ? "accent" : "muted"}>
        {symbol}
      </Text>
    </Touchable>
  );
}

/**
 * A typed number, for a number `field` as in modules/scheme. It is handed over on Enter or on
 * leaving. `onChange` may refuse it by returning the reason, which is shown under the field, or
 * handed to `onProblem` by a parent that has a better place for it. The up and down keys
 * step it, through `onNudge`.
 */
export default function NumberField({
  field,
  value,
  label = field.label,
  narrow,
  disabled,
  onChange,
  onNudge = onChange,
  onProblem,
  onFocus,
  ...rest
}) {
  const styles = useStyles();
  const [angleUnit] = useSetting("angleUnit");
  const [draft, setDraft] = useState(null);
  const [refusal, setRefusal] = useRefusal(value);
  const isFocused = useRef(false);

  const report = onProblem ?? setRefusal;

  const offer = (read, take = onChange) => {
    setDraft(null);
    const reason = read.problem ?? take(read.value);
    report(typeof reason === "string" ? reason : null);
  };

  const negate = () => offer({ value: value && -value });

  const commit = () => {
    if (draft === MINUS) negate();
    else if (draft !== null) offer(readNumber(draft, field, angleUnit));
  };
  useOnUnmount(commit);

  const changeSign = () => (isFocused.current ? setDraft(withOtherSign(draft ?? "")) : negate());

  const onKeyPress = (event) => {
    const { key, shiftKey } = event.nativeEvent;
    if (key === "Escape") setDraft(null);
    if (!KEY_TICKS[key] || disabled || draft !== null) return;
    event.preventDefault();
    const ticks = KEY_TICKS[key] * (shiftKey ? 10 : 1);
    const next = ticked(field, value, ticks, tickStep(field, value, angleUnit));
    offer({ value: next, problem: fieldProblem(field, next) }, onNudge);
  };

  const text = draft ?? formatNumber(value && value / shownUnitSize(field.unit, angleUnit));
  const isCrowded = narrow && field.nullLabel && text.length > DIGITS_BESIDE_TWO_KEYS;
  const trailing = (
    <>
      {value !== null && field.unit && !isCrowded ? (
        <Text variant="detail" tone="muted" style={styles.unit}>
          {unitSymbol(field.unit, angleUnit)}
        </Text>
      ) : null}
      {field.min < 0 && (
        <Key
          symbol="±"
          aria-label={`Change sign of ${label}`}
          disabled={disabled}
          onPress={changeSign}
        />
      )}
      {field.nullLabel && (
        <Key
          symbol="∞"
          role="switch"
          aria-label={`${label}: ${field.nullLabel}`}
          active={value === null}
          disabled={disabled}
          onPress={() =>
            offer({ value: value === null ? (field.fallback ?? field.span[0]) : null })
          }
        />
      )}
    </>
  );

  return (
    <TextField
      label={label}
      value={text}
      error={refusal}
      trailing={trailing}
      readOnly={disabled}
      inputMode={field.integer ? "numeric" : "decimal"}
      enterKeyHint="done"
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      disableFullscreenUI
      inputStyle={[styles.input, disabled && styles.fixed]}
      onChangeText={(text) => {
        setDraft(text);
        report(null);
      }}
      onSubmitEditing={commit}
      onFocus={() => {
        isFocused.current = true;
        onFocus?.();
      }}
      onBlur={() => {
        isFocused.current = false;
        commit();
      }}
      onKeyPress={onKeyPress}
      {...rest}
    />
  );
}
