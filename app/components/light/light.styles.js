import { PALETTES } from "../../../modules/drawing/index.js";
import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ board, colors, radii, sizes, space, type }) => ({
  corner: {
    position: "absolute",
    top: space.hair,
    right: space.sm,
    alignItems: "flex-end",
    pointerEvents: "box-none",
  },
  away: { opacity: 0 },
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
  choice: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 1.5 * space.hair,
    borderRadius: radii.pill,
  },
  name: {
    paddingHorizontal: space.sm,
    paddingVertical: 2 * space.hair,
    borderRadius: radii.pill,
  },
  // Amber is kept off the board, where it would pass for light.
  chosen: { backgroundColor: colors.outline },

  // Above the scale bar, and clear of the buttons in the other corner.
  notes: {
    position: "absolute",
    left: space.md,
    right: sizes.touch + space.card,
    bottom: space.md + type.caption.lineHeight + 2 * space.hair,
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
