import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, space }) => ({
  rows: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.sm },
  footer: {
    gap: space.hair,
    padding: space.sm,
    paddingTop: space.hair,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  centred: { textAlign: "center" },
}));
