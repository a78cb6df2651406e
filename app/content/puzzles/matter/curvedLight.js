import { predictPuzzle } from "../define.js";
import { between, label, laser, plain, SCREEN, slab, withIndex } from "../parts.js";

export default predictPuzzle({
  id: "curved-light",
  board: [
    laser([12, 90], 0),
    slab([30, 40], [120, 140], { glass: withIndex(1.5), indexSlopePerMm: -0.006, coated: true }),
    between(SCREEN, [145, 20], [145, 160]),
  ],
  annotations: [
    label("index", [75, 148], { n: plain(1.2) }),
    label("index", [75, 32], { n: plain(1.8) }),
    [55, 90, 125].map((y) => label("unknown", [153, y])),
  ],
  // It enters along the normal, so it is thought to go straight.
  misconception: [[145, 90]],
});
