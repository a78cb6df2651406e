import { predictPuzzle } from "../define.js";
import { at, CYAN_LIGHT, idealLens, laser } from "../parts.js";

export default predictPuzzle({
  id: "any-ray",
  board: [laser([15, 115], -47, CYAN_LIGHT), at(idealLens(30, 120), [75, 95])],
  showsFoci: true,
  // Through the focal point.
  misconception: [[160, 176]],
});
