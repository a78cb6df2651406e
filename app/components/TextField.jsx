import { useState } from "react";
import { TextInput, View } from "react-native";

import { useTheme } from "../context/ThemeContext.jsx";
import Icon from "./Icon.jsx";
import Text from "./Text.jsx";
import useStyles from "./TextField.styles.js";

/** A text input with its label above (unless `hideLabel`) and its error below. */
export default function TextField({
  label,
  hideLabel,
  error,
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
          aria-label={label}
          aria-invalid={Boolean(error)}
          keyboardAppearance="dark"
          placeholderTextColor={colors.faint}
          selectionColor={colors.accent}
          style={[styles.input, inputStyle]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="detail" tone="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
