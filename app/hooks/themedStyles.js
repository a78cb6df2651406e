import { StyleSheet } from "react-native";

import { memoized } from "../../modules/basics/index.js";
import { useTheme } from "../context/ThemeContext.jsx";

/** Turns `(theme) => styles` into the hook that a `.styles.js` file exports. */
export function themedStyles(describe) {
  const sheetOf = memoized((theme) => StyleSheet.create(describe(theme)));
  return function useStyles() {
    return sheetOf(useTheme());
  };
}
