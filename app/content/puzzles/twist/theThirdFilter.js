import { routePuzzle } from "../define.js";
import { at, deg, label, laser, percent, polarizer, target, tool } from "../parts.js";

const DIAGONAL = polarizer(45);

export default routePuzzle({
  id: "the-third-filter",
  figures: { step: deg(45), share: percent(12.5) },
  board: [
    laser([25, 115], 0),
    at(polarizer(0, { lengthMm: 50 }), [68, 115]),
    at(polarizer(90, { lengthMm: 50 }), [92, 115]),
  ],
  annotations: [label(deg(0), [65, 82]), label(deg(90), [96, 82])],
  targets: [target([135, 115], 8)],
  toolkit: [tool(polarizer(0)), tool(DIAGONAL), tool(polarizer(90))],
  solution: [at(DIAGONAL, [80, 115])],
});
