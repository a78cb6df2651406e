import { routePuzzle } from "../define.js";
import {
  at,
  darkGlass,
  hood,
  label,
  laser,
  mirror,
  percent,
  RED_LIGHT,
  splitter,
  target,
  tool,
} from "../parts.js";

const HALF = splitter(0.5);
const FAINT = splitter(0.08);
const GREEDY = { widthMm: 20, window: darkGlass(0.12) };

export default routePuzzle({
  id: "fair-shares",
  figures: { needed: percent(42), faint: percent(8), rest: percent(92), each: percent(46) },
  board: [
    laser([16, 130], 0, RED_LIGHT),
    hood([145, 130], 180, GREEDY),
    hood([50, 43], 60, GREEDY),
  ],
  annotations: [label("darkGlass", [135, 148]), label("darkGlass", [28, 65])],
  targets: [target([145, 130], 7), target([50, 43], 7), target([130, 45], 7)],
  toolkit: [tool(HALF, 2), tool(FAINT), tool(mirror())],
  solution: [at(FAINT, [45, 130], 67.5), at(HALF, [100, 130], 30)],
});
