import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, sizes, space, widths }) => ({
  chip: {
    minWidth: widths.tile,
    minHeight: sizes.touch,
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    outlineOffset: -2,
  },
  active: { backgroundColor: colors.accentFill, borderColor: colors.accentOutline },
}));
