import { PALETTES } from "../../../modules/drawing/index.js";
import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ board, radii, sizes, space, type }) => ({
  waveButtons: { position: "absolute", right: space.sm },
  atTop: { top: space.hair },
  atFoot: { bottom: space.hair },
  away: { opacity: 0 },

  notes: {
    position: "absolute",
    left: space.md,
    right: space.md,
    alignItems: "flex-start",
    pointerEvents: "none",
  },
  overScale: { bottom: 2 * space.md + type.caption.lineHeight + space.hair },
  besideButtons: { top: space.md, marginRight: 2 * sizes.touch },
  note: {
    paddingHorizontal: space.xs,
    paddingVertical: space.hair,
    borderRadius: radii.dial,
    backgroundColor: PALETTES[board.palette].ground,
  },
}));
