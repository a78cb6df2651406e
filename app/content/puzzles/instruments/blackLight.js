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
const GREEN_DYE = drop("greenDye", GREEN);

export default routePuzzle({
  id: "black-light",
  board: [
    laser([22, 35], 0, { wavelengthsNm: [365] }),
    hood([105, 148], -90, { widthMm: 26, window: GREEN_FILTER }),
  ],
  annotations: [label("ultraviolet", [28, 22])],
  targets: [target([105, 148], 9)],
  toolkit: [tool(MIRROR, 2), tool(GREEN_DYE), tool(drop("redDye", RED))],
  solution: [at(MIRROR, [105, 35], -45), at(GREEN_DYE, [105, 125])],
});
