import { deg, mm, setting } from "../figures.js";
import { label, lens, screen, source } from "../parts.js";

export default {
  tags: ["instruments"],
  elements: [
    source("laser", { x: -40, wavelengthsNm: [633], rayCount: 9, beamWidthMm: 20 }),
    lens("small-lens", { widthMm: 36, idealFocalMm: 25 }),
    lens("large-lens", { x: 125, widthMm: 100, idealFocalMm: 100 }),
    screen("screen", { x: 175, lengthMm: 110 }),
  ],
  annotations: [label("laser", [-34, 22])],
  overlays: { light: "glow" },
  figures: {
    first: setting("small-lens", "idealFocalMm"),
    second: setting("large-lens", "idealFocalMm"),
    narrow: setting("laser", "beamWidthMm"),
    wide: mm(80),
  },
  experiments: [
    {
      id: "tilt",
      changes: { laser: { angleDeg: 2 } },
      answer: "less",
      figures: { tilt: setting("laser", "angleDeg"), after: deg(0.5) },
    },
    { id: "diverging", changes: { "small-lens": { idealFocalMm: -25, x: 50 } }, answer: "same" },
  ],
};
