import { routePuzzle } from "../define.js";
import { at, beam, CYAN_LIGHT, darkGlass, hood, label, lens, target, tool } from "../parts.js";

const LENS = lens(60, 52);

export default routePuzzle({
  id: "burning-glass",
  title: "Burning glass",
  goal: "Gather light to beat the dark glass.",
  hints: [
    "The dark glass passes so little that the target needs most of the beam.",
    "A converging lens brings rays that are parallel to its principal axis together one focal length behind it.",
    "Centre the lens on the beam, square to it, about halfway to the target.",
  ],
  lesson:
    "A converging lens refracts each ray more the further it is from the centre. Rays parallel to its principal axis all meet at one point on that axis: the principal focus.",
  board: [beam([80, 165], -90, 44, CYAN_LIGHT), hood([80, 35], 90, { window: darkGlass(0.08) })],
  annotations: [label("Dark glass", [113, 45])],
  targets: [target([80, 35], 4)],
  toolkit: [tool(LENS, 2)],
  solution: [at(LENS, [80, 90], 90)],
});
