import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, sizes, space }) => ({
  row: { flexDirection: "row", alignItems: "flex-start" },
  label: { flex: 1, minHeight: sizes.touch + 2, justifyContent: "center" },
  value: { width: "65%" },
  stack: { gap: space.xs, paddingVertical: space.hair },
  fold: {
    minHeight: sizes.touch + 2,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.md,
    borderRadius: radii.input,
    backgroundColor: colors.input,
  },
  chosen: { flex: 1 },
}));
