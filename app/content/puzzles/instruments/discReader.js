import { routePuzzle } from "../define.js";
import {
  at,
  CALCITE,
  darkGlass,
  deg,
  HALF_WAVE,
  hood,
  label,
  laser,
  lens,
  mirror,
  polarizedAt,
  QUARTER_WAVE,
  RED_LIGHT,
  target,
  tool,
  wall,
} from "../parts.js";

export default routePuzzle({
  id: "disc-reader",
  figures: { across: deg(90), inPlane: deg(0) },
  board: [
    laser([14, 50], 0, { ...RED_LIGHT, ...polarizedAt(90) }),
    wall([137, 25], [137, 48.5]),
    wall([137, 51.5], [137, 75]),
    at(lens(12, 12), [143, 50]),
    at(mirror(50), [156.5, 50]),
    at(mirror(9), [30, 58.7], 45),
    hood([30, 150], -90, { widthMm: 14, depthMm: 35, window: darkGlass(0.1) }),
  ],
  annotations: [
    label("polarized", [32, 28], { angle: deg(90) }),
    label("disc", [149, 83]),
    label("darkGlass", [60, 116]),
  ],
  targets: [target([30, 150], 4.5)],
  toolkit: [tool(CALCITE), tool(HALF_WAVE), tool(QUARTER_WAVE)],
  solution: [at(CALCITE, [80, 55]), at(QUARTER_WAVE, [130, 50])],
});
