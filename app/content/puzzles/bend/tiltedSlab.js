import { predictPuzzle } from "../define.js";
import { at, block, laser } from "../parts.js";

export default predictPuzzle({
  id: "tilted-slab",
  title: "The tilted slab",
  goal: "Draw the beam’s path out of the glass.",
  hints: [
    "The beam bent on its way in. It bends again on its way out.",
    "The two faces are parallel, so the second bend is the first one in reverse.",
  ],
  lesson:
    "Parallel faces bend light by equal and opposite amounts. The beam leaves in its old direction, but it never returns to its old line.",
  board: [laser([70, 15], 90), at(block("Slab", 36, 96), [79, 62], 30)],
  follow: { shownLegs: 2 },
  predictTolerance: 6,
  // It keeps the direction that it had in the glass.
  misconception: [[133, 180]],
});
