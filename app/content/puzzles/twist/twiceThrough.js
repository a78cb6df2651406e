import { routePuzzle } from "../define.js";
import {
  along,
  at,
  deg,
  hood,
  label,
  laser,
  mirror,
  polarizedAt,
  polarizer,
  QUARTER_WAVE,
  target,
  tool,
} from "../parts.js";

export default routePuzzle({
  id: "twice-through",
  figures: { axis: deg(45), rotation: deg(90) },
  board: [
    laser(along([140, 90], 160, 125), -20, polarizedAt(0)),
    at(mirror(60), [140, 90]),
    hood(along([140, 90], 200, 120), 20, {
      widthMm: 20,
      window: polarizer(90, { transmittance: 0.08 }),
    }),
  ],
  annotations: [
    label("polarized", [34, 150], { angle: deg(0) }),
    label("darkPolarizer", [66, 40], { axis: deg(90) }),
  ],
  targets: [target(along([140, 90], 200, 120))],
  toolkit: [tool(QUARTER_WAVE, 2), tool(polarizer(45))],
  solution: [at(QUARTER_WAVE, [125, 90])],
});
