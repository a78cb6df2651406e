import { themedStyles } from "../../hooks/themedStyles.js";

const CENTRED = { alignItems: "center", justifyContent: "center" };
const COVER = { position: "absolute", left: 0, top: 0, width: "100%", height: "100%" };
const DISC = 26;

export default themedStyles(({ colors, radii, sizes, space, type, widths }) => ({
  cover: { ...COVER, ...CENTRED },
  centred: { textAlign: "center" },

  inset: {
    ...CENTRED,
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  expand: { position: "absolute", right: space.xs, bottom: space.xs, opacity: 0.7 },

  stageNote: { textAlign: "center", paddingHorizontal: space.card, paddingBottom: space.xs },

  room: { ...CENTRED, flex: 1, margin: space.sm },
  frame: {
    ...CENTRED,
    position: "absolute",
    gap: space.sm,
    overflow: "hidden",
    borderRadius: radii.frame,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  tag: {
    position: "absolute",
    maxWidth: "90%",
    paddingHorizontal: space.md,
    paddingVertical: 2 * space.hair,
    borderRadius: radii.pill,
    backgroundColor: colors.input,
  },
  title: { top: space.sm },
  leftTag: { left: space.sm, bottom: space.sm },
  rightTag: { right: space.sm, bottom: space.sm },
  pane: { ...COVER, outlineOffset: -3, touchAction: "none", userSelect: "none", cursor: "pointer" },

  loupe: {
    position: "absolute",
    overflow: "hidden",
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.page,
    boxShadow: `0 2px 14px ${colors.scrim}`,
  },
  powers: { position: "absolute", bottom: space.sm },
  before: { ...COVER, overflow: "hidden" },
  divider: { ...COVER, width: 2, marginLeft: -1, backgroundColor: colors.text },
  grip: {
    ...CENTRED,
    position: "absolute",
    bottom: sizes.touch,
    width: DISC,
    height: DISC,
    marginLeft: -DISC / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },

  camera: { flex: 1 },
  beside: { flexDirection: "row" },
  below: { maxHeight: "58%" },
  side: { width: widths.dialog, maxWidth: "50%" },
  controls: { flexGrow: 1, justifyContent: "center", gap: space.sm, paddingTop: space.xs },

  findings: { gap: space.sm, paddingHorizontal: space.gutter },
  // Two lines are kept, so that the picture holds still as the words change.
  note: { minHeight: 2 * type.detail.lineHeight, textAlign: "center" },
  figures: { flexDirection: "row", justifyContent: "center" },
  figure: { flex: 1, maxWidth: widths.readout, alignItems: "center" },
  remedies: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: space.sm },

  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { flexGrow: 1, justifyContent: "center" },
  tiles: { flexDirection: "row", gap: space.sm, paddingHorizontal: space.lg },
  wrapping: { flexWrap: "wrap", justifyContent: "center", rowGap: space.lg, marginTop: space.lg },
  tile: { minWidth: widths.tab + space.xs, alignItems: "center", gap: 2 * space.hair },
  thumbnail: {
    ...CENTRED,
    width: sizes.row,
    height: sizes.row,
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent },

  deck: { flexDirection: "row", ...CENTRED, gap: space.hair, padding: space.sm },
  shutter: {
    ...CENTRED,
    width: sizes.row + space.xs,
    height: sizes.row + space.xs,
    marginHorizontal: space.xs,
    borderRadius: radii.dialog,
    borderWidth: 3,
    borderColor: colors.accent,
    boxShadow: `0 0 15px ${colors.accentOutline}`,
  },
}));
