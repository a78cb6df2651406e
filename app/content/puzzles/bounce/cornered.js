import { predictPuzzle } from "../define.js";
import { between, laser, mirror, RED_LIGHT } from "../parts.js";

export default predictPuzzle({
  id: "cornered",
  title: "Cornered",
  goal: "Draw the beam’s way out of the corner.",
  hints: [
    "Take one mirror at a time, with equal angles at each.",
    "The mirrors meet at a right angle, so the two turns add up to a half turn.",
  ],
  lesson:
    "Two mirrors at a right angle send any beam in this plane back parallel to itself. Bicycle reflectors, and those on the Moon, have three such faces, so that it works in three dimensions.",
  board: [
    laser([20, 75], -32, RED_LIGHT),
    between(mirror(), [40, 25], [145, 25]),
    between(mirror(), [145, 25], [145, 130]),
  ],
  // Out along the corner's line of symmetry, as if the corner were one mirror.
  misconception: [
    [145, 53],
    [70, 180],
  ],
});
