import { routePuzzle } from "../define.js";
import {
  at,
  BLUE_FILTER,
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
  title: "The long way",
  goal: "Send red and blue to their own windows.",
  hints: [
    "The colours leave the prism only 3° apart, too close for the two windows.",
    "The gap between them grows with every millimetre that they travel, even after a mirror.",
    "Catch both colours as far from the prism as you can, and send them all the way back.",
  ],
  lesson:
    "A prism sets only the angle between colours, and distance turns that angle into a gap. Spectrometers fold a long path into a small box with mirrors.",
  board: [
    laser([14, 28], -24, { wavelengthsNm: [435, 670] }),
    at(prism("Prism", 60, 24, { glass: glass("f2") }), [29, 26], 180),
    hood([19, 130], -25, { window: RED_FILTER }),
    hood([25.7, 144.4], -25, { window: BLUE_FILTER }),
  ],
  targets: [target([19, 130], 3.5), target([25.7, 144.4], 3.5)],
  toolkit: [tool(MIRROR, 3)],
  solution: [at(MIRROR, [150, 75])],
});
