import { routePuzzle } from "../define.js";
import { at, beam, hood, mirror, RED_LIGHT, target, tool } from "../parts.js";

const MIRROR = mirror(44);

export default routePuzzle({
  id: "knife-edge",
  title: "Knife edge",
  goal: "Feed three targets with plain mirrors.",
  hints: [
    "These mirrors pass nothing, but the beam is wide.",
    "A mirror reflects only the light that lands on it.",
    "Dip one tip into each side of the beam, and leave the middle free.",
  ],
  lesson:
    "A beam can be divided by area as well as by brightness. Each part is as bright as before, but narrower, so it carries less of the power.",
  board: [
    beam([80, 168], -90, 24, { ...RED_LIGHT, rayCount: 12 }),
    hood([15, 120], 0, { widthMm: 18, depthMm: 20 }),
    hood([145, 75], 180, { widthMm: 18, depthMm: 20 }),
  ],
  targets: [target([15, 120], 7), target([145, 75], 7), target([80, 22], 4)],
  toolkit: [tool(MIRROR, 3)],
  solution: [at(MIRROR, [60, 110], -45), at(MIRROR, [100, 65], 45)],
});
