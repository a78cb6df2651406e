import { predictPuzzle } from "../define.js";
import {
  along,
  at,
  between,
  darkGlass,
  label,
  laser,
  mirror,
  RED_LIGHT,
  splitter,
} from "../parts.js";

const DIMMERS = [
  { passes: 0.1, point: [45, 115] },
  ...[85, 115, 145].map((y) => ({ passes: 0.5, point: [110, y] })),
];

export default predictPuzzle({
  id: "half-of-half",
  title: "Half of half",
  goal: "Draw the arm that ends up brighter.",
  hints: [
    "Both arms start with the same light. Each label says how much that filter takes away.",
    "A filter takes its part of what reaches it, not of what set out.",
  ],
  lesson:
    "Losses multiply, they do not add. Three filters that each take half still leave an eighth, which is more than the tenth that the dark one leaves.",
  board: [
    laser([18, 40], 0, RED_LIGHT),
    at(splitter(0.5), [45, 40], -45),
    at(mirror(), [110, 40], -45),
    DIMMERS.map(({ passes, point: [x, y] }) =>
      between(darkGlass(passes), [x - 12, y], [x + 12, y]),
    ),
  ],
  annotations: [
    label("50% mirror", [45, 22]),
    ...DIMMERS.map(({ passes, point }) => label(`−${100 - 100 * passes}%`, along(point, 0, 25))),
  ],
  // Two halves are thought to take everything.
  misconception: [[45, 180]],
});
