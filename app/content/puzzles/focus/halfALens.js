import { predictPuzzle } from "../define.js";
import { at, between, CYAN_LIGHT, idealLens, label, laser, SCREEN, wall } from "../parts.js";

export default predictPuzzle({
  id: "half-a-lens",
  board: [
    laser([108, 165], -82, CYAN_LIGHT),
    at(idealLens(37.5, 100), [80, 105], 90),
    wall([22, 111], [80, 111]),
    between(SCREEN, [8, 5], [152, 5]),
  ],
  annotations: [label("card", [45, 120])],
  // The open half of the lens is thought to make only its own half of the picture.
  misconception: [[100, 5]],
});
