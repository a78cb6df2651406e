import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, sizes, space }) => ({
  input: { paddingRight: space.hair, fontVariant: ["tabular-nums"] },
  fixed: { color: colors.faint },
  unit: { marginRight: space.sm },
  key: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    borderLeftWidth: 1,
    borderLeftColor: colors.card,
  },
}));
