import { routePuzzle } from "../define.js";
import { at, laser, mirror, RED_LIGHT, target, tool } from "../parts.js";

const MIRROR = mirror();

export default routePuzzle({
  id: "join-the-dots",
  board: [laser([20, 25], 0, RED_LIGHT)],
  targets: [target([113, 63]), target([88, 106]), target([50, 121]), target([35, 65])],
  toolkit: [tool(MIRROR, 5)],
  solution: [at(MIRROR, [135, 25], -30), at(MIRROR, [60, 155], 97.5)],
});
