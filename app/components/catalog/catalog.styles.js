import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ space }) => ({
  cardWords: { flexGrow: 1, gap: space.hair, padding: space.lg, paddingTop: space.md },
  cardCategory: { marginTop: "auto", paddingTop: space.hair },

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
