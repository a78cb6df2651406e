import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, sizes, space, wide, widths }) => ({
  startButtons: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.lg,
    paddingHorizontal: wide ? space.lg : space.gutter,
    paddingTop: space.hair,
    paddingBottom: wide ? space.hair : space.lg,
  },
  startButton: { flexGrow: 1, paddingHorizontal: space.lg },

  aboveList: { maxWidth: widths.column, marginHorizontal: space.gutter, marginVertical: space.lg },
  draftButtons: { flexDirection: "row", marginRight: -space.md },

  heading: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: space.lg,
    marginLeft: space.gutter,
    marginRight: space.xs,
  },
  headingTitle: { flex: 1 },
  loading: { margin: space.section },

  cardCell: { flexDirection: "row", userSelect: "none" },
  noPicture: { alignItems: "center", justifyContent: "center", backgroundColor: colors.dangerFill },
  cardWords: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: space.xs,
    padding: space.lg,
    paddingTop: space.md,
  },
  cardName: { marginRight: sizes.touch - space.gutter },
  cardActions: { position: "absolute", right: 0 },
}));
