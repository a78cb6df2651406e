import { predictPuzzle } from "../define.js";
import { at, between, CALCITE, label, laser, mirror, polarizer } from "../parts.js";

export default predictPuzzle({
  id: "one-of-two",
  title: "One of two",
  goal: "Draw the ray that passes the polarizer.",
  hints: [
    "Calcite splits the beam. One ray goes straight, and one slides about 9 mm sideways, away from the optic axis.",
    "The straight ray vibrates across the optic axis, out of the board: at 90°.",
  ],
  lesson:
    "Calcite’s two rays are polarized at right angles. The one that slides sideways vibrates in the plane of the optic axis, so it alone passes a polarizer at 0°.",
  board: [
    laser([76, 16], 90),
    at(CALCITE, [80, 70], 90),
    at(polarizer(0, { lengthMm: 36 }), [80, 124], 90),
    between(mirror(), [80.4, 142], [64.4, 158]),
    between(mirror(), [80.4, 142], [96.4, 158]),
  ],
  annotations: [label("Calcite", [115, 70]), label("0°", [108, 124])],
  predictTolerance: 6,
  // The ray that obeys Snell's law is taken for the real one.
  misconception: [
    [76, 146],
    [0, 146],
  ],
});
