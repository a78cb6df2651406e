import { routePuzzle } from "../define.js";
import { at, block, lamp, RED_LIGHT, target, tool, wall } from "../parts.js";

const ROD = block("glassRod", 100, 14);

export default routePuzzle({
  id: "light-pipe",
  board: [
    lamp([68, 22], 135, 22, { ...RED_LIGHT, rayCount: 7 }),
    wall([0, 95], [45, 95]),
    wall([65, 95], [160, 95]),
  ],
  targets: [target([33, 156], 8), target([77, 156], 8)],
  toolkit: [tool(ROD)],
  solution: [at(ROD, [55, 85], 90)],
});
