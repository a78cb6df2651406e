import { mm, plain, setting, sizeOf } from "../figures.js";
import { aimedAt, BLUE, label, lens, source, YELLOW } from "../parts.js";

export default {
  tags: ["instruments", "images"],
  elements: [
    source("centre-star", { x: -50, wavelengthsNm: YELLOW, rayCount: 5, beamWidthMm: 120 }),
    source("high-star", {
      ...aimedAt([0, 0], -4, 50),
      wavelengthsNm: BLUE,
      rayCount: 4,
      beamWidthMm: 90,
    }),
    lens("objective", { widthMm: 140, idealFocalMm: 200 }),
    lens("eyepiece", { x: 225, widthMm: 64, idealFocalMm: 25 }),
  ],
  annotations: [
    label("objective", [0, 84]),
    label("eyepiece", [222, 46]),
    label("eye", [280, -22]),
  ],
  overlays: { equation: true },
  upright: true,
  figures: {
    angle: sizeOf("high-star", "angleDeg"),
    gap: mm(14),
    objective: setting("objective", "idealFocalMm"),
    eyepiece: setting("eyepiece", "idealFocalMm"),
    m: plain(-8),
  },
  experiments: [
    {
      id: "longer",
      changes: { eyepiece: { idealFocalMm: 50, x: 250 } },
      answer: "less",
      figures: { after: plain(4) },
    },
    {
      id: "wider",
      changes: { objective: { widthMm: 200 }, "centre-star": { beamWidthMm: 180 } },
      answer: "same",
    },
  ],
};
