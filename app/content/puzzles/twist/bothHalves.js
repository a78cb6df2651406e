import { routePuzzle } from "../define.js";
import {
  at,
  CALCITE,
  deg,
  HALF_WAVE,
  hood,
  label,
  laser,
  polarizer,
  QUARTER_WAVE,
  target,
  tool,
} from "../parts.js";

export default routePuzzle({
  id: "both-halves",
  board: [
    laser([12, 100], 0),
    hood([146, 96], 180, { widthMm: 22, window: polarizer(90, { transmittance: 0.07 }) }),
  ],
  annotations: [label("darkPolarizer", [140, 124], { axis: deg(90) })],
  targets: [target([146, 96], 8)],
  toolkit: [tool(CALCITE), tool(HALF_WAVE), tool(QUARTER_WAVE, 2)],
  solution: [at(CALCITE, [65, 95]), at(HALF_WAVE, [120, 85])],
});
