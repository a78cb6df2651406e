import { routePuzzle } from "../define.js";
import { along, at, beam, block, body, label, liquid, target, tool, WATER } from "../parts.js";

const WATER_TRAY = liquid(block("Water, n 1.33", 80, 54, { glass: WATER }));
const OIL_TRAY = liquid(block("Oil, n 1.50", 80, 54));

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
  title: "Vanishing act",
  goal: "Get all three rays past the broken glass.",
  hints: [
    "A tray of liquid can be laid right over other things.",
    "Light bends only where the index changes.",
    "Drown the shards in the liquid that matches them, with the tray square to the rays.",
  ],
  lesson:
    "Refraction needs a change of index. In a liquid of the same index, glass neither bends nor reflects light, and so it cannot be seen.",
  board: [beam([22, 32], 45, 30, { rayCount: 3 }), SHARDS.map((corners) => body(corners))],
  annotations: [label("Glass, n 1.50", [125, 50])],
  targets: [-15, 0, 15].map((aside) => target(along([135, 145], 135, aside), 4)),
  toolkit: [tool(WATER_TRAY), tool(OIL_TRAY)],
  solution: [at(OIL_TRAY, [75, 85], 45)],
});
