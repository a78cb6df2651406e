import { predictPuzzle } from "../define.js";
import { at, deg, flood, label, laser, prism, RED_LIGHT } from "../parts.js";

export default predictPuzzle({
  id: "drowned-prism",
  figures: { inWater: deg(62.7), inAir: deg(41.8), incidence: deg(45), turn: deg(7.7) },
  board: [
    laser([75, 165], -90, RED_LIGHT),
    flood(),
    at(prism("prism", 90, 60, { coated: false }), [85, 125], -45),
  ],
  annotations: [label("water", [130, 20]), label("glass", [91, 134])],
  follow: { shownLegs: 2 },
  predictTolerance: 6,
  misconception: [[160, 115]],
});
