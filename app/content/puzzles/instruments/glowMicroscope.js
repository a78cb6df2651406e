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

const BLUE_MIRROR = dichroic("Reflects blue", [500, 720], 40);
const GREEN_MIRROR = dichroic("Reflects green", [380, 500], 40);
const LENS = lens(38, 46);
const SAMPLE = part("medium", "Sample", {
  shape: "disc",
  widthMm: 10,
  glass: AIR,
  ...dyed(GREEN, 0.6),
  quantumYield: 0.65,
});

export default routePuzzle({
  id: "glow-microscope",
  title: "Glow microscope",
  goal: "Light the sample, and image its glow.",
  hints: [
    "Blue has to go down the same tube that green comes up.",
    "A coated filter can reflect one colour and pass the other.",
    "The glow spreads, so gather it with the lens, halfway up the tube.",
  ],
  lesson:
    "In a fluorescence microscope one lens both lights the sample and collects its glow. A dichroic mirror tells the two apart, because the glow has the longer wavelength.",
  board: [
    laser([20, 125], 0, BLUE_LIGHT),
    at(SAMPLE, [90, 18]),
    wall([62, 119], [62, 6], [118, 6], [118, 150]),
    wall([62, 131], [62, 150]),
    hood([90, 164], -90, { widthMm: 24, window: GREEN_FILTER }),
  ],
  annotations: [label("Sample", [138, 18])],
  targets: [target([90, 164], 8)],
  toolkit: [tool(GREEN_MIRROR), tool(BLUE_MIRROR), tool(LENS, 2)],
  solution: [at(BLUE_MIRROR, [90, 125], 45), at(LENS, [90, 85], 90)],
});
