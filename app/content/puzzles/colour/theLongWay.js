import { routePuzzle } from "../define.js";
import {
  at,
  BLUE_FILTER,
  deg,
  glass,
  hood,
  laser,
  mirror,
  prism,
  RED_FILTER,
  target,
  tool,
} from "../parts.js";

const MIRROR = mirror(30);

export default routePuzzle({
  id: "the-long-way",
  figures: { apart: deg(3) },
  board: [
    laser([14, 28], -24, { wavelengthsNm: [435, 670] }),
    at(prism("prism", 60, 24, { glass: glass("f2") }), [29, 26], 180),
    hood([19, 130], -25, { window: RED_FILTER }),
    hood([25.7, 144.4], -25, { window: BLUE_FILTER }),
  ],
  targets: [target([19, 130], 3.5), target([25.7, 144.4], 3.5)],
  toolkit: [tool(MIRROR, 3)],
  solution: [at(MIRROR, [150, 75])],
});
