import { routePuzzle } from "../define.js";
import { at, label, laser, liquid, mirror, slab, target, tool, wall, withIndex } from "../parts.js";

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
  title: "Mirage",
  goal: "Curve the beam under the wall.",
  hints: [
    "Each layer has a lower index than the one above it.",
    "Every boundary bends the beam a little nearer to level, until it turns back up.",
    "Too steep hits the ground, and too shallow turns early. Go in at 45°, well to the left.",
  ],
  lesson:
    "Light curves toward the higher index. Hot, thin air over a road lifts skylight in this way, far more gently, and the road looks wet.",
  board: [
    laser([15, 155], -90),
    layers,
    liquid(slab([0, 65], [160, 180], { glass: withIndex(1.6) })),
    wall([0, 180], [0, GROUND_Y], [160, GROUND_Y], [160, 180], [0, 180]),
    wall([80, 180], [80, 43]),
  ],
  annotations: [label("n 1.6", [120, 150]), label("n falls to 1.1 at the ground", [80, 20])],
  targets: [target([147, 82], 7)],
  toolkit: [tool(MIRROR, 2)],
  solution: [at(MIRROR, [15, 80], 22.5)],
});
