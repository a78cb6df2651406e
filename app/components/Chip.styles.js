import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, sizes, space }) => ({
  chip: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.clear,
    backgroundColor: colors.pressed,
  },
  selected: { backgroundColor: colors.accentFill, borderColor: colors.accentOutline },
  label: { flexShrink: 1, textAlign: "center" },
}));
