import { routePuzzle } from "../define.js";
import { at, laser, mirror, RED_LIGHT, target, tool } from "../parts.js";

const MIRROR = mirror(30);

export default routePuzzle({
  id: "first-light",
  title: "First light",
  goal: "Bounce the beam up to the target.",
  hints: [
    "Take the mirror from the toolkit and drag it in front of the laser.",
    "Turn it by its round handle. The arrow shows where the beam will go.",
    "Put it on the beam, straight below the target, and turn it to −45° on the ruler.",
  ],
  lesson:
    "The angle of reflection equals the angle of incidence. Both are measured from the normal, the line perpendicular to the mirror. Here each is 45°, so the beam turns by 90°.",
  board: [laser([25, 50], 0, RED_LIGHT)],
  targets: [target([105, 130], 12)],
  toolkit: [tool(MIRROR)],
  solution: [at(MIRROR, [105, 50], -45)],
});
