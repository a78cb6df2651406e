import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, space }) => ({
  card: {
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  words: { flexGrow: 1, gap: space.hair, padding: space.lg, paddingTop: space.md },
  category: { marginTop: "auto", paddingTop: space.hair },
}));
