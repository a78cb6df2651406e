import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, space }) => ({
  row: {
    position: "absolute",
    left: space.card,
    bottom: space.md,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    pointerEvents: "none",
  },
  bar: { height: space.xs, borderWidth: 1, borderTopWidth: 0, borderColor: colors.faint },
}));
