import { PALETTES } from "../../../modules/drawing/index.js";
import { themedStyles } from "../../hooks/themedStyles.js";

const { dragged, ground, guide, handle } = PALETTES.dark;

export default themedStyles(({ radii, space }) => ({
  corner: { position: "absolute", top: space.sm, gap: space.hair, pointerEvents: "none" },
  left: { left: space.sm, alignItems: "flex-start" },
  right: { right: space.sm, alignItems: "flex-end" },
  lens: {
    overflow: "hidden",
    marginBottom: space.hair,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: dragged,
    backgroundColor: ground,
  },
  caption: {
    overflow: "hidden",
    paddingHorizontal: space.xs,
    paddingVertical: space.hair,
    borderRadius: radii.dial,
    backgroundColor: handle,
  },
  snap: { color: guide },
}));
