import { routePuzzle } from "../define.js";
import { at, deg, laser, named, prism, RED_LIGHT, target, tool, wall } from "../parts.js";

const PRISM = prism(named("prism", { apex: deg(90) }), 90, 36);

export default routePuzzle({
  id: "hairpins",
  board: [
    laser([50, 20], 90, RED_LIGHT),
    wall([65, 0], [65, 128]),
    wall([95, 180], [95, 52]),
    wall([125, 180], [125, 90]),
  ],
  targets: [target([110, 160])],
  toolkit: [tool(PRISM, 4)],
  solution: [at(PRISM, [65, 145]), at(PRISM, [95, 35], 180)],
});
