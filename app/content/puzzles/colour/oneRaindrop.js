import { routePuzzle } from "../define.js";
import { at, deg, glass, laser, part, target, tool, WHITE_LIGHT } from "../parts.js";

const DROP = part("medium", "raindrop", { shape: "disc", widthMm: 55, glass: glass("water") });

export default routePuzzle({
  id: "one-raindrop",
  figures: { bow: deg(42) },
  board: [laser([18, 155], 0, WHITE_LIGHT)],
  targets: [target([35, 35], 7)],
  toolkit: [tool(DROP, 2)],
  solution: [at(DROP, [105, 130])],
});
