import { PALETTES } from "../../../modules/drawing/index.js";
import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, radii, sizes, space, textScale, type }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.xs },
  remark: { flexDirection: "row", gap: space.sm },
  fill: { flex: 1 },
  inset: { paddingHorizontal: space.sm },
  centred: { textAlign: "center" },
  labelled: { gap: 2 * space.hair },

  prompt: { gap: space.hair, outlineWidth: 0, outlineStyle: "solid" },
  phase: { color: colors.accent },
  term: { fontFamily: type.title.fontFamily },
  hint: { marginTop: space.xs },

  board: { flex: 1 },
  fit: { position: "absolute", right: space.sm, bottom: space.sm },
  instrument: {
    height: "42%",
    maxHeight: 3 * sizes.trigger,
    justifyContent: "center",
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: PALETTES.dark.ground,
  },
  pictureRow: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.lg,
    padding: space.xs,
  },
  picture: {
    height: "100%",
    aspectRatio: 1,
    overflow: "hidden",
    borderRadius: radii.dial,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  shrinking: { flexShrink: 1 },
  gradient: { position: "absolute", top: 2 * space.hair, right: space.lg },
  readouts: { flexDirection: "row", gap: space.sm },
  readout: { flex: 1, alignItems: "center" },

  toggle: {
    minHeight: sizes.touch,
    justifyContent: "center",
    paddingHorizontal: space.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },

  options: { gap: space.xs },
  option: {
    minHeight: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    outlineOffset: -2,
  },
  chosen: { borderColor: colors.accentOutline, backgroundColor: colors.accentFill },

  table: {
    flexDirection: "row",
    gap: space.sm,
    paddingLeft: space.lg,
    paddingVertical: 2 * space.hair,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  headings: { maxWidth: "40%" },
  readings: { flexGrow: 1, gap: 2 * space.hair, paddingRight: space.xs },
  reading: { flexGrow: 1, width: textScale * (sizes.touch + space.hair) },
  wideReading: { width: textScale * sizes.button + sizes.touch },
  line: { height: type.detail.lineHeight + space.xs, justifyContent: "center" },
  typedLine: { height: sizes.touch + 2 * space.hair, justifyContent: "center" },
  cellInput: { paddingHorizontal: 0, textAlign: "center" },
  wrong: { color: colors.accent, textDecorationLine: "underline" },

  // Room for two lines of advice, so that the board stays still from one part to the next.
  instruction: {
    minHeight: type.strong.lineHeight + 2 * type.detail.lineHeight,
    justifyContent: "center",
  },
  part: { flex: 1, gap: space.hair, paddingHorizontal: 0 },

  outcome: {
    gap: space.xs,
    padding: space.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  pair: { flexDirection: "row", gap: space.xs },
  compared: {
    flex: 1,
    padding: space.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  truth: { borderColor: colors.successOutline },
  working: { gap: space.xs, marginTop: space.xs },

  actions: {
    flexDirection: "row",
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingTop: space.sm,
  },
  help: { width: sizes.button, height: "auto", borderRadius: radii.card },
}));
