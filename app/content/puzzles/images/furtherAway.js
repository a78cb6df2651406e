import { routePuzzle } from "../define.js";
import { at, idealLens, lamp, mm, tool, tubesAround, WITH_IMAGES, YELLOW_LIGHT } from "../parts.js";

const [DIVERGING, SHORT, LONG] = [-60, 15, 60].map((focalMm) => idealLens(focalMm, 56));
const IMAGE = [15, 60];

const tubes = tubesAround(IMAGE, [-0.9, 14.3, 30.4], 132, {
  widthMm: 12,
  depthMm: 35,
  radiusMm: 4,
});

export default routePuzzle({
  id: "further-away",
  figures: { u: mm(30), height: mm(10), v: mm(60) },
  board: [lamp([45, 70], 10, 60, { ...YELLOW_LIGHT, rayCount: 3 }), tubes.walls],
  overlays: WITH_IMAGES,
  targets: tubes.targets,
  toolkit: [tool(DIVERGING), tool(SHORT), tool(LONG)],
  solution: [at(LONG, [75, 80])],
});
