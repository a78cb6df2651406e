import { predictPuzzle } from "../define.js";
import { at, between, CYAN_LIGHT, laser, mm, part, SCREEN } from "../parts.js";

const PRIMARY = part("mirror", "primary", {
  lengthMm: 130,
  curvatureMm: -220,
  conic: -1,
  holeMm: 20,
  opaqueBack: true,
});
const SECONDARY = part("mirror", "secondary", {
  lengthMm: 38,
  curvatureMm: 84,
  conic: -3.24,
  opaqueBack: true,
});

export default predictPuzzle({
  id: "cassegrain",
  figures: { focal: mm(385), length: mm(105) },
  board: [
    laser([25, 165], -90, CYAN_LIGHT),
    at(PRIMARY, [80, 35], -90),
    at(SECONDARY, [80, 115], 90),
    between(SCREEN, [20, 10], [140, 10]),
  ],
  follow: { shownLegs: 1.3 },
  predictTolerance: 7,
  // A convex mirror is thought always to throw light away from the axis.
  misconception: [
    [66, 116],
    [40, 38],
  ],
});
