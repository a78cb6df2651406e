import { routePuzzle } from "../define.js";
import {
  at,
  beam,
  CYAN_LIGHT,
  darkGlass,
  hood,
  label,
  lens,
  target,
  tool,
  wall,
} from "../parts.js";

const WEAK = lens(45, 40);
const STRONG = lens(22, 30);

export default routePuzzle({
  id: "eye-of-the-needle",
  board: [
    beam([80, 10], 90, 32, CYAN_LIGHT),
    wall([0, 68], [78, 68]),
    wall([82, 68], [160, 68]),
    hood([80, 162], -90, { window: darkGlass(0.09) }),
  ],
  annotations: [label("darkGlass", [113, 152])],
  targets: [target([80, 162], 4.5)],
  toolkit: [tool(WEAK, 3), tool(STRONG)],
  solution: [at(WEAK, [80, 25], 90), at(STRONG, [80, 95], 90)],
});
