import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, sizes, space }) => ({
  cell: { flexDirection: "row", userSelect: "none" },
  noPicture: { alignItems: "center", justifyContent: "center", backgroundColor: colors.dangerFill },
  words: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: space.xs,
    padding: space.lg,
    paddingTop: space.md,
  },
  name: { marginRight: sizes.touch - space.gutter },
  more: { position: "absolute", right: 0 },
}));
