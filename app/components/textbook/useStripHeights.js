import { useWindowDimensions } from "react-native";

import { useTheme } from "../../context/ThemeContext.jsx";
import { MAX_SYSTEM_SCALE } from "../Text.jsx";
import useStyles from "./textbook.styles.js";

/**
 * Styles for the strip and its two lines. They keep their heights whatever they show, or the board
 * would move under a finger.
 */
export function useStripHeights() {
  const { summary, term, textBar } = useStyles();
  const scale = Math.min(useWindowDimensions().fontScale, MAX_SYSTEM_SCALE);
  const fraction = 2 * term.lineHeight * scale + textBar.height;
  const findings = useTheme().type.caption.lineHeight * scale;
  return {
    fraction: { height: fraction },
    findings: { height: findings },
    strip: { height: fraction + findings + summary.gap + 2 * summary.paddingVertical },
  };
}
