import { routePuzzle } from "../define.js";
import { area, at, label, laser, mirror, slab, target, tool, wall, WATER } from "../parts.js";

const MIRROR = mirror();

export default routePuzzle({
  id: "ice-fishing",
  title: "Ice fishing",
  goal: "Hit the target through the ice hole.",
  hints: [
    "A beam aimed straight at the target passes underneath it.",
    "Light dives more steeply once it is in the water.",
    "Come in low, about 30° above the ice.",
  ],
  lesson:
    "Light refracts toward the normal as it enters water. Light from the target takes the same path out, refracting away from the normal, so the target looks shallower than it is. Aim a beam where it seems to be.",
  board: [
    laser([20, 165], -90),
    slab([0, 0], [160, 75], { glass: WATER }),
    wall([0, 75], [75, 75]),
    wall([86, 75], [160, 75]),
  ],
  closed: [area([0, 0], [160, 75])],
  annotations: [label("Water", [30, 20])],
  targets: [target([128, 20], 5)],
  toolkit: [tool(MIRROR, 2)],
  solution: [at(MIRROR, [20, 110], 30)],
});
