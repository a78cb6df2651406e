import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ colors, radii }) => ({
  card: {
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
