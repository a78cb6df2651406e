import { routePuzzle } from "../define.js";
import {
  AIR,
  along,
  area,
  at,
  halfRing,
  laser,
  mirror,
  part,
  RED_LIGHT,
  target,
  tool,
} from "../parts.js";

const MIRROR = mirror();
const CENTRE = [80, 112];
const RADIUS = 60;
const PILLAR = part("medium", "Pillar", {
  shape: "disc",
  widthMm: 70,
  glass: AIR,
  absorptionPerMm: 10,
});

export default routePuzzle({
  id: "whispering-gallery",
  title: "Whispering gallery",
  goal: "Light the three targets around the pillar.",
  hints: [
    "In a circle, every bounce is a copy of the one before.",
    "Each stretch of the beam misses the centre by the same distance.",
    "Go through the door at 45°. If the beam misses the pillar once, it always will.",
  ],
  lesson:
    "Inside a circle a ray meets the wall at the same angle every time, so it never comes any nearer to the centre. Whispers run round a dome in the same way.",
  board: [
    laser([20, 20], 0, RED_LIGHT),
    halfRing(CENTRE, RADIUS, 90, { holeMm: 12 }),
    halfRing(CENTRE, RADIUS, -90),
    at(PILLAR, CENTRE),
  ],
  closed: [area([0, 50], [160, 180])],
  targets: [-30, 90, 210].map((angleDeg) => target(along(CENTRE, angleDeg, 47), 5)),
  toolkit: [tool(MIRROR, 2)],
  solution: [at(MIRROR, [115, 20], -22.5)],
});
