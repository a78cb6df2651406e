import { StyleSheet } from "react-native";

import { useTheme } from "../context/ThemeContext.jsx";

/** Turns `(theme) => styles` into the hook that a `.styles.js` file exports. */
export function themedStyles(describe) {
  const sheets = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme);
  };
}
