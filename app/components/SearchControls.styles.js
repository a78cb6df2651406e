import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ colors, space, widths }) => ({
  controls: {
    flexDirection: "row",
    justifyContent: "space-between",
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: space.md,
    backgroundColor: colors.page,
  },
  search: { flex: 1, maxWidth: widths.sheet },
}));
