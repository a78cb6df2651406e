import { routePuzzle } from "../define.js";
import { area, at, deg, label, laser, mirror, slab, target, tool, wall, WATER } from "../parts.js";

const MIRROR = mirror();

export default routePuzzle({
  id: "ice-fishing",
  figures: { incidence: deg(60) },
  board: [
    laser([20, 165], -90),
    slab([0, 0], [160, 75], { glass: WATER }),
    wall([0, 75], [75, 75]),
    wall([86, 75], [160, 75]),
  ],
  closed: [area([0, 0], [160, 75])],
  annotations: [label("water", [30, 20])],
  targets: [target([128, 20], 5)],
  toolkit: [tool(MIRROR, 2)],
  solution: [at(MIRROR, [20, 110], 30)],
});
