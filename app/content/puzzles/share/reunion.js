import { routePuzzle } from "../define.js";
import {
  area,
  at,
  darkGlass,
  hood,
  label,
  laser,
  mirror,
  RED_LIGHT,
  splitter,
  target,
  tool,
} from "../parts.js";

const MIRROR = mirror();

export default routePuzzle({
  id: "reunion",
  title: "Reunion",
  goal: "Bring both halves to the one target.",
  hints: [
    "The dark glass needs more than either half can give.",
    "A second splitter has two ways out, and on average half of the light takes the wrong one.",
    "The beams need not be joined. They only have to cross on the target.",
  ],
  lesson:
    "Beams pass through each other unchanged. These two are coherent, so where they cross they interfere, in fringes too fine to see. The target covers many bright and dark fringes, and gets the sum of both powers.",
  board: [
    laser([20, 30], 0, RED_LIGHT),
    at(splitter(0.5, 16), [30, 30], -45),
    hood([118, 122], -135, { widthMm: 26, depthMm: 9, window: darkGlass(0.06) }),
  ],
  closed: [area([0, 15], [40, 45])],
  annotations: [label("50% mirror", [26, 8]), label("Dark glass", [86, 134])],
  targets: [target([118, 122], 7)],
  toolkit: [tool(splitter(0.5)), tool(MIRROR, 3)],
  solution: [at(MIRROR, [95, 30], -52.5), at(MIRROR, [30, 100], -37.5)],
});
