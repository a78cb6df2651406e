import { routePuzzle } from "../define.js";
import { along, at, between, laser, mirror, RED_LIGHT, splitter, target, tool } from "../parts.js";

const [THIN, GOOD, THICK] = [0.3, 0.8, 0.97].map((reflectance) => splitter(reflectance, 100));

export default routePuzzle({
  id: "echo-ladder",
  title: "Echo ladder",
  goal: "Make four beams with a single piece.",
  hints: [
    "Light that bounces between two mirrors meets each of them many times.",
    "Lay a leaky mirror above the long one, parallel to it. The gap sets the spacing of the beams.",
    "If it leaks too much, nothing is left for the last target. Too little, and none gets enough.",
  ],
  lesson:
    "Each bounce lets out the same fraction of what is left, so the beams fade step by step: 20%, 16%, 12.8%, 10.2%. A laser lets its light out through just such a mirror.",
  board: [laser([14, 73], -60, RED_LIGHT), between(mirror(), [15, 45], [150, 45])],
  targets: [125, 70, 110, 58].map((reach, rung) =>
    target(along([30 + 28.9 * rung, 45], 60, reach)),
  ),
  toolkit: [tool(THIN), tool(GOOD), tool(THICK)],
  solution: [at(GOOD, [90, 70], 90)],
});
