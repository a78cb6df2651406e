import { routePuzzle } from "../define.js";
import {
  at,
  curvedMirror,
  hood,
  IMAGE_LIGHT,
  IMAGE_WINDOW,
  label,
  lamp,
  mirror,
  mm,
  ruler,
  target,
  tool,
  WITH_IMAGES,
} from "../parts.js";

const CONCAVE = curvedMirror(50, 64);

export default routePuzzle({
  id: "beside-the-lamp",
  figures: { u: mm(100) },
  board: [lamp([45, 145], -78.7, 30, IMAGE_LIGHT), hood([85, 145], -101, IMAGE_WINDOW)],
  annotations: [ruler([140, 145], [140, 95]), label("darkGlass", [113, 133])],
  overlays: WITH_IMAGES,
  targets: [target([85, 145], 4)],
  toolkit: [tool(mirror(64)), tool(curvedMirror(-50, 64)), tool(CONCAVE)],
  solution: [at(CONCAVE, [65, 45], -90)],
});
