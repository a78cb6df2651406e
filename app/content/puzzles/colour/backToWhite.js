import { routePuzzle } from "../define.js";
import {
  at,
  darkGlass,
  glass,
  hood,
  label,
  laser,
  mirror,
  prism,
  target,
  tool,
  WHITE_LIGHT,
} from "../parts.js";

const FLINT = prism("flintPrism", 60, 40, { glass: glass("sf11") });

export default routePuzzle({
  id: "back-to-white",
  board: [
    laser([125, 168], -90, WHITE_LIGHT),
    at(FLINT, [115, 140], -127.5),
    hood([83.5, 20], 90, { window: darkGlass(0.065) }),
  ],
  annotations: [label("darkGlass", [113, 30])],
  targets: [target([83.5, 20], 4)],
  toolkit: [tool(mirror(), 2), tool(FLINT)],
  solution: [at(FLINT, [90, 115], 52.5)],
});
