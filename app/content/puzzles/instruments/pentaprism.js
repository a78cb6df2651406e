import { predictPuzzle } from "../define.js";
import { between, body, deg, laser, mirror, RED_LIGHT } from "../parts.js";

// prettier-ignore
const CORNERS = [[60, 90], [60, 145], [115, 167.782], [137.782, 145], [115, 90]];

export default predictPuzzle({
  id: "pentaprism",
  figures: { between: deg(45), turn: deg(90) },
  board: [
    laser([20, 117], 0, RED_LIGHT),
    body(CORNERS),
    between(mirror(), CORNERS[1], CORNERS[2]),
    between(mirror(), CORNERS[3], CORNERS[4]),
  ],
  predictTolerance: 8,
  // One turn in the middle, as in a right-angled prism.
  misconception: [
    [87, 117],
    [87, 0],
  ],
});
