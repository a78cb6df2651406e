import { predictPuzzle } from "../define.js";
import { at, label, laser, RED_LIGHT, splitter } from "../parts.js";

const SPLITTERS = [0.3, 0.5, 0.8].map((reflectance, i) => ({ reflectance, y: 50 + 45 * i }));

export default predictPuzzle({
  id: "brightest-exit",
  title: "Brightest exit",
  goal: "Draw the way that most of the light takes.",
  hints: [
    "Each mirror reflects its percentage of what reaches it, not of the whole beam.",
    "After the first mirror, 70% is left.",
  ],
  lesson:
    "Shares multiply along a path. The three mirrors send out 30%, then half of 70%, which is 35%, and then 80% of 35%, which is only 28%.",
  board: [
    laser([45, 18], 90, RED_LIGHT),
    SPLITTERS.map(({ reflectance, y }) => at(splitter(reflectance), [45, y], -45)),
  ],
  annotations: SPLITTERS.map(({ reflectance, y }) => label(`${100 * reflectance}%`, [24, y + 3])),
  // The best mirror is thought to give the brightest beam.
  misconception: [
    [45, 140],
    [160, 140],
  ],
});
