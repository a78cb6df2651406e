import { predictPuzzle } from "../define.js";
import { at, block, laser } from "../parts.js";

export default predictPuzzle({
  id: "tilted-slab",
  board: [laser([70, 15], 90), at(block("slab", 36, 96), [79, 62], 30)],
  follow: { shownLegs: 2 },
  predictTolerance: 6,
  // It keeps the direction that it had in the glass.
  misconception: [[133, 180]],
});
