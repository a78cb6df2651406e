import { PALETTES } from "../../../modules/drawing/index.js";
import { themedStyles } from "../../hooks/themedStyles.js";

export default themedStyles(({ opacity, radii, sizes, space }) => ({
  row: {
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
  words: { flex: 1 },
}));
