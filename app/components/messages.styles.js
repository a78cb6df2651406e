import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, sizes, space, widths }) => ({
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
  bannerText: { flexGrow: 1, flexShrink: 1, paddingLeft: space.md, paddingVertical: space.sm },

  offer: { marginHorizontal: space.gutter, marginBottom: space.md },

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

  unseen: { position: "absolute", width: 1, height: 1, overflow: "hidden", opacity: 0 },
}));
