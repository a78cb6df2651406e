import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, sizes }) => ({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.clear,
  },
  active: { backgroundColor: colors.accentFill, borderColor: colors.accentOutline },
  filled: { backgroundColor: colors.pressed },
}));
