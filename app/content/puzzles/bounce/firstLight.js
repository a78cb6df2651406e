import { routePuzzle } from "../define.js";
import { at, laser, mirror, RED_LIGHT, target, tool } from "../parts.js";

const MIRROR = mirror(30);

export default routePuzzle({
  id: "first-light",
  title: "First light",
  goal: "Bounce the beam up to the target.",
  hints: [
    "Take the mirror from the toolkit and drag it in front of the laser.",
    "Turn it by its round handle. The dotted line shows where the beam will go.",
    "Put it on the beam, straight below the target, and tilt it by 45°.",
  ],
  lesson:
    "Light leaves a mirror at the same angle as it arrives, so a mirror at 45° turns a beam through a right angle.",
  board: [laser([25, 50], 0, RED_LIGHT)],
  targets: [target([105, 130], 12)],
  toolkit: [tool(MIRROR)],
  solution: [at(MIRROR, [105, 50], -45)],
});
