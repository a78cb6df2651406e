import { routePuzzle } from "../define.js";
import {
  at,
  deg,
  label,
  laser,
  liquid,
  mirror,
  plain,
  slab,
  target,
  tool,
  wall,
  withIndex,
} from "../parts.js";

const MIRROR = mirror();
const GROUND_Y = 30;
const LAYER_MM = 7;

const layers = [1.1, 1.2, 1.3, 1.4, 1.5].map((index, i) =>
  slab([0, GROUND_Y + i * LAYER_MM], [160, GROUND_Y + (i + 1) * LAYER_MM], {
    glass: withIndex(index),
  }),
);

export default routePuzzle({
  id: "mirage",
  figures: { incidence: deg(45) },
  board: [
    laser([15, 155], -90),
    layers,
    liquid(slab([0, 65], [160, 180], { glass: withIndex(1.6) })),
    wall([0, 180], [0, GROUND_Y], [160, GROUND_Y], [160, 180], [0, 180]),
    wall([80, 180], [80, 43]),
  ],
  annotations: [
    label("index", [120, 150], { n: plain(1.6) }),
    label("indexAtGround", [80, 20], { n: plain(1.1) }),
  ],
  targets: [target([147, 82], 7)],
  toolkit: [tool(MIRROR, 2)],
  solution: [at(MIRROR, [15, 80], 22.5)],
});
