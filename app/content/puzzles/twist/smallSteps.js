import { routePuzzle } from "../define.js";
import {
  at,
  between,
  deg,
  label,
  laser,
  percent,
  polarizedAt,
  polarizer,
  target,
  tool,
  wall,
} from "../parts.js";

const [FIRST, SECOND, THIRD] = [22, 45, 68].map((axisDeg) => polarizer(axisDeg));

export default routePuzzle({
  id: "small-steps",
  figures: { step: deg(45), loss: percent(15) },
  board: [
    laser([20, 55], 30, polarizedAt(0)),
    wall([122, 0], [122, 100]),
    between(polarizer(90, { transmittance: 0.12 }), [122, 100], [122, 128]),
    wall([122, 128], [160, 150]),
  ],
  annotations: [
    label("polarized", [34, 38], { angle: deg(0) }),
    label("darkPolarizer", [142, 95], { axis: deg(90) }),
  ],
  targets: [target([143, 126])],
  toolkit: [tool(SECOND), tool(THIRD), tool(FIRST)],
  solution: [at(FIRST, [45, 70], 30), at(SECOND, [70, 85], 30), at(THIRD, [95, 100], 30)],
});
