import { useWindowDimensions } from "react-native";

import { useTheme } from "../context/ThemeContext.jsx";

const LEAST_FLANKED_BOARD = 520;

/**
 * Where the palette and the inspector stand:
 *   "deck"     they take turns under the board, on an upright phone
 *   "side"     they take turns beside it, on a phone on its side
 *   "below"    side by side under it, which leaves an upright tablet its whole width for the bench
 *   "flanked"  one on each side of it
 */
export function useEditorLayout() {
  const { wide, widths } = useTheme();
  const { width, height } = useWindowDimensions();
  if (!wide) return "deck";
  if (width - widths.palette - widths.inspector >= LEAST_FLANKED_BOARD) return "flanked";
  return height > 0.8 * width ? "below" : "side";
}
