import { routePuzzle } from "../define.js";
import {
  AIR,
  along,
  area,
  at,
  deg,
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
const PILLAR = part("medium", "pillar", {
  shape: "disc",
  widthMm: 70,
  glass: AIR,
  absorptionPerMm: 10,
});

export default routePuzzle({
  id: "whispering-gallery",
  figures: { tilt: deg(45) },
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
