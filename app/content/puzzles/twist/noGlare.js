import { routePuzzle } from "../define.js";
import {
  along,
  at,
  deg,
  HALF_WAVE,
  label,
  laser,
  polarizedAt,
  polarizer,
  QUARTER_WAVE,
  slab,
  target,
  tool,
  wall,
  WATER,
} from "../parts.js";

const BREWSTER_DEG = 53.1;
const SPLASH = [60, 70];

export default routePuzzle({
  id: "no-glare",
  figures: { across: deg(90), axis: deg(45) },
  board: [
    laser(along(SPLASH, 90 + BREWSTER_DEG, 48), BREWSTER_DEG - 90, polarizedAt(0)),
    slab([0, 0], [160, 70], { glass: WATER }),
    wall([0, 70], [0, 0], [160, 0], [160, 70]),
  ],
  annotations: [label("polarized", [32, 120], { angle: deg(0) }), label("water", [25, 20])],
  targets: [target(along(SPLASH, 90 - BREWSTER_DEG, 95), 7)],
  toolkit: [tool(polarizer(45)), tool(QUARTER_WAVE, 2), tool(HALF_WAVE)],
  solution: [at(HALF_WAVE, [40, 85], -37.5)],
});
