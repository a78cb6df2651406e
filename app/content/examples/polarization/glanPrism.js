import { deg, forEach, percent } from "../figures.js";
import { crystal, detector, ORANGE, QUARTZ, source } from "../parts.js";

// The cut leans 39.4° from square, and the optic axis runs along the entrance face.
// prettier-ignore
const WEDGE = { shape: "polygon", vertices: [[-20.5, -25], [20.5, -25], [-20.5, 25]], axisDeg: 90 };

export default {
  tags: ["totalReflection", "waves"],
  elements: [
    source("lamp", { x: -56, wavelengthsNm: ORANGE }),
    crystal("front-wedge", { ...WEDGE, x: -1 }),
    crystal("back-wedge", { ...WEDGE, x: 1, angleDeg: 180 }),
    detector("ahead", { x: 60, lengthMm: 24 }),
    detector("aside", { x: -16, y: -54, angleDeg: -108, lengthMm: 24 }),
  ],
  overlays: { polarization: true, brightness: 0.2 },
  figures: {
    ordinary: deg(37.1),
    extraordinary: deg(42.3),
    cut: deg(39.4),
    reading: percent(42.1),
  },
  experiments: [
    {
      id: "tilt",
      changes: { lamp: { angleDeg: 6 } },
      answer: "less",
      figures: { after: percent(51) },
    },
    { id: "quartz", changes: forEach(["front-wedge", "back-wedge"], QUARTZ), answer: "both" },
  ],
};
