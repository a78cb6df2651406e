import { predictPuzzle } from "../define.js";
import { along, at, laser, part, protractor, RED_LIGHT } from "../parts.js";

const CENTRE = [80, 110];
const HALF_DISC = part("lens", "Half-disc", {
  widthMm: 100,
  thicknessMm: 50,
  r1Mm: 50,
  r2Mm: null,
});

export default predictPuzzle({
  id: "half-disc",
  title: "Does it get out?",
  goal: "Draw the beam’s path from the flat face.",
  hints: [
    "The critical angle of this glass is 42°.",
    "A ray from the centre meets the curved face square on, and crosses it without bending.",
  ],
  lesson:
    "Past the critical angle there is no refracted ray at all, not even a faint one. The flat face reflects everything, and the beam leaves by the curve.",
  board: [laser(along(CENTRE, 40, -78), 40, RED_LIGHT), at(HALF_DISC, [80, 85], 90)],
  annotations: [protractor(along(CENTRE, 40, -35), CENTRE, [80, 75])],
  follow: { shownLegs: 2 },
  // It gets out, bent away from the normal.
  misconception: [[160, 135]],
});
