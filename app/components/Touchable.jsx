import { Pressable } from "react-native";

import { useServices } from "../context/ServicesContext.js";
import { useTaps } from "../context/TapsContext.jsx";
import { useAfterTyping, useTyping } from "../context/TypingContext.jsx";
import useStyles from "./controls.styles.js";

/**
 * Anything that can be pressed. A double tap presses it once, unless it `repeats`. A number being
 * typed is settled first, unless it is `partOfField`. One that `ticks` is also felt.
 */
export default function Touchable({
  role = "button",
  ticks,
  repeats,
  partOfField,
  disabled,
  style,
  onPress,
  onLongPress,
  ...rest
}) {
  const styles = useStyles();
  const { haptics } = useServices();
  const taps = useTaps();
  const typing = useTyping();
  const pressAfterTyping = useAfterTyping(onPress);
  const holdAfterTyping = useAfterTyping(onLongPress);

  const press = (event) => {
    if (!taps.accept(event, { repeats })) return;
    if (ticks) haptics.tick();
    (partOfField ? onPress : pressAfterTyping)(event);
  };

  // In a browser, Pressable answers Space only as a button; radios and switches need it too.
  const pressOnSpace = (event) => {
    if (event.key !== " " || role === "button" || disabled) return;
    event.preventDefault();
    press(event);
  };

  // A browser would take the focus from a field, and so settle its number, before the press.
  const keepFocus = (event) => (partOfField || typing.isPending()) && event.preventDefault();

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      onLongPress={onLongPress && holdAfterTyping}
      onKeyDown={pressOnSpace}
      onMouseDown={keepFocus}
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
