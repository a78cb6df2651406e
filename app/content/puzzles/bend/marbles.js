import { routePuzzle } from "../define.js";
import { at, laser, part, target, tool, wall } from "../parts.js";

const MARBLE = part("medium", "glassBall", { shape: "disc", widthMm: 40 });

export default routePuzzle({
  id: "marbles",
  board: [
    laser([15, 145], 0),
    wall([74, 180], [74, 131.5], [94, 116]),
    wall([70, 0], [70, 125.5], [90, 110]),
  ],
  targets: [target([140, 22], 8)],
  toolkit: [tool(MARBLE, 3)],
  solution: [at(MARBLE, [45, 130]), at(MARBLE, [105, 85])],
});
