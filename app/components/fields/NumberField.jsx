import { useState } from "react";
import { Keyboard } from "react-native";

import { formatNumber, say, shownUnit, t } from "../../../modules/text/index.js";
import { useRefusal } from "../../hooks/fields/useRefusal.js";
import { useTypedText } from "../../hooks/fields/useTypedText.js";
import { useLiveText } from "../../hooks/useLiveText.js";
import { useUnits } from "../../hooks/useUnits.js";
import { readNumber, refusalOf } from "../../utils/fields/readNumber.js";
import { ticked, tickStep } from "../../utils/fields/ruler.js";
import { NO_SIGNAL } from "../../utils/signals.js";
import { writeValue } from "../../utils/writeText.js";
import Text from "../Text.jsx";
import TextField from "../TextField.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./fields.styles.js";

const MINUS = "−";
// In a `narrow` field, the unit gives way to any more than these.
const DIGITS_BESIDE_TWO_KEYS = 5;

export const withOtherSign = (text) =>
  /^\s*[-−]/.test(text) ? text.replace(/[-−]/, "") : MINUS + text.replace(/^\s*\+?/, "");

export function Key({ symbol, active, ...press }) {
  const styles = useStyles();
  return (
    <Touchable aria-checked={active} partOfField style={styles.key} {...press}>
      <Text variant="heading" tone={active ? "accent" : "muted"}>
        {symbol}
      </Text>
    </Touchable>
  );
}

/**
 * A typed number, for a number `field` as in modules/kinds. It is handed over on Enter, on leaving
 * and before any other action. `onChange` may refuse it by returning the reason, which is shown under
 * the field, or handed to `onProblem` by a parent that has a better place for it. The up and down
 * keys step it, through `onNudge`. During a drag, a signal `live` may hold a later value to show.
 */
export default function NumberField({
  field,
  value,
  live = NO_SIGNAL,
  label = say(field.label),
  narrow,
  hasFractionKey,
  disabled,
  onChange,
  onNudge = onChange,
  onProblem,
  onFocus,
  ...rest
}) {
  const styles = useStyles();
  const units = useUnits();
  const unit = shownUnit(field.unit, units);
  const [refusal, setRefusal] = useRefusal(value);
  const [selection, setSelection] = useState();
  const [isFocused, setFocused] = useState(false);
  const textOf = (number) => formatNumber(number && number / unit.size);
  const kept = textOf(value);
  const report = onProblem ?? setRefusal;

  function offer(read, take = onChange) {
    const reason = read.problem ?? take(read.value);
    const isTaken = typeof reason !== "string";
    report(isTaken ? null : reason);
    // The number that comes back is selected, so that the next try replaces it.
    if (!isTaken && isFocused) setSelection({ start: 0, end: kept.length });
    return isTaken;
  }
  const negate = () => offer({ value: value && -value });

  const { typed, setTyped, handOver } = useTypedText((text) =>
    text === MINUS ? negate() : offer(readNumber(text, field, units)),
  );
  const [text, input] = useLiveText(live, (latest = value) => typed ?? textOf(latest), writeValue);

  function changeSign() {
    if (typed !== null) setTyped(withOtherSign(typed));
    else if (!isFocused) negate();
    else {
      // The digits stay selected, so that typing replaces them and keeps the new sign.
      const signed = withOtherSign(value ? text : "");
      setTyped(signed);
      setSelection({ start: signed.startsWith(MINUS) ? 1 : 0, end: signed.length });
    }
  }

  // A phone's keypad has no stroke.
  function startDenominator() {
    if (text.includes("/")) return;
    setTyped(`${text}/`);
    setSelection({ start: text.length + 1, end: text.length + 1 });
  }

  function toggleInfinite() {
    setTyped(null);
    offer({ value: value === null ? (field.fallback ?? field.span[0]) : null });
  }

  function step(sign, event) {
    if (disabled || typed !== null) return;
    event.preventDefault();
    const ticks = sign * (event.nativeEvent.shiftKey ? 10 : 1);
    const next = ticked(field, value, ticks, tickStep(field, value, units));
    offer({ value: next, problem: refusalOf(field, next, units) }, onNudge);
  }

  const keys = {
    ArrowUp: (event) => step(1, event),
    ArrowDown: (event) => step(-1, event),
    Escape: () => setTyped(null),
  };

  const isCrowded = narrow && field.nullLabel && text.length > DIGITS_BESIDE_TWO_KEYS;
  const trailing = (
    <>
      {value !== null && field.unit && !isCrowded ? (
        <Text variant="detail" tone="muted" style={styles.unit}>
          {unit.symbol}
        </Text>
      ) : null}
      {hasFractionKey && isFocused && !field.integer && !disabled && (
        <Key symbol="/" aria-label={t("editor:field.fraction")} onPress={startDenominator} />
      )}
      {field.min < 0 && (
        <Key
          symbol="±"
          aria-label={t("editor:field.changeSign", { label })}
          disabled={disabled}
          onPress={changeSign}
        />
      )}
      {field.nullLabel && (
        <Key
          symbol="∞"
          role="switch"
          aria-label={t("common:labelled", { label, value: say(field.nullLabel) })}
          active={value === null}
          disabled={disabled}
          onPress={toggleInfinite}
        />
      )}
    </>
  );

  return (
    <TextField
      inputRef={input}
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
        setTyped(text);
        setSelection(undefined);
        report(null);
      }}
      selection={selection}
      onSelectionChange={() => setSelection(undefined)}
      blurOnSubmit={false}
      onSubmitEditing={() => handOver() && Keyboard.dismiss()}
      onFocus={() => {
        setFocused(true);
        onFocus?.();
      }}
      onBlur={() => {
        setFocused(false);
        handOver();
      }}
      onKeyPress={(event) => keys[event.nativeEvent.key]?.(event)}
      {...rest}
    />
  );
}
