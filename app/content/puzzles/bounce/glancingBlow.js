import { predictPuzzle } from "../define.js";
import { at, laser, mirror, RED_LIGHT } from "../parts.js";

export default predictPuzzle({
  id: "glancing-blow",
  title: "A glancing blow",
  goal: "Draw the beam’s path after the mirror.",
  hints: [
    "A mirror does not always turn light through a right angle.",
    "Look at the angle between the beam and the mirror, and copy it on the far side.",
  ],
  lesson:
    "The angles are measured from the mirror, however it is tilted. This beam arrives 25° from its surface and leaves 25° from it, so it turns by only 50°.",
  board: [laser([20, 65], -10, RED_LIGHT), at(mirror(70), [75, 55], -75)],
  misconception: [[98, 180]],
});
