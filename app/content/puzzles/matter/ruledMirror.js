import { routePuzzle } from "../define.js";
import { at, laser, named, part, plain, tool, tubesAround } from "../parts.js";

const [COARSE, MIDDLE, FINE] = [600, 1200, 1800].map((linesPerMm) =>
  part("mirror", named("grating", { lines: plain(linesPerMm) }), { linesPerMm, lengthMm: 30 }),
);
const SPOT = [75, 45];

const tubes = tubesAround(SPOT, [45, 104.5], 100, { depthMm: 40 });

export default routePuzzle({
  id: "ruled-mirror",
  board: [laser([15, 105], -45), tubes.walls],
  targets: tubes.targets,
  toolkit: [tool(COARSE), tool(MIDDLE), tool(FINE)],
  solution: [at(FINE, SPOT, -90)],
});
