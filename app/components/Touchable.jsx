import { Pressable } from "react-native";

import useStyles from "./Touchable.styles.js";

/** Anything that can be pressed, with the app's press feedback. */
export default function Touchable({ role = "button", disabled, style, onPress, ...rest }) {
  const styles = useStyles();

  // In a browser, Pressable answers Space only as a button; radios and switches need it too.
  const pressOnSpace = (event) => {
    if (event.key !== " " || role === "button" || disabled) return;
    event.preventDefault();
    onPress(event);
  };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={pressOnSpace}
      style={({ pressed, hovered }) => [
        styles.control,
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}
