import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, space, wide }) => ({
  cardWords: { flexGrow: 1, gap: space.hair, padding: space.lg, paddingTop: space.md },
  cardCategory: { marginTop: "auto", paddingTop: space.hair },

  courseOffer: { marginHorizontal: space.gutter },
  course: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.lg,
    padding: space.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accentOutline,
    backgroundColor: colors.card,
  },
  courseIntro: {
    flexGrow: 1,
    flexBasis: wide ? "50%" : "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
  },
  coursePicture: { overflow: "hidden", borderRadius: radii.dial },
  courseWords: { flex: 1, gap: space.hair },
  courseButtons: { flexGrow: wide ? 0 : 1, maxWidth: "100%", flexDirection: "row", gap: space.sm },
  courseButton: { flex: 1 },

  header: { gap: space.lg },

  rowHeader: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.gutter,
    paddingRight: space.xs,
  },
  rowTitle: { flex: 1, marginVertical: space.lg },
  rowContent: { paddingLeft: space.gutter },
  rowCell: { flexDirection: "row", paddingRight: space.lg },
}));
