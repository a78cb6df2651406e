import { routePuzzle } from "../define.js";
import {
  at,
  beam,
  curvedMirror,
  CYAN_LIGHT,
  darkGlass,
  hood,
  label,
  part,
  target,
  tool,
  wall,
} from "../parts.js";

const DISH = curvedMirror(140, 68, { conic: -1 });
const SMALL = part("mirror", "smallMirror", { lengthMm: 28 });
const LARGE = part("mirror", "largeMirror", { lengthMm: 60 });

export default routePuzzle({
  id: "in-its-own-shadow",
  board: [
    beam([70, 170], -90, 60, CYAN_LIGHT),
    wall([33, 150], [33, 5], [106, 5], [106, 107]),
    wall([106, 123], [106, 150]),
    hood([113, 115], 180, { depthMm: 7, window: darkGlass(0.09) }),
  ],
  annotations: [label("darkGlass", [131, 132])],
  targets: [target([113, 115], 3.5)],
  toolkit: [tool(DISH), tool(SMALL), tool(LARGE)],
  solution: [at(DISH, [70, 15], -90), at(SMALL, [70, 115], -45)],
});
