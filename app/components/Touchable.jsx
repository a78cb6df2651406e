import { Pressable } from "react-native";

import { useServices } from "../context/ServicesContext.js";
import useStyles from "./Touchable.styles.js";

/** Anything that can be pressed, with the app's press feedback. One that `ticks` is also felt. */
export default function Touchable({ role = "button", ticks, disabled, style, onPress, ...rest }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const press = (event) => {
    if (ticks) haptics.tick();
    onPress(event);
  };

  // In a browser, Pressable answers Space only as a button; radios and switches need it too.
  const pressOnSpace = (event) => {
    if (event.key !== " " || role === "button" || disabled) return;
    event.preventDefault();
    press(event);
  };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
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
