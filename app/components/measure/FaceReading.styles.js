import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, space }) => ({
  law: {
    gap: space.hair,
    padding: space.md,
    borderRadius: radii.tile,
    backgroundColor: colors.pressed,
  },
}));
