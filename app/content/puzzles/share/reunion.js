import { routePuzzle } from "../define.js";
import {
  area,
  at,
  darkGlass,
  hood,
  label,
  laser,
  mirror,
  percent,
  RED_LIGHT,
  splitter,
  target,
  tool,
} from "../parts.js";

const MIRROR = mirror();

export default routePuzzle({
  id: "reunion",
  board: [
    laser([20, 30], 0, RED_LIGHT),
    at(splitter(0.5, 16), [30, 30], -45),
    hood([118, 122], -135, { widthMm: 26, depthMm: 9, window: darkGlass(0.06) }),
  ],
  closed: [area([0, 15], [40, 45])],
  annotations: [
    label("splitter", [26, 8], { reflectance: percent(50) }),
    label("darkGlass", [86, 134]),
  ],
  targets: [target([118, 122], 7)],
  toolkit: [tool(splitter(0.5)), tool(MIRROR, 3)],
  solution: [at(MIRROR, [95, 30], -52.5), at(MIRROR, [30, 100], -37.5)],
});
