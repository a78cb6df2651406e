import { routePuzzle } from "../define.js";
import { at, deg, hood, laser, named, prism, RED_LIGHT, target, tool } from "../parts.js";

const PRISM = prism(named("prism", { apex: deg(90) }), 90, 40);

export default routePuzzle({
  id: "no-silver",
  figures: { incidence: deg(45), critical: deg(41.8) },
  board: [laser([140, 135], 180, RED_LIGHT), hood([47, 35], 90, { widthMm: 18, depthMm: 45 })],
  targets: [target([47, 35], 7)],
  toolkit: [tool(PRISM, 2)],
  solution: [at(PRISM, [60, 135], -135)],
});
