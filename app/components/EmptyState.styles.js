import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, sizes, space, widths }) => ({
  empty: { alignItems: "center", gap: space.sm, padding: space.section },
  badge: {
    width: sizes.row,
    height: sizes.row,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: space.xs,
    borderRadius: radii.frame,
    backgroundColor: colors.accentFill,
  },
  centred: { maxWidth: widths.dialog, textAlign: "center" },
  actions: { gap: space.sm, marginTop: space.md },
}));
