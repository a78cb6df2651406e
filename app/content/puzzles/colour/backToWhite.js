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

const FLINT = prism("Flint prism", 60, 40, { glass: glass("sf11") });

export default routePuzzle({
  id: "back-to-white",
  title: "Back to white",
  goal: "Get all the colours onto one small target.",
  hints: [
    "The dark glass needs nearly every colour, and a mirror cannot stop them spreading.",
    "A second prism, the other way up, bends each colour back by just as much.",
    "It only stops the fan from growing, so put it close to the first.",
  ],
  lesson:
    "A reversed twin undoes a prism’s bend for every colour at once, and they leave parallel. Together the two are just a slab with a gap in it.",
  board: [
    laser([125, 168], -90, WHITE_LIGHT),
    at(FLINT, [115, 140], -127.5),
    hood([83.5, 20], 90, { window: darkGlass(0.065) }),
  ],
  annotations: [label("Dark glass", [113, 30])],
  targets: [target([83.5, 20], 4)],
  toolkit: [tool(mirror(), 2), tool(FLINT)],
  solution: [at(FLINT, [90, 115], 52.5)],
});
