import { predictPuzzle } from "../define.js";
import { along, at, label, laser, polarizer, splitter } from "../parts.js";

const ACROSS = [0, 60, 30, 90].map((axisDeg, i) => ({ axisDeg, point: [75 + 22 * i, 45] }));
const UPWARD = [0, 45, 90].map((axisDeg, i) => ({ axisDeg, point: [45, 85 + 30 * i] }));

export default predictPuzzle({
  id: "out-of-order",
  title: "Out of order",
  goal: "Draw the arm that comes out brighter.",
  hints: [
    "The half-silvered mirror sends the same amount each way.",
    "What counts is not how many polarizers there are, but the step from each to the next.",
  ],
  lesson:
    "Each polarizer sees only the one before it. Steps of 60°, 30° and 60° pass under 5% in all, while two steps of 45° pass 25%.",
  board: [
    laser([18, 45], 0),
    at(splitter(0.5), [45, 45], -45),
    ACROSS.map(({ axisDeg, point }) => at(polarizer(axisDeg), point)),
    UPWARD.map(({ axisDeg, point }) => at(polarizer(axisDeg), point, 90)),
  ],
  annotations: [
    ACROSS.map(({ axisDeg, point }) => label(`${axisDeg}°`, along(point, -90, 20))),
    UPWARD.map(({ axisDeg, point }) => label(`${axisDeg}°`, along(point, 0, 22))),
  ],
  // Four close angles are thought to make small steps, in whatever order they stand.
  misconception: [[160, 45]],
});
