import { routePuzzle } from "../define.js";
import {
  at,
  beam,
  CYAN_LIGHT,
  darkGlass,
  hood,
  label,
  lens,
  mirror,
  target,
  tool,
} from "../parts.js";

const LENS = lens(90, 90);

export default routePuzzle({
  id: "off-centre",
  title: "Off centre",
  goal: "Focus on a target beside the beam.",
  hints: [
    "The beam does not have to go through the middle of the lens.",
    "Rays parallel to the lens’s principal axis meet on that axis, wherever they enter.",
    "Keep the lens upright, level with the target, and catch the beam with its lower part.",
  ],
  lesson:
    "Rays parallel to the principal axis meet at the principal focus. Move the lens sideways, and its axis and focus move with it. Cameras steady their pictures by shifting a lens.",
  board: [beam([12, 75], 0, 28, CYAN_LIGHT), hood([135, 100], 180, { window: darkGlass(0.07) })],
  annotations: [label("Dark glass", [122, 117])],
  targets: [target([135, 100], 4)],
  toolkit: [tool(LENS), tool(mirror(44), 2)],
  solution: [at(LENS, [55, 100])],
});
