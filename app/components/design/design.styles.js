import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, sizes, space, widths }) => ({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: "row", gap: space.sm },
  stack: { gap: space.sm },
  gone: { display: "none" },

  // The lens, and the panel under it or beside it.
  sideBySide: { flexDirection: "row" },
  view: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  viewAside: { flex: 1, minWidth: 0, gap: space.lg, paddingRight: 0, paddingBottom: space.lg },
  panelAside: { width: "52%", maxWidth: widths.sheet },
  tabs: { marginHorizontal: space.lg, marginBottom: space.xs },
  scroller: { flex: 1, outlineOffset: -2 },
  body: { gap: space.gutter, padding: space.lg, paddingTop: space.xs },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    overflow: "hidden",
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },

  // The table.
  table: { overflow: "hidden", borderRadius: radii.card, backgroundColor: colors.card },
  line: { flexDirection: "row", alignItems: "center" },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
  number: { width: 0.38 * widths.tab, alignItems: "center" },
  // A long word may take the padding of the column before it.
  heading: {
    marginLeft: -space.xs,
    paddingVertical: space.sm,
    paddingRight: space.xs,
    textAlign: "right",
  },
  cell: {
    minHeight: sizes.touch,
    justifyContent: "center",
    paddingRight: space.xs,
    borderRadius: radii.dial,
    borderWidth: 1,
    borderColor: colors.clear,
    outlineOffset: -2,
  },
  chosen: { backgroundColor: colors.accentFill, borderColor: colors.accentOutline },
  right: { marginLeft: -space.xs, textAlign: "right" },
  editor: { flexDirection: "row", alignItems: "flex-end", gap: space.xs },

  chips: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  chip: { flexGrow: 1, paddingHorizontal: space.sm },
  tick: {
    minHeight: sizes.touch,
    justifyContent: "center",
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    outlineOffset: -2,
  },
  underTick: { paddingHorizontal: space.lg, paddingBottom: space.md },
}));
