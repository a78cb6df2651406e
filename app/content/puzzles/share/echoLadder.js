import { routePuzzle } from "../define.js";
import {
  along,
  at,
  between,
  laser,
  mirror,
  percent,
  RED_LIGHT,
  splitter,
  target,
  tool,
} from "../parts.js";

const [THIN, GOOD, THICK] = [0.3, 0.8, 0.97].map((reflectance) => splitter(reflectance, 100));

export default routePuzzle({
  id: "echo-ladder",
  figures: { first: percent(20), second: percent(16), third: percent(12.8), fourth: percent(10.2) },
  board: [laser([14, 73], -60, RED_LIGHT), between(mirror(), [15, 45], [150, 45])],
  targets: [125, 70, 110, 58].map((reach, rung) =>
    target(along([30 + 28.9 * rung, 45], 60, reach)),
  ),
  toolkit: [tool(THIN), tool(GOOD), tool(THICK)],
  solution: [at(GOOD, [90, 70], 90)],
});
