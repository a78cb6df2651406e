import { routePuzzle } from "../define.js";
import {
  at,
  beam,
  between,
  CYAN_LIGHT,
  darkGlass,
  halfRing,
  label,
  lens,
  part,
  target,
  tool,
  WATER,
} from "../parts.js";

const CONVERGING = lens(50, 40);
const DIVERGING = lens(-50, 40);
const EYE = [80, 60];

export default routePuzzle({
  id: "short-sight",
  board: [
    beam([80, 168], -90, 26, { ...CYAN_LIGHT, rayCount: 21 }),
    at(part("medium", "eye", { shape: "disc", widthMm: 83, glass: WATER }), EYE),
    at(lens(22, 38), [80, 92], 90),
    halfRing(EYE, 42, -90, { holeMm: 42, opaqueBack: true }),
    halfRing(EYE, 42, 90, { opaqueBack: true }),
    between(darkGlass(0.08), [48, 34], [112, 34]),
  ],
  annotations: [label("darkGlass", [137, 30])],
  targets: [target([80, 26], 3.5)],
  toolkit: [tool(CONVERGING, 2), tool(DIVERGING)],
  solution: [at(DIVERGING, [80, 110], 90)],
});
