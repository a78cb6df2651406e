import { predictPuzzle } from "../define.js";
import { at, between, CYAN_LIGHT, laser, part, SCREEN } from "../parts.js";

const PRIMARY = part("mirror", "Primary", {
  lengthMm: 130,
  curvatureMm: -220,
  conic: -1,
  holeMm: 20,
  opaqueBack: true,
});
const SECONDARY = part("mirror", "Secondary", {
  lengthMm: 38,
  curvatureMm: 84,
  conic: -3.24,
  opaqueBack: true,
});

export default predictPuzzle({
  id: "cassegrain",
  title: "Folded telescope",
  goal: "Follow this ray of starlight to its end.",
  hints: [
    "The big mirror aims the ray at a point some way behind the small one.",
    "A convex mirror makes converging light meet further away. It need not make it diverge.",
  ],
  lesson:
    "The convex mirror makes the rays converge at a smaller angle, and sends them back through the hole. This Cassegrain telescope fits a focal length of 385 mm into a tube of about 100 mm.",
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
