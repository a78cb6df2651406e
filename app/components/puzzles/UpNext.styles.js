import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ space }) => ({
  next: { flexDirection: "row", alignItems: "center", gap: space.card, padding: space.lg },
  words: { flex: 1, gap: space.hair },
  play: { alignSelf: "flex-start", marginTop: space.sm, paddingHorizontal: space.section },
  totals: {
    flexDirection: "row",
    gap: 2 * space.section,
    paddingHorizontal: space.card,
    paddingVertical: space.md,
  },
}));
