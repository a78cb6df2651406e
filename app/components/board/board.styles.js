import { Platform } from "react-native";

import { PALETTES } from "../../../modules/drawing/index.js";
import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ board: { palette }, colors, radii, space }) => ({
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
