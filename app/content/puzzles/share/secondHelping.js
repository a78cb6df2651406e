import { routePuzzle } from "../define.js";
import { at, laser, mirror, RED_LIGHT, splitter, target, tool } from "../parts.js";

const HALF = splitter(0.5);

export default routePuzzle({
  id: "second-helping",
  title: "Second helping",
  goal: "Light both targets, using few mirrors.",
  hints: [
    "What passes through your mirror is not lost. The far mirror sends it back.",
    "Coming back, it reflects off the other face, in exactly the opposite direction.",
    "Stand where the line between the targets crosses the beam.",
  ],
  lesson:
    "A beam splitter has two ways in and two ways out. Returning light is split again, which is how an interferometer gets its light to the detector.",
  board: [laser([18, 85], 0, RED_LIGHT), at(mirror(40), [148, 85])],
  targets: [target([45, 154], 7), target([117, 30], 7)],
  toolkit: [tool(HALF, 2), tool(mirror())],
  solution: [at(HALF, [85, 85], -30)],
});
