import { routePuzzle } from "../define.js";
import { area, at, between, laser, mirror, RED_LIGHT, target, tool, wall } from "../parts.js";

const MIRROR = mirror();

export default routePuzzle({
  id: "looking-glass",
  title: "Looking glass",
  goal: "Reach the target behind the partition.",
  hints: [
    "No straight line reaches the target, but it can be seen in the long mirror.",
    "Its image lies as far behind that mirror as the target lies in front.",
    "Line up the image with the doorway, and put your mirror where that line meets the beam.",
  ],
  lesson:
    "A flat mirror makes an image as far behind it as the object is in front. Light aimed at the image lands on the object.",
  board: [
    laser([140, 20], 180, RED_LIGHT),
    wall([0, 55], [48, 55]),
    wall([62, 55], [160, 55]),
    wall([95, 55], [95, 105]),
    between(mirror(), [10, 125], [150, 125]),
  ],
  closed: [area([0, 55], [160, 125])],
  targets: [target([122, 80])],
  toolkit: [tool(MIRROR, 2)],
  solution: [at(MIRROR, [35, 20], 30)],
});
