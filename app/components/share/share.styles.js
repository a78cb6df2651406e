import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, sizes, space }) => ({
  copy: { paddingHorizontal: space.card, paddingBottom: space.lg },

  tileSection: { gap: space.md },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  tile: {
    flexBasis: "40%",
    flexGrow: 1,
    minHeight: sizes.row,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tileIcon: { width: sizes.icon, alignItems: "center" },
  tileWords: { flex: 1 },

  qrPage: { flex: 1, gap: space.md, padding: space.sm, paddingTop: 0 },
  qrRoom: { flex: 1, alignItems: "center", justifyContent: "center" },
  qrCode: { position: "absolute" },
  qrCaption: { textAlign: "center" },

  // A WebView with no size at all may never start.
  unseen: { position: "absolute", width: 1, height: 1, opacity: 0, pointerEvents: "none" },
}));
