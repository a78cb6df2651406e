import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, sizes, space }) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.card,
    borderRadius: radii.card,
  },
  compact: {
    minHeight: sizes.touch,
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radii.tile,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.input },
  danger: { backgroundColor: colors.dangerFill },
  label: { flexShrink: 1, textAlign: "center" },
}));
