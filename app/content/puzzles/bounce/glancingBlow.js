import { predictPuzzle } from "../define.js";
import { at, deg, laser, mirror, RED_LIGHT } from "../parts.js";

export default predictPuzzle({
  id: "glancing-blow",
  figures: { incidence: deg(65), turn: deg(50) },
  board: [laser([20, 65], -10, RED_LIGHT), at(mirror(70), [75, 55], -75)],
  misconception: [[98, 180]],
});
