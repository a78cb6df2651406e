import { routePuzzle } from "../define.js";
import { along, at, lamp, mirror, tool, tubesAround, YELLOW_LIGHT } from "../parts.js";

const MIRROR = mirror(70);
const CENTRE = [70, 70];
const IMAGE = along(CENTRE, 210, 55);

const tubes = tubesAround(IMAGE, [15, 30, 45], 128, { widthMm: 14, depthMm: 30, radiusMm: 5 });

export default routePuzzle({
  id: "false-lamp",
  board: [lamp(along(CENTRE, 120, 55), -60, 30, { ...YELLOW_LIGHT, rayCount: 3 }), tubes.walls],
  overlays: { images: true },
  targets: tubes.targets,
  toolkit: [tool(MIRROR)],
  solution: [at(MIRROR, CENTRE, 75)],
});
