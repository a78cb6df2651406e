import { PALETTES } from "../../../modules/drawing/index.js";
import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ colors, opacity, radii, sizes, space, wide, widths }) => ({
  fill: { flex: 1 },
  centred: { maxWidth: widths.panel, textAlign: "center" },

  title: {
    minHeight: sizes.touch,
    ...(wide
      ? {
          flexDirection: "row",
          alignItems: "center",
          alignSelf: "flex-start",
          maxWidth: "100%",
          gap: space.lg,
        }
      : { justifyContent: "center" }),
  },
  name: { flexShrink: 1 },

  viewControls: {
    position: "absolute",
    top: space.hair,
    left: space.sm,
    right: space.sm,
    flexDirection: "row",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  away: { opacity: 0 },
  pictureInset: { position: "absolute", bottom: space.sm },
  elementRuler: { width: "100%", gap: space.hair },
  rulerCaption: { flexDirection: "row", gap: space.xs },
  focusRuler: { paddingHorizontal: space.gutter },
  advice: {
    position: "absolute",
    inset: 0,
    bottom: "54%",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.xs,
    paddingHorizontal: space.md,
    pointerEvents: "none",
  },

  tools: { flexGrow: 1, justifyContent: "center" },
  toolRow: { paddingBottom: space.hair },
  tool: {
    flexGrow: 1,
    minWidth: sizes.touch,
    maxWidth: 2 * sizes.touch,
    minHeight: sizes.touch,
    maxHeight: 1.5 * sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
  },

  listRow: {
    minHeight: sizes.bar,
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    borderRadius: radii.tile,
  },
  picture: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.tile,
    backgroundColor: PALETTES.dark.ground,
  },
  off: { opacity: opacity.disabled },

  overview: { gap: space.sm, padding: space.card },
  prompt: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.lg },
  shortcuts: { gap: space.sm, marginTop: space.card },
  shortcut: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },

  bleeding: { flexGrow: 0, marginHorizontal: -space.sm },
  stripContent: { flexGrow: 1, gap: space.xs },
  inset: { paddingHorizontal: space.sm },
  stripButton: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    gap: space.hair,
    paddingHorizontal: space.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.pressed,
  },
}));
