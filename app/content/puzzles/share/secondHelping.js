import { routePuzzle } from "../define.js";
import { at, laser, mirror, RED_LIGHT, splitter, target, tool } from "../parts.js";

const HALF = splitter(0.5);

export default routePuzzle({
  id: "second-helping",
  board: [laser([18, 85], 0, RED_LIGHT), at(mirror(40), [148, 85])],
  targets: [target([45, 154], 7), target([117, 30], 7)],
  toolkit: [tool(HALF, 2), tool(mirror())],
  solution: [at(HALF, [85, 85], -30)],
});
