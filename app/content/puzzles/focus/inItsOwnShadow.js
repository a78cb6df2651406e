import { routePuzzle } from "../define.js";
import {
  at,
  beam,
  CYAN_LIGHT,
  darkGlass,
  hood,
  label,
  part,
  target,
  tool,
  wall,
} from "../parts.js";

const DISH = part("mirror", "Dish, f 140 mm", {
  lengthMm: 68,
  curvatureMm: -280,
  conic: -1,
  opaqueBack: true,
});
const SMALL = part("mirror", "Small mirror", { lengthMm: 28 });
const LARGE = part("mirror", "Large mirror", { lengthMm: 60 });

export default routePuzzle({
  id: "in-its-own-shadow",
  title: "In its own shadow",
  goal: "Focus the beam out through the side.",
  hints: [
    "The dish focuses light back the way it came, into the middle of the beam.",
    "A mirror can stand in the incoming beam, if it is small enough to spare most of it.",
    "Lay the dish at the bottom, and catch its narrowing cone level with the target.",
  ],
  lesson:
    "Near its focus a cone of light is narrow, so a small mirror can turn all of it aside while shading little of the beam. This is Newton’s telescope.",
  board: [
    beam([70, 170], -90, 60, CYAN_LIGHT),
    wall([33, 150], [33, 5], [106, 5], [106, 107]),
    wall([106, 123], [106, 150]),
    hood([113, 115], 180, { depthMm: 7, window: darkGlass(0.09) }),
  ],
  annotations: [label("Dark glass", [131, 132])],
  targets: [target([113, 115], 3.5)],
  toolkit: [tool(DISH), tool(SMALL), tool(LARGE)],
  solution: [at(DISH, [70, 15], -90), at(SMALL, [70, 115], -45)],
});
