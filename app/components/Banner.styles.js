import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, space }) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.pressed,
  },
  problem: { backgroundColor: colors.dangerFill },
  text: { flexGrow: 1, flexShrink: 1, paddingLeft: space.md, paddingVertical: space.sm },
}));
