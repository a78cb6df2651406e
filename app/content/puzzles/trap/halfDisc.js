import { predictPuzzle } from "../define.js";
import { along, at, deg, laser, part, protractor, RED_LIGHT } from "../parts.js";

const CENTRE = [80, 110];
const HALF_DISC = part("lens", "halfDisc", {
  widthMm: 100,
  thicknessMm: 50,
  r1Mm: 50,
  r2Mm: null,
});

export default predictPuzzle({
  id: "half-disc",
  figures: { critical: deg(41.8), incidence: deg(50) },
  board: [laser(along(CENTRE, 40, -78), 40, RED_LIGHT), at(HALF_DISC, [80, 85], 90)],
  annotations: [protractor(along(CENTRE, 40, -35), CENTRE, [80, 75])],
  follow: { shownLegs: 2 },
  // It gets out, bent away from the normal.
  misconception: [[160, 135]],
});
