import { predictPuzzle } from "../define.js";
import { at, flood, label, laser, prism, RED_LIGHT } from "../parts.js";

export default predictPuzzle({
  id: "drowned-prism",
  title: "The drowned prism",
  goal: "Draw where most of the light goes now.",
  hints: [
    "In air this prism would turn the beam through a right angle. What has changed?",
    "The critical angle depends on both materials. From glass to water it is 63°.",
  ],
  lesson:
    "Water raises the critical angle of glass from 42° to 63°. At 45° the long face is no longer a mirror, and the beam passes through it, bent by only 8°.",
  board: [
    laser([75, 165], -90, RED_LIGHT),
    flood(),
    at(prism("Prism", 90, 60, { coated: false }), [85, 125], -45),
  ],
  annotations: [label("Water", [130, 20]), label("Glass", [91, 134])],
  follow: { shownLegs: 2 },
  predictTolerance: 6,
  misconception: [[160, 115]],
});
