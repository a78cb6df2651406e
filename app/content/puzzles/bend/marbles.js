import { routePuzzle } from "../define.js";
import { at, laser, part, target, tool, wall } from "../parts.js";

const MARBLE = part("medium", "Marble", { shape: "disc", widthMm: 40 });

export default routePuzzle({
  id: "marbles",
  title: "Marbles",
  goal: "Steer down the chute with round glass.",
  hints: [
    "Turning a marble does nothing. What matters is where the beam strikes it.",
    "Through the centre a beam goes straight. Nearer the rim it bends more, toward the centre.",
    "Let the beam cross the top of one marble to enter the chute, and of another beyond it.",
  ],
  lesson:
    "A ball is a different prism for every ray: flat in the middle and ever steeper toward the rim. That is the idea behind a lens.",
  board: [
    laser([15, 145], 0),
    wall([74, 180], [74, 131.5], [94, 116]),
    wall([70, 0], [70, 125.5], [90, 110]),
  ],
  targets: [target([140, 22], 8)],
  toolkit: [tool(MARBLE, 3)],
  solution: [at(MARBLE, [45, 130]), at(MARBLE, [105, 85])],
});
