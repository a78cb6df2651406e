import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, space }) => ({
  section: { gap: space.md },
  card: {
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
