import { Text as NativeText } from "react-native";

import { useTheme } from "../context/ThemeContext.jsx";
import useStyles from "./Text.styles.js";

// The system's text size multiplies ours; past this, bars and decks would crowd out the board.
export const MAX_SYSTEM_SCALE = 1.4;

/** `variant` names a type style and `tone` a colour of the theme. `numeric` keeps digits steady. */
export default function Text({ variant = "body", tone = "text", numeric, style, ...rest }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SYSTEM_SCALE}
      style={[styles[variant], { color: colors[tone] }, numeric && styles.numeric, style]}
      {...rest}
    />
  );
}
