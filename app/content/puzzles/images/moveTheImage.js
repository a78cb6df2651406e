import { routePuzzle } from "../define.js";
import {
  along,
  at,
  block,
  hood,
  idealLens,
  IMAGE_LIGHT,
  IMAGE_WINDOW,
  label,
  lamp,
  mirror,
  mm,
  target,
  tool,
} from "../parts.js";

const THIN = block("thinBlock", 15, 56, { coated: true });
const THICK = block("thickBlock", 60, 56, { coated: true });
const AXIS_DEG = 52.5;

const ahead = (distanceMm) => along([30, 25], AXIS_DEG, distanceMm);

export default routePuzzle({
  id: "move-the-image",
  figures: { shift: mm(20), thickness: mm(60) },
  board: [
    lamp(ahead(0), AXIS_DEG, 70, IMAGE_LIGHT),
    at(idealLens(30, 70), ahead(45), AXIS_DEG),
    hood(ahead(155), AXIS_DEG + 180, IMAGE_WINDOW),
  ],
  annotations: [label("darkGlass", [90, 160])],
  overlays: { images: true },
  targets: [target(ahead(155), 3.5)],
  toolkit: [tool(mirror(), 2), tool(THIN), tool(THICK)],
  solution: [at(THICK, [90, 105], AXIS_DEG)],
});
