import { predictPuzzle } from "../define.js";
import {
  along,
  at,
  between,
  darkGlass,
  label,
  laser,
  mirror,
  percent,
  RED_LIGHT,
  splitter,
} from "../parts.js";

const DIMMERS = [
  { passes: 0.1, point: [45, 115] },
  ...[85, 115, 145].map((y) => ({ passes: 0.5, point: [110, y] })),
];

export default predictPuzzle({
  id: "half-of-half",
  board: [
    laser([18, 40], 0, RED_LIGHT),
    at(splitter(0.5), [45, 40], -45),
    at(mirror(), [110, 40], -45),
    DIMMERS.map(({ passes, point: [x, y] }) =>
      between(darkGlass(passes), [x - 12, y], [x + 12, y]),
    ),
  ],
  annotations: [
    label("splitter", [45, 22], { reflectance: percent(50) }),
    ...DIMMERS.map(({ passes, point }) => label(percent(100 * passes - 100), along(point, 0, 25))),
  ],
  // Two halves are thought to take everything.
  misconception: [[45, 180]],
});
