import { routePuzzle } from "../define.js";
import { at, block, lamp, RED_LIGHT, target, tool, wall } from "../parts.js";

const ROD = block("Glass rod", 100, 14);

export default routePuzzle({
  id: "light-pipe",
  title: "Light pipe",
  goal: "Pipe the lamp’s light to both targets.",
  hints: [
    "Whatever enters the end of a rod cannot leave by its sides, however slanted it is.",
    "The rod does not have to point the way the lamp does.",
    "Lay it level through the gap, with its left end in the light.",
  ],
  lesson:
    "Every ray that enters the end of a glass rod meets its sides beyond the critical angle. It keeps its slant, and leaves upward or downward by the number of bounces.",
  board: [
    lamp([12, 83], -45, 22, { ...RED_LIGHT, rayCount: 7 }),
    wall([85, 0], [85, 60]),
    wall([85, 80], [85, 180]),
  ],
  targets: [target([146, 92], 8), target([146, 48], 8)],
  toolkit: [tool(ROD)],
  solution: [at(ROD, [75, 70])],
});
