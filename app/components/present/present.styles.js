import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ space, widths }) => ({
  fill: { flex: 1 },
  row: { flexDirection: "row" },

  rail: {
    justifyContent: "space-between",
    padding: 2 * space.hair,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  twoColumns: { flexDirection: "row-reverse", gap: space.hair },
  twoRows: { flexDirection: "column-reverse", gap: space.hair },
  folded: { position: "absolute", right: 0, bottom: 0 },
  tools: { justifyContent: "space-between", gap: space.hair },

  stage: { position: "absolute", top: space.lg, left: space.card, pointerEvents: "none" },
  hint: {
    position: "absolute",
    top: space.sm,
    left: space.sm,
    right: space.sm,
    maxWidth: widths.sheet,
    pointerEvents: "box-none",
  },
  equation: { padding: space.xs },

  meter: { paddingTop: space.md },
  idea: {
    flexGrow: 1,
    width: "100%",
    maxWidth: widths.column,
    alignSelf: "center",
    justifyContent: "center",
    gap: space.card,
    padding: space.section,
  },
}));
