import { routePuzzle } from "../define.js";
import { at, hood, laser, mirror, RED_LIGHT, splitter, target, tool } from "../parts.js";

const MIRROR = mirror();
const HALF = splitter(0.5);

export default routePuzzle({
  id: "half-and-half",
  board: [
    laser([18, 90], 0, RED_LIGHT),
    hood([65, 155], -90, { depthMm: 30 }),
    hood([120, 25], 90, { depthMm: 30 }),
  ],
  targets: [target([65, 155]), target([120, 25])],
  toolkit: [tool(MIRROR, 2), tool(HALF)],
  solution: [at(HALF, [65, 90], -45), at(MIRROR, [120, 90], 45)],
});
