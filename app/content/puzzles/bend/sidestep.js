import { routePuzzle } from "../define.js";
import { at, block, laser, target, tool, wall } from "../parts.js";

const BLOCK = block("Glass block", 40, 56);

export default routePuzzle({
  id: "sidestep",
  title: "Sidestep",
  goal: "Thread both slits with only a block.",
  hints: [
    "The beam already points the right way. It is only in the wrong place.",
    "A tilted block shifts a beam without turning it.",
    "The more you tilt it, the further the shift. Try 52.5° on the ruler.",
  ],
  lesson:
    "A block with parallel faces moves a beam sideways, by more the thicker it is and the more it is tilted, and leaves its direction alone.",
  board: [
    laser([16, 80], 0),
    wall([26, 0], [26, 78]),
    wall([26, 82], [26, 180]),
    wall([114, 0], [114, 94.5]),
    wall([114, 98.5], [114, 180]),
  ],
  targets: [target([150, 96.5], 4)],
  toolkit: [tool(BLOCK)],
  solution: [at(BLOCK, [70, 90], 52.5)],
});
