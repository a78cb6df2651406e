import { routePuzzle } from "../define.js";
import {
  along,
  at,
  beam,
  block,
  body,
  label,
  liquid,
  named,
  plain,
  target,
  tool,
  WATER,
} from "../parts.js";

const WATER_TRAY = liquid(block(named("water", { n: plain(1.33) }), 80, 54, { glass: WATER }));
const OIL_TRAY = liquid(block(named("oil", { n: plain(1.5) }), 80, 54));

// prettier-ignore
const SHARDS = [
  [[38, 79], [55, 58], [62, 78]],
  [[62, 55], [79, 58], [75, 77]],
  [[54, 94], [70, 107], [78, 82]],
  [[93, 73], [105, 89], [82, 101]],
  [[74, 114], [85, 106], [103, 104], [86, 120]],
];

export default routePuzzle({
  id: "vanishing-act",
  board: [beam([22, 32], 45, 30, { rayCount: 3 }), SHARDS.map((corners) => body(corners))],
  annotations: [label("glassIndex", [125, 50], { n: plain(1.5) })],
  targets: [-15, 0, 15].map((aside) => target(along([135, 145], 135, aside), 4)),
  toolkit: [tool(WATER_TRAY), tool(OIL_TRAY)],
  solution: [at(OIL_TRAY, [75, 85], 45)],
});
