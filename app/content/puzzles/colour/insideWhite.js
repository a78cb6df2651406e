import { routePuzzle } from "../define.js";
import { at, glass, laser, prism, target, tool, WHITE_LIGHT } from "../parts.js";

const CROWN = prism("crownPrism", 60, 36, { glass: glass("n-bk7") });
const FLINT = prism("flintPrism", 60, 36, { glass: glass("sf11") });

export default routePuzzle({
  id: "inside-white",
  board: [laser([12, 138], 30, WHITE_LIGHT)],
  targets: [target([150, 75]), target([139, 60])],
  toolkit: [tool(CROWN, 2), tool(FLINT)],
  solution: [at(FLINT, [40, 145])],
});
