import { routePuzzle } from "../define.js";
import {
  along,
  at,
  body,
  deg,
  hood,
  label,
  laser,
  liquid,
  mirror,
  named,
  prism,
  RED_LIGHT,
  target,
  tool,
  wall,
} from "../parts.js";

const PRISM = prism(named("prism", { apex: deg(60) }), 60, 30);
const MIRROR = mirror();
const BEND = [95, 90];

const halfCircle = (radiusMm) =>
  Array.from({ length: 25 }, (_, i) => along(BEND, 7.5 * i - 90, radiusMm));

// prettier-ignore
const GUIDE = [[15, 30], ...halfCircle(60), [55, 150], [55, 137.5], ...halfCircle(47.5).reverse(), [15, 42.5]];

export default routePuzzle({
  id: "stowaway",
  board: [
    laser([105, 70], 180, RED_LIGHT),
    liquid(body(GUIDE, { absorptionPerMm: 0.004 })),
    wall([15, 27], [15, 45.5]),
    hood([50, 143.75], 0, { widthMm: 19, depthMm: 40 }),
  ],
  annotations: [label("gel", [60, 20])],
  targets: [target([50, 143.75], 8)],
  toolkit: [tool(MIRROR), tool(PRISM)],
  solution: [at(MIRROR, [20, 70], -15), at(PRISM, [70, 50])],
});
