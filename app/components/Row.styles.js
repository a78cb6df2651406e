import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ sizes, space }) => ({
  row: {
    minHeight: sizes.row,
    justifyContent: "center",
    gap: space.lg,
    paddingHorizontal: space.card,
    paddingVertical: space.lg,
    outlineOffset: -2,
  },
  line: { flexDirection: "row", alignItems: "center", gap: space.lg },
  words: { flex: 1, gap: space.hair },
}));
