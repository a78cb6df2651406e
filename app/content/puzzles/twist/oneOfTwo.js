import { predictPuzzle } from "../define.js";
import { at, between, CALCITE, deg, label, laser, mirror, mm, polarizer } from "../parts.js";

export default predictPuzzle({
  id: "one-of-two",
  figures: { shift: mm(9), across: deg(90), inPlane: deg(0) },
  board: [
    laser([76, 16], 90),
    at(CALCITE, [80, 70], 90),
    at(polarizer(0, { lengthMm: 36 }), [80, 124], 90),
    between(mirror(), [80.4, 142], [64.4, 158]),
    between(mirror(), [80.4, 142], [96.4, 158]),
  ],
  annotations: [label("calcite", [115, 70]), label(deg(0), [108, 124])],
  predictTolerance: 6,
  // The ray that obeys Snell's law is taken for the real one.
  misconception: [
    [76, 146],
    [0, 146],
  ],
});
