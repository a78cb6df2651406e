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
  wall,
} from "../parts.js";

const MIRROR = mirror(32);
const EYEPIECE = lens(25, 24);

export default routePuzzle({
  id: "telescope-repair",
  title: "Telescope repair",
  goal: "Send all the starlight up the thin tube.",
  hints: [
    "The light has to turn the corner, and leave as a narrow, parallel beam.",
    "A mirror moves the focus without changing it. Find where it ends up.",
    "Put the short lens one focal length past that focus.",
  ],
  lesson:
    "A telescope’s two lenses share a focal point, so parallel light leaves parallel again. The beam narrows by the ratio of their focal lengths, which is also the magnification.",
  board: [
    beam([10, 45], 0, 44, CYAN_LIGHT),
    at(lens(115, 54), [30, 45]),
    wall([30, 72], [85, 72], [85, 124]),
    wall([30, 18], [135, 18], [135, 124]),
    hood([110, 168], -90, { widthMm: 15, depthMm: 34, window: darkGlass(0.07) }),
  ],
  annotations: [label("Dark glass", [79, 136])],
  targets: [target([110, 168])],
  toolkit: [tool(MIRROR), tool(lens(115, 32)), tool(EYEPIECE)],
  solution: [at(MIRROR, [110, 45], -45), at(EYEPIECE, [110, 105], 90)],
});
