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
  title: "Short sight",
  goal: "Give this eye a sharp focus at the back.",
  hints: [
    "Fire once with no lens. Where do the rays cross?",
    "The eye bends light too strongly, so more bending only makes it worse.",
    "Spread the rays a little, just before they go in.",
  ],
  lesson:
    "A short-sighted eye focuses distant light in front of its retina. A diverging lens makes that light seem to come from nearby, where the eye sees sharply.",
  board: [
    beam([80, 168], -90, 26, { ...CYAN_LIGHT, rayCount: 21 }),
    at(part("medium", "Eye", { shape: "disc", widthMm: 83, glass: WATER }), EYE),
    at(lens(22, 38), [80, 92], 90),
    halfRing(EYE, 42, -90, { holeMm: 42, opaqueBack: true }),
    halfRing(EYE, 42, 90, { opaqueBack: true }),
    between(darkGlass(0.08), [48, 34], [112, 34]),
  ],
  annotations: [label("Dark glass", [137, 30])],
  targets: [target([80, 26], 3.5)],
  toolkit: [tool(CONVERGING, 2), tool(DIVERGING)],
  solution: [at(DIVERGING, [80, 110], 90)],
});
