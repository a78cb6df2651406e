import { routePuzzle } from "../define.js";
import { at, hood, laser, mirror, RED_LIGHT, target, tool, wall } from "../parts.js";

const MIRROR = mirror();

export default routePuzzle({
  id: "periscope",
  title: "Periscope",
  goal: "Get over the wall and down the tube.",
  hints: [
    "Only a level beam can reach the end of the tube.",
    "One mirror can change the beam’s height or keep it level, but not both.",
    "Send the beam straight up, then level it with a second mirror parallel to the first.",
  ],
  lesson:
    "The second of two parallel mirrors undoes the turn of the first, so the beam moves sideways and keeps its direction.",
  board: [
    laser([20, 35], 0, RED_LIGHT),
    wall([90, 0], [90, 132]),
    hood([140, 140], 180, { depthMm: 50 }),
  ],
  targets: [target([140, 140])],
  toolkit: [tool(MIRROR, 3)],
  solution: [at(MIRROR, [60, 35], -45), at(MIRROR, [60, 140], -45)],
});
