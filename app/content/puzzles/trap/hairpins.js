import { routePuzzle } from "../define.js";
import { at, laser, prism, RED_LIGHT, target, tool, wall } from "../parts.js";

const PRISM = prism("90° prism", 90, 36);

export default routePuzzle({
  id: "hairpins",
  title: "Hairpins",
  goal: "Take both bends, using few prisms.",
  hints: [
    "Two prisms make a U-turn. So can one.",
    "Go in square to the long face, to one side of its middle.",
    "The beam reflects off both short faces and comes back. Cap each wall with a prism.",
  ],
  lesson:
    "Entered by its long face, a right-angled prism reflects light twice and sends it back. Binoculars fold their long light path with two of these.",
  board: [
    laser([50, 20], 90, RED_LIGHT),
    wall([65, 0], [65, 128]),
    wall([95, 180], [95, 52]),
    wall([125, 180], [125, 90]),
  ],
  targets: [target([110, 160])],
  toolkit: [tool(PRISM, 4)],
  solution: [at(PRISM, [65, 145]), at(PRISM, [95, 35], 180)],
});
