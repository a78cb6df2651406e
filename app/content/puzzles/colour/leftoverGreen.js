import { routePuzzle } from "../define.js";
import {
  at,
  BLUE_FILTER,
  dichroic,
  GREEN_FILTER,
  hood,
  laser,
  mirror,
  RED_FILTER,
  target,
  THREE_COLOURS,
  tool,
} from "../parts.js";

const BLUE_MIRROR = dichroic("reflectsBlue", [500, 720]);
const CYAN_MIRROR = dichroic("transmitsRed", [590, 720]);

export default routePuzzle({
  id: "leftover-green",
  board: [
    laser([16, 45], 0, THREE_COLOURS),
    hood([55, 132], -60, { widthMm: 20, window: GREEN_FILTER }),
    hood([100, 132], -120, { widthMm: 20, window: BLUE_FILTER }),
    hood([145, 45], 180, { widthMm: 20, window: RED_FILTER }),
  ],
  targets: [target([55, 132], 7), target([100, 132], 7), target([145, 45], 7)],
  toolkit: [tool(CYAN_MIRROR), tool(BLUE_MIRROR), tool(mirror(), 2)],
  solution: [at(BLUE_MIRROR, [50, 45], -60), at(CYAN_MIRROR, [105, 45], -30)],
});
