import { routePuzzle } from "../define.js";
import { at, beam, CYAN_LIGHT, darkGlass, hood, label, lens, target, tool } from "../parts.js";

const LENS = lens(60, 52);

export default routePuzzle({
  id: "burning-glass",
  board: [beam([80, 165], -90, 44, CYAN_LIGHT), hood([80, 35], 90, { window: darkGlass(0.08) })],
  annotations: [label("darkGlass", [113, 45])],
  targets: [target([80, 35], 4)],
  toolkit: [tool(LENS, 2)],
  solution: [at(LENS, [80, 90], 90)],
});
