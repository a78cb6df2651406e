import { routePuzzle } from "../define.js";
import { at, laser, prism, target, tool } from "../parts.js";

const THIN = prism("Thin prism", 24, 40);
const THICK = prism("Thick prism", 45, 40);

export default routePuzzle({
  id: "toward-the-base",
  title: "Toward the base",
  goal: "Bend the beam through both targets.",
  hints: [
    "Send the beam in through one sloping face of a prism and out through the other.",
    "It bends toward the thick end, and a wider tip bends it further.",
    "While the beam crosses it nearly parallel to the base, turning the prism hardly changes the bend. Slide it along the beam to aim.",
  ],
  lesson:
    "Light refracts toward the normal as it enters glass and away from it as it leaves. When it crosses a prism nearly parallel to the base, both turns are toward the base, and their sum is near its minimum.",
  board: [laser([55, 20], 90)],
  targets: [target([79, 110], 7), target([100, 155], 7)],
  toolkit: [tool(THIN, 2), tool(THICK)],
  solution: [at(THICK, [55, 60], 75)],
});
