import { useRef, useState } from "react";

import { useOnUnmount } from "../../hooks/useOnUnmount.js";
import { useSetting } from "../../hooks/useSetting.js";
import { formatNumber, readNumber, shownUnitSize, unitSymbol } from "../../utils/numbers.js";
import Text from "../Text.jsx";
import TextField from "../TextField.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./NumberField.styles.js";

const MINUS = "−";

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
 * handed to `onProblem` by a parent that has a better place for it.
 */
export default function NumberField({
  field,
  value,
  label = field.label,
  disabled,
  onChange,
  onProblem,
  onFocus,
  ...rest
}) {
  const styles = useStyles();
  const [angleUnit] = useSetting("angleUnit");
  const [draft, setDraft] = useState(null);
  const [refusal, setRefusal] = useState(null);
  const isFocused = useRef(false);
  if (refusal && refusal.keptValue !== value) setRefusal(null);

  const report =
    onProblem ?? ((reason) => setRefusal(reason ? { reason, keptValue: value } : null));

  const offer = (read) => {
    setDraft(null);
    report(read.problem ?? onChange(read.value) ?? null);
  };

  const negate = () => offer({ value: value && -value });

  const commit = () => {
    if (draft === MINUS) negate();
    else if (draft !== null) offer(readNumber(draft, field, angleUnit));
  };
  useOnUnmount(commit);

  const changeSign = () => (isFocused.current ? setDraft(withOtherSign(draft ?? "")) : negate());

  const trailing = (
    <>
      {value !== null && field.unit ? (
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
      value={draft ?? formatNumber(value && value / shownUnitSize(field.unit, angleUnit))}
      error={refusal?.reason}
      trailing={trailing}
      readOnly={disabled}
      inputMode={field.integer ? "numeric" : "decimal"}
      enterKeyHint="done"
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      disableFullscreenUI
      inputStyle={styles.input}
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
      onKeyPress={({ nativeEvent }) => nativeEvent.key === "Escape" && setDraft(null)}
      {...rest}
    />
  );
}
