import { routePuzzle } from "../define.js";
import { along, at, grating, hood, laser, target, tool } from "../parts.js";

const FINE = grating(1000);

export default routePuzzle({
  id: "fine-lines",
  title: "Fine lines",
  goal: "Fan the beam out to all three targets.",
  hints: [
    "A grating lets some light straight through, and diffracts some to each side.",
    "The closer its lines, the larger the angle of diffraction.",
    "Follow the two slanted tubes back to where they meet the beam.",
  ],
  lesson:
    "A grating diffracts light to the angles θ where waves from all its lines are in phase: d sin θ = nλ, for a whole number n. Closer lines have a smaller spacing d, and give larger angles.",
  board: [
    laser([80, 20], 90),
    ...[58, 122].map((angleDeg) =>
      hood(along([80, 65], angleDeg, 100), angleDeg + 180, { depthMm: 45 }),
    ),
  ],
  targets: [58, 90, 122].map((angleDeg) => target(along([80, 65], angleDeg, 100), 5)),
  toolkit: [tool(grating(250)), tool(grating(500)), tool(FINE)],
  solution: [at(FINE, [80, 65], 90)],
});
