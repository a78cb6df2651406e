import { routePuzzle } from "../define.js";
import { at, between, hood, laser, mirror, RED_LIGHT, target, tool } from "../parts.js";

const MIRROR = mirror(50);

export default routePuzzle({
  id: "there-and-back",
  title: "There and back",
  goal: "One mirror has to do the work of two.",
  hints: [
    "The light must come back level, a little above the way it went out.",
    "The corner returns a beam parallel to itself, and shifted. It can land on your mirror again.",
    "Send the beam straight up, 10 mm to the left of the corner, from the lower half of your mirror.",
  ],
  lesson:
    "A corner returns the beam parallel to itself, so a second bounce off the same mirror undoes the first turn and sends the light home.",
  board: [
    laser([20, 45], 0, RED_LIGHT),
    hood([20, 65], 0, { widthMm: 12, depthMm: 60 }),
    between(mirror(), [90, 130], [120, 160]),
    between(mirror(), [120, 160], [150, 130]),
  ],
  targets: [target([20, 65], 4)],
  toolkit: [tool(MIRROR)],
  solution: [at(MIRROR, [120, 55], -45)],
});
