import { routePuzzle } from "../define.js";
import {
  AIR,
  at,
  block,
  deg,
  flood,
  label,
  laser,
  RED_LIGHT,
  target,
  tool,
  wall,
} from "../parts.js";

const POCKET = block("airLayer", 4, 40, { glass: AIR });

export default routePuzzle({
  id: "mirrors-of-air",
  figures: { turn: deg(75), critical: deg(48.6), most: deg(82.8) },
  board: [
    laser([25, 35], 0, RED_LIGHT),
    flood(),
    wall([110, 80], [0, 80], [0, 180], [160, 180], [160, 0], [0, 0], [0, 80]),
  ],
  annotations: [label("water", [25, 100])],
  targets: [target([48, 158], 8)],
  toolkit: [tool(POCKET, 4)],
  solution: [at(POCKET, [120, 35], -52.5), at(POCKET, [140, 110], 22.5)],
});
