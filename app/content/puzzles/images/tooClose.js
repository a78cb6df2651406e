import { routePuzzle } from "../define.js";
import {
  at,
  hood,
  idealLens,
  IMAGE_LIGHT,
  IMAGE_WINDOW,
  label,
  lamp,
  mm,
  ruler,
  target,
  tool,
  WITH_IMAGES,
} from "../parts.js";

const LENS = idealLens(65, 56);

export default routePuzzle({
  id: "too-close",
  figures: { least: mm(260), f: mm(65), together: mm(32.5) },
  board: [lamp([10, 115], -9, 40, IMAGE_LIGHT), hood([145, 95], 171, IMAGE_WINDOW)],
  annotations: [ruler([10, 30], [145, 30]), label("darkGlass", [135, 120])],
  overlays: WITH_IMAGES,
  targets: [target([145, 95], 3.5)],
  toolkit: [tool(LENS, 3), tool(idealLens(-65, 56))],
  solution: [at(LENS, [75, 105]), at(LENS, [80, 105])],
});
