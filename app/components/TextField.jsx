import { useContext, useEffect, useRef, useState } from "react";
import { Keyboard, Platform, TextInput, View } from "react-native";

import { useTheme } from "../context/ThemeContext.jsx";
import AlertText from "./AlertText.jsx";
import Icon from "./Icon.jsx";
import { KeyboardReady } from "./Overlay.jsx";
import Text, { MAX_SYSTEM_SCALE } from "./Text.jsx";
import useStyles from "./TextField.styles.js";

const VERBATIM = { multiline: true, autoCapitalize: "none", autoCorrect: false, spellCheck: false };

/** A text input with its label above (unless `hideLabel`) and its error below. Links and files are `verbatim`. */
export default function TextField({
  inputRef,
  label,
  hideLabel,
  verbatim,
  error,
  autoFocus,
  icon,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...input
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const takesFocus = useContext(KeyboardReady) && autoFocus;
  const ownRef = useRef(null);
  const field = inputRef ?? ownRef;
  useEffect(() => {
    if (takesFocus) field.current.focus();
  }, [field, takesFocus]);

  // Android's Back closes the keyboard but leaves the focus, so what was typed would not count.
  useEffect(() => {
    if (!focused || Platform.OS !== "android") return undefined;
    const hiding = Keyboard.addListener("keyboardDidHide", () => Keyboard.dismiss());
    return () => hiding.remove();
  }, [focused]);

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="detail" tone="muted">
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, error ? styles.invalid : null]}>
        {icon && <Icon name={icon} tone="faint" small style={styles.icon} />}
        <TextInput
          ref={field}
          autoFocus={takesFocus}
          aria-label={label}
          aria-invalid={Boolean(error)}
          keyboardAppearance="dark"
          placeholderTextColor={colors.faint}
          // Android paints a selection as opaque as it is given, and white on amber cannot be read.
          selectionColor={Platform.OS === "android" ? colors.accentOutline : colors.accent}
          selectionHandleColor={colors.accent}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={MAX_SYSTEM_SCALE}
          style={[styles.input, verbatim && styles.verbatim, inputStyle]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...(verbatim && VERBATIM)}
          {...input}
        />
        {trailing}
      </View>
      {error ? <AlertText variant="detail" text={error} /> : null}
    </View>
  );
}
