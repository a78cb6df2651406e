import { routePuzzle } from "../define.js";
import {
  along,
  at,
  body,
  hood,
  label,
  laser,
  liquid,
  mirror,
  prism,
  RED_LIGHT,
  target,
  tool,
  wall,
} from "../parts.js";

const PRISM = prism("60° prism", 60, 30);
const MIRROR = mirror();
const BEND = [95, 90];

const halfCircle = (radiusMm) =>
  Array.from({ length: 25 }, (_, i) => along(BEND, 7.5 * i - 90, radiusMm));

// prettier-ignore
const GUIDE = [[15, 30], ...halfCircle(60), [55, 150], [55, 137.5], ...halfCircle(47.5).reverse(), [15, 42.5]];

export default routePuzzle({
  id: "stowaway",
  title: "Stowaway",
  goal: "Smuggle the beam into the gel guide.",
  hints: [
    "Light that gets in through the side of a guide always gets out through the other side.",
    "A prism let trapped light out. Any path that light can take, it can take backwards.",
    "Aim the beam low along the straight part, and press the prism in where it lands.",
  ],
  lesson:
    "No ray from the air can enter a guide’s side at an angle that would trap it. A prism offers a tilted face to enter by, which is how light is fed into optical chips.",
  board: [
    laser([105, 70], 180, RED_LIGHT),
    liquid(body(GUIDE, { absorptionPerMm: 0.004 })),
    wall([15, 27], [15, 45.5]),
    hood([50, 143.75], 0, { widthMm: 19, depthMm: 40 }),
  ],
  annotations: [label("Gel", [60, 20])],
  targets: [target([50, 143.75], 8)],
  toolkit: [tool(MIRROR), tool(PRISM)],
  solution: [at(MIRROR, [20, 70], -15), at(PRISM, [70, 50])],
});
