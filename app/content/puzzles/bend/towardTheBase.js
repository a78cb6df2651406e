import { routePuzzle } from "../define.js";
import { at, laser, prism, target, tool } from "../parts.js";

const THIN = prism("thinPrism", 24, 40);
const THICK = prism("thickPrism", 45, 40);

export default routePuzzle({
  id: "toward-the-base",
  board: [laser([55, 20], 90)],
  targets: [target([79, 110], 7), target([100, 155], 7)],
  toolkit: [tool(THIN, 2), tool(THICK)],
  solution: [at(THICK, [55, 60], 75)],
});
