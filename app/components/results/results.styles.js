import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, sizes, space, widths }) => ({
  scroller: { flexGrow: 0, flexShrink: 0, outlineOffset: -2 },
  track: { flexGrow: 1 },
  table: { flexGrow: 1 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 0.75 * sizes.touch,
    paddingRight: space.sm,
  },
  header: { alignItems: "flex-start", minHeight: 0, paddingBottom: 2 * space.hair },
  recorded: { borderBottomWidth: 1, borderBottomColor: colors.border },
  next: { borderRadius: radii.dial, backgroundColor: colors.accentFill },
  number: {
    width: Math.max(0.72 * widths.tab, sizes.touch),
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.xs,
  },
  cell: { flexGrow: 1, width: widths.tab - space.hair, alignItems: "flex-end" },
  heading: { textAlign: "right" },
  action: { minHeight: sizes.touch, justifyContent: "space-between", outlineOffset: -2 },

  besideTools: { flex: 1, flexDirection: "row", paddingHorizontal: space.xs },
  lowBody: { gap: space.xs, paddingTop: 2 * space.hair },
  tools: { gap: space.xs, paddingTop: space.xs, paddingLeft: space.hair },
  lowActions: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: space.xs,
    padding: space.sm,
    paddingTop: 0,
  },

  stack: { gap: space.lg },
  choices: { flexDirection: "row", flexWrap: "wrap", gap: space.xs, maxWidth: "100%" },
  axis: { flexDirection: "row", flexWrap: "wrap", rowGap: space.xs, columnGap: space.card },
  choice: { maxWidth: "100%" },
  conclusion: { padding: space.md, borderRadius: radii.tile, backgroundColor: colors.pressed },
  column: { paddingLeft: space.card, paddingVertical: space.hair },
  forms: { flexGrow: 1, maxWidth: "100%" },
  labelled: { gap: 2 * space.hair },
}));
