import { deg, indexOf, percent } from "../figures.js";
import { CYAN, detector, medium, polarizer, source } from "../parts.js";

// The sharp corners are 54.6°.
// prettier-ignore
const OUTLINE = [[-28, -34.9], [28, 4.9], [28, 34.9], [-28, -4.9]];

export default {
  tags: ["totalReflection", "waves"],
  elements: [
    source("laser", {
      x: -62,
      y: -19.9,
      wavelengthsNm: CYAN,
      polarization: "linear",
      polAngleDeg: 45,
    }),
    medium("rhomb", { shape: "polygon", vertices: OUTLINE, glass: { A: 1.51, B: 0 } }),
    polarizer("analyzer", { x: 62, y: 19.9, lengthMm: 22 }),
    detector("detector", { x: 78, y: 19.9, lengthMm: 16 }),
  ],
  overlays: { polarization: true, brightness: -0.4 },
  figures: { index: indexOf("rhomb"), incidence: deg(54.6), phase: deg(45), reading: percent(46) },
  experiments: [
    { id: "analyzer", changes: { analyzer: { axisDeg: 90 } }, answer: "same" },
    {
      id: "single",
      changes: { laser: { polAngleDeg: 0 } },
      answer: "linear",
      figures: { after: percent(92.1) },
    },
  ],
};
