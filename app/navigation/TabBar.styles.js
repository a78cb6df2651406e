import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ colors, formFactor, radii, sizes, space, wide, widths }) => {
  const stacked = {
    minHeight: sizes.row,
    alignItems: "center",
    justifyContent: "center",
    gap: space.hair,
  };
  if (!wide) {
    return {
      bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.page },
      tabs: { flexDirection: "row" },
      tab: { ...stacked, flex: 1, outlineOffset: -2 },
    };
  }
  const sideBySide = {
    width: widths.sidebar,
    minHeight: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    paddingHorizontal: space.card,
  };
  return {
    bar: { borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.page },
    brand: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
      marginTop: space.md,
      marginLeft: space.gutter,
    },
    mark: { width: sizes.button, height: sizes.button },
    tabs: { gap: space.xs, padding: space.md },
    tab: {
      paddingHorizontal: space.sm,
      borderRadius: radii.card,
      ...(formFactor === "desktop" ? sideBySide : stacked),
    },
    selected: { backgroundColor: colors.accentFill },
  };
});
