import { routePuzzle } from "../define.js";
import { at, block, deg, laser, target, tool, wall } from "../parts.js";

const BLOCK = block("glassBlock", 40, 56);

export default routePuzzle({
  id: "sidestep",
  figures: { angle: deg(52.5) },
  board: [
    laser([16, 80], 0),
    wall([26, 0], [26, 78]),
    wall([26, 82], [26, 180]),
    wall([114, 0], [114, 94.5]),
    wall([114, 98.5], [114, 180]),
  ],
  targets: [target([150, 96.5], 4)],
  toolkit: [tool(BLOCK)],
  solution: [at(BLOCK, [70, 90], 52.5)],
});
