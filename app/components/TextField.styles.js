import { Platform } from "react-native";

import { themedStyles } from "../hooks/themedStyles.js";

// Safari on a phone zooms the page into any input with smaller text.
const MIN_INPUT_SIZE = 16;

export default themedStyles(({ colors, radii, sizes, space, type }) => ({
  field: { gap: space.xs },
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.input,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  icon: { marginLeft: space.lg },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: colors.text,
    fontFamily: type.body.fontFamily,
    fontSize: Math.max(MIN_INPUT_SIZE, type.body.fontSize),
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  // A browser lays out a long paste in a third of the time that Inter takes.
  verbatim: Platform.select({ ios: { fontFamily: "Menlo" }, default: { fontFamily: "monospace" } }),
}));
