import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, sizes, space, widths }) => {
  // The palette and the inspector get one height, so that the board holds still as they swap.
  const deckOf = (rows) => ({ minHeight: rows * (sizes.touch + space.xs + space.hair) });
  return {
    workspace: { flex: 1, paddingHorizontal: space.sm },
    fill: { flex: 1 },
    yielding: { flexShrink: 1 },
    hidden: { display: "none" },
    column: { flex: 1, gap: 2 * space.hair },
    row: { flex: 1, flexDirection: "row", gap: space.sm, paddingBottom: space.sm },
    panel: {
      overflow: "hidden",
      borderRadius: radii.frame,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    wide: { width: widths.inspector, maxWidth: "50%" },
    narrow: { width: widths.palette },
    wrapped: { flexWrap: "wrap", rowGap: 0 },
    overTray: { width: "100%", height: "62%" },
    inTray: { flexGrow: 1, width: "40%", height: "38%" },
    underBoard: { marginTop: 2 * space.hair },
    spacedDock: { paddingTop: 2 * space.hair, paddingBottom: space.hair },
    closeDock: { marginTop: -2 * space.hair },
    centredRow: { flexDirection: "row", alignItems: "center" },

    short: deckOf(4),
    tall: deckOf(5),
    cramped: { paddingBottom: space.xs },
  };
});
