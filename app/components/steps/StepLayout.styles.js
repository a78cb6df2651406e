import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ space, widths }) => ({
  player: { flex: 1, paddingBottom: space.sm },
  playerBeside: { flexDirection: "row" },
  column: { width: "100%", maxWidth: widths.column, alignSelf: "center" },
  above: { flexGrow: 0, flexShrink: 0, maxHeight: "32%", outlineOffset: -2 },
  prompt: { paddingHorizontal: space.card, paddingBottom: space.sm },
  promptBeside: { paddingHorizontal: 2 * space.hair, paddingBottom: space.sm },
  board: { flex: 1, minHeight: "36%", gap: space.xs, marginHorizontal: space.sm },
  tallBoard: { minHeight: "44%" },
  below: { flexShrink: 1 },
  side: { width: widths.dialog, maxWidth: "50%", justifyContent: "center" },
  scroller: { flexGrow: 0, outlineOffset: -2 },
  deck: { gap: space.sm, paddingHorizontal: space.sm, paddingTop: space.sm },
}));
