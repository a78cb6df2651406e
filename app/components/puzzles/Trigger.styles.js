import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, sizes, space }) => ({
  trigger: {
    minWidth: sizes.trigger + space.md,
    minHeight: sizes.trigger,
    alignItems: "center",
    justifyContent: "center",
    gap: space.hair,
    paddingHorizontal: space.md,
    borderRadius: radii.dialog,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.page,
    boxShadow: `0 0 15px ${colors.accentOutline}`,
  },
}));
