import { routePuzzle } from "../define.js";
import {
  along,
  at,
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
  title: "No glare",
  goal: "Make the water reflect the beam.",
  hints: [
    "The beam meets the water at Brewster’s angle, polarized so that none of it reflects.",
    "Light polarized at 90° would reflect, but polarizers lose too much in getting there.",
    "This half-wave plate has its axis at 45° to the polarization, so it turns the polarization by 90° and loses nothing.",
  ],
  lesson:
    "Water reflects mostly the light that vibrates parallel to its surface. That is why polarized sunglasses can remove glare, and why a half-wave plate switches this reflection on.",
  board: [
    laser(along(SPLASH, 90 + BREWSTER_DEG, 48), BREWSTER_DEG - 90, polarizedAt(0)),
    slab([0, 0], [160, 70], { glass: WATER }),
    wall([0, 70], [0, 0], [160, 0], [160, 70]),
  ],
  annotations: [label("Polarized at 0°", [32, 120]), label("Water", [25, 20])],
  targets: [target(along(SPLASH, 90 - BREWSTER_DEG, 95), 7)],
  toolkit: [tool(polarizer(45)), tool(QUARTER_WAVE, 2), tool(HALF_WAVE)],
  solution: [at(HALF_WAVE, [40, 85], -37.5)],
});
