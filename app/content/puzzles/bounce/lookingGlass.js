import { routePuzzle } from "../define.js";
import { area, at, between, laser, mirror, RED_LIGHT, target, tool, wall } from "../parts.js";

const MIRROR = mirror();

export default routePuzzle({
  id: "looking-glass",
  board: [
    laser([140, 20], 180, RED_LIGHT),
    wall([0, 55], [48, 55]),
    wall([62, 55], [160, 55]),
    wall([95, 55], [95, 105]),
    between(mirror(), [10, 125], [150, 125]),
  ],
  closed: [area([0, 55], [160, 125])],
  targets: [target([122, 80])],
  toolkit: [tool(MIRROR, 2)],
  solution: [at(MIRROR, [35, 20], 30)],
});
