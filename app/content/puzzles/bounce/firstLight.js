import { routePuzzle } from "../define.js";
import { at, deg, laser, mirror, RED_LIGHT, target, tool } from "../parts.js";

const MIRROR = mirror(30);

export default routePuzzle({
  id: "first-light",
  figures: { angle: deg(-45), incidence: deg(45), turn: deg(90) },
  board: [laser([25, 50], 0, RED_LIGHT)],
  targets: [target([105, 130], 12)],
  toolkit: [tool(MIRROR)],
  solution: [at(MIRROR, [105, 50], -45)],
});
