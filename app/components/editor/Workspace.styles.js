import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, sizes, space, widths }) => {
  // The palette and the inspector get one height, so that the board holds still as they swap.
  const deckOf = (rows) => ({ minHeight: rows * (sizes.touch + space.xs + space.hair) });
  return {
    workspace: { flex: 1, paddingHorizontal: space.sm },
    body: { flex: 1, gap: space.xs },
    sideBody: { flexDirection: "row", paddingBottom: space.sm },
    flankedBody: { flexDirection: "row", gap: space.sm, paddingBottom: space.sm },
    stage: { flex: 1, gap: space.xs },
    tray: { flexDirection: "row", gap: space.sm },
    belowTray: { height: "38%", paddingBottom: space.sm },
    deck: { flex: 1 },
    short: deckOf(4),
    tall: deckOf(5),
    cramped: { paddingBottom: space.xs },
    panel: {
      overflow: "hidden",
      borderRadius: radii.frame,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    deckPanel: { flex: 1 },
    tallInstruments: { height: 7.8 * sizes.touch },
    shortInstruments: { height: 6 * sizes.touch },
    crampedInstruments: { height: 3.8 * sizes.touch },
    sidePanel: { width: widths.inspector },
    flankedPanel: { width: widths.inspector },
    belowPanel: { flex: 1 },
    narrow: { width: widths.palette },
    hidden: { display: "none" },
  };
});
