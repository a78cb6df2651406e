import { routePuzzle } from "../define.js";
import {
  AIR,
  at,
  BLUE_LIGHT,
  dichroic,
  dyed,
  GREEN,
  GREEN_FILTER,
  hood,
  label,
  laser,
  lens,
  part,
  target,
  tool,
  wall,
} from "../parts.js";

const BLUE_MIRROR = dichroic("reflectsBlue", [500, 720], 40);
const GREEN_MIRROR = dichroic("reflectsGreen", [380, 500], 40);
const LENS = lens(38, 46);
const SAMPLE = part("medium", "sample", {
  shape: "disc",
  widthMm: 10,
  glass: AIR,
  ...dyed(GREEN, 0.6),
  quantumYield: 0.65,
});

export default routePuzzle({
  id: "glow-microscope",
  board: [
    laser([20, 125], 0, BLUE_LIGHT),
    at(SAMPLE, [90, 18]),
    wall([62, 119], [62, 6], [118, 6], [118, 150]),
    wall([62, 131], [62, 150]),
    hood([90, 164], -90, { widthMm: 24, window: GREEN_FILTER }),
  ],
  annotations: [label("sample", [138, 18])],
  targets: [target([90, 164], 8)],
  toolkit: [tool(GREEN_MIRROR), tool(BLUE_MIRROR), tool(LENS, 2)],
  solution: [at(BLUE_MIRROR, [90, 125], 45), at(LENS, [90, 85], 90)],
});
