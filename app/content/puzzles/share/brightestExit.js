import { predictPuzzle } from "../define.js";
import { at, label, laser, percent, RED_LIGHT, splitter } from "../parts.js";

const SPLITTERS = [0.3, 0.5, 0.8].map((reflectance, i) => ({ reflectance, y: 50 + 45 * i }));

export default predictPuzzle({
  id: "brightest-exit",
  figures: {
    left: percent(70),
    first: percent(30),
    second: percent(35),
    reflectance: percent(80),
    third: percent(28),
  },
  board: [
    laser([45, 18], 90, RED_LIGHT),
    SPLITTERS.map(({ reflectance, y }) => at(splitter(reflectance), [45, y], -45)),
  ],
  annotations: SPLITTERS.map(({ reflectance, y }) =>
    label(percent(100 * reflectance), [24, y + 3]),
  ),
  // The best mirror is thought to give the brightest beam.
  misconception: [
    [45, 140],
    [160, 140],
  ],
});
