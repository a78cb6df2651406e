import { routePuzzle } from "../define.js";
import { at, laser, mirror, part, RED_LIGHT, tool, tubesAround } from "../parts.js";

const CARD = part("mirror", "whiteCard", { lengthMm: 24, roughness: 1 });
const SPOT = [100, 55];

const tubes = tubesAround(SPOT, [70, 105, 140], 85, { widthMm: 20, depthMm: 35, radiusMm: 8 });

export default routePuzzle({
  id: "white-card",
  board: [laser([18, 55], 0, RED_LIGHT), tubes.walls],
  targets: tubes.targets,
  toolkit: [tool(mirror(), 2), tool(CARD)],
  solution: [at(CARD, SPOT, -67.5)],
});
