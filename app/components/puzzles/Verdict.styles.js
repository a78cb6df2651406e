import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, space }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  headline: { flexDirection: "row", alignItems: "center", gap: space.sm },
  outcome: { flex: 1, gap: space.hair },
  actions: { flexDirection: "row", gap: space.sm },
  action: { flex: 1 },
}));
