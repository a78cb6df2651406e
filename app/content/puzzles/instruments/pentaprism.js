import { predictPuzzle } from "../define.js";
import { between, body, laser, mirror, RED_LIGHT } from "../parts.js";

// prettier-ignore
const CORNERS = [[60, 90], [60, 145], [115, 167.782], [137.782, 145], [115, 90]];

export default predictPuzzle({
  id: "pentaprism",
  title: "Pentaprism",
  goal: "Draw the path through the prism and out.",
  hints: [
    "The beam enters square on, and goes straight to the silvered face opposite.",
    "It bounces off both silvered faces, and crosses its own path on the way out.",
  ],
  lesson:
    "Two mirrors at 45° to each other turn light by exactly 90°, however the pair is tilted. Surveyors use a pentaprism to lay out right angles.",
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
