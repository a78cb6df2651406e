import { routePuzzle } from "../define.js";
import {
  at,
  beam,
  CYAN_LIGHT,
  darkGlass,
  hood,
  label,
  lens,
  mirror,
  target,
  tool,
} from "../parts.js";

const LENS = lens(90, 90);

export default routePuzzle({
  id: "off-centre",
  board: [beam([12, 75], 0, 28, CYAN_LIGHT), hood([135, 100], 180, { window: darkGlass(0.07) })],
  annotations: [label("darkGlass", [122, 117])],
  targets: [target([135, 100], 4)],
  toolkit: [tool(LENS), tool(mirror(44), 2)],
  solution: [at(LENS, [55, 100])],
});
