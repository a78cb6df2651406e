import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, space, widths }) => ({
  goal: { marginHorizontal: space.gutter, marginBottom: space.sm },
  // It lies over the board, which must not move under a finger.
  warning: {
    position: "absolute",
    top: space.sm,
    alignSelf: "center",
    maxWidth: "94%",
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.input,
    backgroundColor: colors.input,
    pointerEvents: "none",
  },
  body: { flex: 1 },
  bodyBeside: { flexDirection: "row", paddingBottom: space.sm },
  board: { marginHorizontal: space.sm },
  below: {
    width: "100%",
    maxWidth: widths.column,
    maxHeight: "55%",
    alignSelf: "center",
  },
  side: { width: widths.dialog, maxWidth: "50%", justifyContent: "center" },
  scroller: { flexGrow: 0 },
  keys: { marginTop: space.md, marginHorizontal: space.xs },
  deck: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
}));
