import { routePuzzle } from "../define.js";
import {
  at,
  darkGlass,
  hood,
  label,
  laser,
  mirror,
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
  title: "Fair shares",
  goal: "Feed two greedy targets and a modest one.",
  hints: [
    "Each target behind dark glass needs 42% of the beam, so halving twice will not do.",
    "The 8% mirror suits the open target, but 8% of a half is too little.",
    "Take the small share first, while the beam is whole. Then halve the rest.",
  ],
  lesson:
    "A splitter takes a fraction of whatever reaches it, so the order matters. Taking 8% first leaves 46% for each of the others.",
  board: [
    laser([16, 130], 0, RED_LIGHT),
    hood([145, 130], 180, GREEDY),
    hood([50, 43], 60, GREEDY),
  ],
  annotations: [label("Dark glass", [135, 148]), label("Dark glass", [28, 65])],
  targets: [target([145, 130], 7), target([50, 43], 7), target([130, 45], 7)],
  toolkit: [tool(HALF, 2), tool(FAINT), tool(mirror())],
  solution: [at(FAINT, [45, 130], 67.5), at(HALF, [100, 130], 30)],
});
