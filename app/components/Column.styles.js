import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ space, widths }) => ({
  scroller: { flex: 1, outlineOffset: -2 },
  column: {
    width: "100%",
    alignSelf: "center",
    maxWidth: widths.column,
    gap: space.section,
    padding: space.gutter,
    paddingTop: space.sm,
  },
}));
