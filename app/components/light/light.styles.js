import { PALETTES } from "../../../modules/drawing/index.js";
import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ board, radii, space, type }) => ({
  waveButtons: { position: "absolute", right: space.sm },
  atTop: { top: space.hair },
  atFoot: { bottom: space.hair },
  away: { opacity: 0 },

  // Above the scale bar.
  notes: {
    position: "absolute",
    left: space.md,
    right: space.md,
    bottom: 2 * space.md + type.caption.lineHeight + space.hair,
    alignItems: "flex-start",
    pointerEvents: "none",
  },
  note: {
    paddingHorizontal: space.xs,
    paddingVertical: space.hair,
    borderRadius: radii.dial,
    backgroundColor: PALETTES[board.palette].ground,
  },
}));
