import { predictPuzzle } from "../define.js";
import { at, laser, mirror, RED_LIGHT } from "../parts.js";

export default predictPuzzle({
  id: "glancing-blow",
  title: "A glancing blow",
  goal: "Draw the beam’s path after the mirror.",
  hints: [
    "A mirror does not always turn light through a right angle.",
    "Imagine the normal, perpendicular to the mirror where the beam lands. The beam leaves at an equal angle on its other side.",
  ],
  lesson:
    "Angles are measured from the normal, the line perpendicular to the mirror. The angle of incidence equals the angle of reflection, i = r = 65°, so this beam turns by only 50°.",
  board: [laser([20, 65], -10, RED_LIGHT), at(mirror(70), [75, 55], -75)],
  misconception: [[98, 180]],
});
