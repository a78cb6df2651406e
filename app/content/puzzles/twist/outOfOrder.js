import { predictPuzzle } from "../define.js";
import { along, at, deg, label, laser, percent, polarizer, splitter } from "../parts.js";

const ACROSS = [0, 60, 30, 90].map((axisDeg, i) => ({ axisDeg, point: [75 + 22 * i, 45] }));
const UPWARD = [0, 45, 90].map((axisDeg, i) => ({ axisDeg, point: [45, 85 + 30 * i] }));

export default predictPuzzle({
  id: "out-of-order",
  figures: {
    large: deg(60),
    small: deg(30),
    across: percent(4.7),
    even: deg(45),
    upward: percent(25),
  },
  board: [
    laser([18, 45], 0),
    at(splitter(0.5), [45, 45], -45),
    ACROSS.map(({ axisDeg, point }) => at(polarizer(axisDeg), point)),
    UPWARD.map(({ axisDeg, point }) => at(polarizer(axisDeg), point, 90)),
  ],
  annotations: [
    // In two rows, since radians take more room than degrees.
    ACROSS.map(({ axisDeg, point }, i) => label(deg(axisDeg), along(point, -90, i % 2 ? 29 : 20))),
    UPWARD.map(({ axisDeg, point }) => label(deg(axisDeg), along(point, 0, 30))),
  ],
  // Four close angles are thought to make small steps, in whatever order they stand.
  misconception: [[160, 45]],
});
