import { themedStyles } from "../../../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, sizes, space, widths }) => {
  // The palette and the inspector get one height, so that the board holds still as they swap.
  const deckOf = (rows) => ({ minHeight: rows * (sizes.touch + space.xs + space.hair) });
  const instrumentsOf = (rows) => ({ height: rows * sizes.touch, flexShrink: 1 });
  return {
    workspace: { flex: 1, paddingHorizontal: space.sm },
    fill: { flex: 1 },
    hidden: { display: "none" },
    column: { flex: 1, gap: space.xs },
    row: { flex: 1, flexDirection: "row", gap: space.sm, paddingBottom: space.sm },
    panel: {
      overflow: "hidden",
      borderRadius: radii.frame,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    wide: { width: widths.inspector },
    narrow: { width: widths.palette },
    tray: { height: "38%", flexDirection: "row", gap: space.sm, paddingBottom: space.sm },
    dockRow: { flexDirection: "row", alignItems: "center" },

    shortDeck: deckOf(4),
    tallDeck: deckOf(5),
    crampedDeck: { paddingBottom: space.xs },
    tallInstruments: instrumentsOf(7.8),
    shortInstruments: instrumentsOf(6),
    crampedInstruments: instrumentsOf(3.8),
  };
});
