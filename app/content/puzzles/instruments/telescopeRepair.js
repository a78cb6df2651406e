import { routePuzzle } from "../define.js";
import {
  at,
  beam,
  CYAN_LIGHT,
  darkGlass,
  hood,
  label,
  lens,
  mirror,
  target,
  tool,
  wall,
} from "../parts.js";

const MIRROR = mirror(32);
const EYEPIECE = lens(25, 24);

export default routePuzzle({
  id: "telescope-repair",
  board: [
    beam([10, 45], 0, 44, CYAN_LIGHT),
    at(lens(115, 54), [30, 45]),
    wall([30, 72], [85, 72], [85, 124]),
    wall([30, 18], [135, 18], [135, 124]),
    hood([110, 168], -90, { widthMm: 15, depthMm: 34, window: darkGlass(0.07) }),
  ],
  annotations: [label("darkGlass", [79, 136])],
  targets: [target([110, 168])],
  toolkit: [tool(MIRROR), tool(lens(115, 32)), tool(EYEPIECE)],
  solution: [at(MIRROR, [110, 45], -45), at(EYEPIECE, [110, 105], 90)],
});
