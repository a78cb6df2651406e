import { routePuzzle } from "../define.js";
import {
  AIR,
  at,
  between,
  BLUE_FILTER,
  body,
  label,
  laser,
  mirror,
  target,
  THREE_COLOURS,
  tool,
  wall,
} from "../parts.js";

const MIRROR = mirror();

// prettier-ignore
const CLOUD = [[105, 5], [120, 5], [120, 42], [158, 42], [158, 140], [55, 140], [55, 85], [105, 35]];

export default routePuzzle({
  id: "through-the-haze",
  board: [
    laser([12, 160], 0, THREE_COLOURS),
    body(CLOUD, { glass: AIR, scatterPerMm: 0.012 }),
    between(BLUE_FILTER, [124, 10], [124, 38]),
    between(BLUE_FILTER, [124, 38], [154, 38]),
    wall([124, 10], [154, 10], [154, 38]),
  ],
  annotations: [label("haze", [105, 105])],
  targets: [target([140, 25], 7)],
  toolkit: [tool(MIRROR, 3)],
  solution: [at(MIRROR, [35, 160], 45), at(MIRROR, [35, 25], 45)],
});
