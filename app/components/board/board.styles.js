import { Platform } from "react-native";

import { PALETTES } from "../../../modules/drawing/index.js";
import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ board: { palette }, colors, radii, sizes, space, type }) => ({
  // The focus ring lies inside, where the frame around the board cannot clip it.
  board: {
    flex: 1,
    overflow: "hidden",
    outlineOffset: -3,
    backgroundColor: PALETTES[palette].ground,
  },
  // Until it has a size it has no view, and a touch could not be placed on it.
  unmeasured: { pointerEvents: "none" },

  stage: { position: "absolute", pointerEvents: "none" },
  layer: { position: "absolute", left: "50%", top: "50%" },
  // Out of the flow, a drawing that changes is laid out alone, and not with the whole page.
  drawing: { position: "absolute", left: 0, top: 0 },
  // A browser then slides the layer's pixels, as a phone does, instead of painting them again.
  costlyLayer: Platform.select({ web: { willChange: "transform" }, default: {} }),

  magnifier: { position: "absolute", top: space.sm, pointerEvents: "none" },
  leftCorner: { left: space.sm },
  rightCorner: { right: space.sm },
  closeUp: {
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: PALETTES[palette].dragged,
    backgroundColor: PALETTES[palette].ground,
  },
  captions: { position: "absolute", top: "100%", marginTop: 2 * space.hair },

  pill: { flexDirection: "row", alignItems: "center" },
  plate: {
    position: "absolute",
    left: 0,
    right: 0,
    height: type.caption.lineHeight + 7 * space.hair,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  pillButton: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    justifyContent: "center",
    paddingHorizontal: 1.5 * space.hair,
    borderRadius: radii.pill,
  },
  pillFace: {
    minHeight: type.caption.lineHeight + space.sm,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: radii.pill,
  },
  // Amber is kept off the board, where it would pass for light.
  chosen: { backgroundColor: colors.outline },

  scale: {
    position: "absolute",
    left: space.card,
    bottom: space.md,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    pointerEvents: "none",
  },
  stretch: { marginLeft: space.xs },
  scaleBar: { height: space.xs, borderWidth: 1, borderTopWidth: 0, borderColor: colors.faint },
}));
