import { routePuzzle } from "../define.js";
import {
  at,
  deg,
  label,
  laser,
  liquid,
  named,
  prism,
  RED_LIGHT,
  slab,
  target,
  tool,
  wall,
} from "../parts.js";

const PRISM = prism(named("prism", { apex: deg(90) }), 90, 22);

export default routePuzzle({
  id: "tap-the-line",
  board: [
    laser([14, 60], 45, RED_LIGHT),
    liquid(slab([2, 54], [158, 66])),
    wall([2, 50], [2, 70]),
    wall([158, 50], [158, 70]),
  ],
  annotations: [label("gel", [80, 45])],
  targets: [target([135, 133], 5)],
  toolkit: [tool(PRISM, 2)],
  solution: [at(PRISM, [70, 70])],
});
