import { routePuzzle } from "../define.js";
import {
  AIR,
  at,
  dyed,
  GREEN,
  GREEN_FILTER,
  hood,
  label,
  laser,
  mirror,
  part,
  RED,
  target,
  tool,
} from "../parts.js";

const MIRROR = mirror();

const drop = (name, emissionNm) =>
  part("medium", name, { shape: "disc", widthMm: 14, glass: AIR, ...dyed(emissionNm, 0.3) });
const GREEN_DYE = drop("Green dye", GREEN);

export default routePuzzle({
  id: "black-light",
  title: "Black light",
  goal: "Beat a green filter with ultraviolet.",
  hints: [
    "No filter or mirror can change a colour, but a dye can.",
    "A dye glows in every direction, so little of its light reaches anything far away.",
    "Put the dye right by the window, and bring the ultraviolet beam to it.",
  ],
  lesson:
    "A fluorescent dye takes in short waves and gives out longer ones, in all directions at once. The glow no longer makes a beam, so it must be made where it is needed.",
  board: [
    laser([22, 35], 0, { wavelengthsNm: [365] }),
    hood([105, 148], -90, { widthMm: 26, window: GREEN_FILTER }),
  ],
  annotations: [label("Ultraviolet", [28, 22])],
  targets: [target([105, 148], 9)],
  toolkit: [tool(MIRROR, 2), tool(GREEN_DYE), tool(drop("Red dye", RED))],
  solution: [at(MIRROR, [105, 35], -45), at(GREEN_DYE, [105, 125])],
});
