import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ colors, faces, radii, sizes, space, widths }) => ({
  page: { flex: 1, backgroundColor: colors.page },

  scroller: { flex: 1, outlineOffset: -2 },
  column: {
    width: "100%",
    alignSelf: "center",
    maxWidth: widths.column,
    gap: space.section,
    padding: space.gutter,
    paddingTop: space.sm,
  },

  viewfinder: {
    flex: 1,
    overflow: "hidden",
    borderRadius: radii.frame,
    borderWidth: 1,
    borderColor: colors.border,
  },

  card: {
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },

  grid: { flex: 1 },
  gridContent: { paddingBottom: space.gutter },
  gutter: { paddingLeft: space.gutter },
  gridHeading: { marginVertical: space.lg },
  gridRow: { flexDirection: "row", gap: space.lg, marginBottom: space.lg },

  sections: { gap: space.section, padding: space.gutter, paddingTop: space.sm },
  sectionPair: { gap: space.gutter },
  section: { gap: space.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },

  sectionLabel: {
    ...faces.bold,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },

  row: {
    minHeight: sizes.row,
    justifyContent: "center",
    gap: space.lg,
    paddingHorizontal: space.card,
    paddingVertical: space.lg,
    outlineOffset: -2,
  },
  rowLine: { flexDirection: "row", alignItems: "center", gap: space.lg },
  rowWords: { flex: 1, gap: space.hair },
}));
