import { routePuzzle } from "../define.js";
import { AIR, at, block, flood, label, laser, RED_LIGHT, target, tool, wall } from "../parts.js";

const POCKET = block("Air pocket", 4, 40, { glass: AIR });

export default routePuzzle({
  id: "mirrors-of-air",
  title: "Mirrors of air",
  goal: "Steer under water with pockets of air.",
  hints: [
    "Struck squarely, a pocket of air lets nearly all the light through.",
    "It is a perfect mirror only at a glancing angle, so it cannot make a sharp turn.",
    "Share the turn between two pockets, about 75° each.",
  ],
  lesson:
    "From water to air the critical angle is 48.6°, so one total internal reflection can turn a beam by 83° at most. It is why bubbles look silver only round their edges.",
  board: [
    laser([25, 35], 0, RED_LIGHT),
    flood(),
    wall([110, 80], [0, 80], [0, 180], [160, 180], [160, 0], [0, 0], [0, 80]),
  ],
  annotations: [label("Water", [25, 100])],
  targets: [target([48, 158], 8)],
  toolkit: [tool(POCKET, 4)],
  solution: [at(POCKET, [120, 35], -52.5), at(POCKET, [140, 110], 22.5)],
});
