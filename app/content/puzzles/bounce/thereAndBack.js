import { routePuzzle } from "../define.js";
import { at, between, hood, laser, mirror, mm, RED_LIGHT, target, tool } from "../parts.js";

const MIRROR = mirror(50);

export default routePuzzle({
  id: "there-and-back",
  figures: { offset: mm(10) },
  board: [
    laser([20, 45], 0, RED_LIGHT),
    hood([20, 65], 0, { widthMm: 12, depthMm: 60 }),
    between(mirror(), [90, 130], [120, 160]),
    between(mirror(), [120, 160], [150, 130]),
  ],
  targets: [target([20, 65], 4)],
  toolkit: [tool(MIRROR)],
  solution: [at(MIRROR, [120, 55], -45)],
});
