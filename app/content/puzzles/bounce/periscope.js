import { routePuzzle } from "../define.js";
import { at, hood, laser, mirror, RED_LIGHT, target, tool, wall } from "../parts.js";

const MIRROR = mirror();

export default routePuzzle({
  id: "periscope",
  board: [
    laser([20, 35], 0, RED_LIGHT),
    wall([90, 0], [90, 132]),
    hood([140, 140], 180, { depthMm: 50 }),
  ],
  targets: [target([140, 140])],
  toolkit: [tool(MIRROR, 3)],
  solution: [at(MIRROR, [60, 35], -45), at(MIRROR, [60, 140], -45)],
});
