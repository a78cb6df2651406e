import { routePuzzle } from "../define.js";
import {
  at,
  CALCITE,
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
  title: "Both halves",
  goal: "Get more than half through a polarizer.",
  hints: [
    "However you twist unpolarized light, half of it is still the wrong way.",
    "Part the two polarizations first. Then you can treat them differently.",
    "After the calcite, let only the shifted ray cross the edge of the half-wave plate.",
  ],
  lesson:
    "A polarizer wastes half of unpolarized light, unless that half is first parted from the rest and twisted to match. Projectors do this to get a far brighter picture.",
  board: [
    laser([12, 100], 0),
    hood([146, 96], 180, { widthMm: 22, window: polarizer(90, { transmittance: 0.07 }) }),
  ],
  annotations: [label("90°, dark", [140, 124])],
  targets: [target([146, 96], 8)],
  toolkit: [tool(CALCITE), tool(HALF_WAVE), tool(QUARTER_WAVE, 2)],
  solution: [at(CALCITE, [65, 95]), at(HALF_WAVE, [120, 85])],
});
