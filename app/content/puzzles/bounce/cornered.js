import { predictPuzzle } from "../define.js";
import { between, laser, mirror, RED_LIGHT } from "../parts.js";

export default predictPuzzle({
  id: "cornered",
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
