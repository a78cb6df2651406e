import { routePuzzle } from "../define.js";
import { at, beam, hood, mirror, RED_LIGHT, target, tool } from "../parts.js";

const MIRROR = mirror(44);

export default routePuzzle({
  id: "knife-edge",
  board: [
    beam([80, 168], -90, 24, { ...RED_LIGHT, rayCount: 12 }),
    hood([15, 120], 0, { widthMm: 18, depthMm: 20 }),
    hood([145, 75], 180, { widthMm: 18, depthMm: 20 }),
  ],
  targets: [target([15, 120], 7), target([145, 75], 7), target([80, 22], 4)],
  toolkit: [tool(MIRROR, 3)],
  solution: [at(MIRROR, [60, 110], -45), at(MIRROR, [100, 65], 45)],
});
