import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ opacity }) => ({
  control: { userSelect: "none" },
  hovered: { opacity: opacity.hovered },
  pressed: { opacity: opacity.pressed, transform: [{ scale: 0.985 }] },
  disabled: { opacity: opacity.disabled },
}));
