import { routePuzzle } from "../define.js";
import {
  area,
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

const [SHORT, MIDDLE, LONG] = [15, 30, 60].map((focalMm) => idealLens(focalMm, 60));

export default routePuzzle({
  id: "same-size",
  figures: { u: mm(60) },
  board: [lamp([62, 160], -74, 40, IMAGE_LIGHT), hood([98, 40], 106, IMAGE_WINDOW)],
  closed: [area([0, 0], [48, 180]), area([112, 0], [160, 180])],
  annotations: [ruler([28, 160], [28, 40]), label("darkGlass", [132, 52])],
  overlays: WITH_IMAGES,
  targets: [target([98, 40], 3.5)],
  toolkit: [tool(SHORT), tool(MIDDLE), tool(LONG)],
  solution: [at(MIDDLE, [80, 100], 90)],
});
