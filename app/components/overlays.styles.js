import { themedStyles } from "../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, space, widths }) => ({
  above: { position: "absolute", inset: 0, zIndex: 2 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: "center", justifyContent: "center", padding: space.gutter },
  docked: { justifyContent: "flex-end", paddingHorizontal: 0, paddingBottom: 0 },
  outside: { position: "absolute", inset: 0, cursor: "auto" },
  panel: {
    zIndex: 1,
    width: "100%",
    flexShrink: 1,
    overflow: "hidden",
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },

  dialog: { maxWidth: widths.dialog },
  dialogContent: { gap: space.md, padding: space.gutter },
  dialogActions: { gap: space.sm, marginTop: space.sm },

  centredSheet: { maxWidth: widths.sheet, paddingTop: space.xs },
  dockedSheet: {
    paddingTop: space.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderBottomWidth: 0,
  },
  fillingSheet: {
    flex: 1,
    marginTop: -space.gutter,
    borderRadius: 0,
    borderWidth: 0,
    backgroundColor: colors.page,
  },
  sheetContent: { gap: space.card, padding: space.gutter, paddingTop: space.xs },
}));
