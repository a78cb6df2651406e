import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, sizes, space }) => ({
  slot: { flexGrow: 1, flexBasis: sizes.row, maxWidth: 1.3 * sizes.trigger },
  tool: {
    flexGrow: 1,
    minHeight: sizes.trigger,
    alignItems: "center",
    justifyContent: "center",
    padding: space.hair,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  label: { textAlign: "center" },
  count: { position: "absolute", top: space.hair, right: space.xs },
}));
