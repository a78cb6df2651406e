import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, space, widths }) => ({
  player: { flex: 1, paddingBottom: space.sm },
  playerBeside: { flexDirection: "row" },
  column: { width: "100%", maxWidth: widths.column, alignSelf: "center" },
  above: { flexShrink: 0, maxHeight: "32%" },
  prompt: { paddingHorizontal: space.card, paddingBottom: space.sm },
  promptBeside: { paddingHorizontal: 2 * space.hair, paddingBottom: space.sm },
  board: { flex: 1, minHeight: "36%", gap: space.xs, marginHorizontal: space.sm },
  tallBoard: { minHeight: "46%" },
  shrinking: { flexShrink: 1 },
  side: {
    width: widths.lessonPanel,
    maxWidth: "50%",
    justifyContent: "center",
    paddingRight: space.sm,
  },
  scroller: { flexGrow: 0, outlineOffset: -2 },
  more: {
    position: "absolute",
    bottom: -space.xs,
    alignSelf: "center",
    paddingHorizontal: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
    pointerEvents: "none",
  },
  deck: { gap: space.sm, paddingHorizontal: space.sm, paddingTop: space.sm },
}));
