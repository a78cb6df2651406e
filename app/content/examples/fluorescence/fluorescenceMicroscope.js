import { deg, percent } from "../figures.js";
import { BLUE, detector, filter, label, lens, medium, source } from "../parts.js";

export default {
  tags: ["colour", "instruments"],
  elements: [
    source("lamp", {
      x: 70,
      y: 56,
      angleDeg: -90,
      wavelengthsNm: BLUE,
      rayCount: 4,
      beamWidthMm: 21,
    }),
    medium("cell", {
      shape: "disc",
      widthMm: 3,
      glass: { A: 1, B: 0 },
      absorptionPerMm: 1,
      absorbBandNm: [430, 500],
      fluorescent: true,
    }),
    lens("objective", { x: 30, widthMm: 34.641, idealFocalMm: 30 }),
    filter("dichroic", {
      x: 70,
      angleDeg: -45,
      lengthMm: 58,
      passBandNm: [500, 780],
      dichroic: true,
    }),
    lens("tube-lens", { x: 104, widthMm: 44, idealFocalMm: 40 }),
    detector("camera", { x: 144, lengthMm: 14 }),
  ],
  annotations: [
    label("cell", [0, -10]),
    label("dichroicMirror", [62, -30]),
    label("camera", [140, -18]),
  ],
  figures: { angle: deg(30), glow: percent(77), reading: percent(13.1), solid: percent(6.7) },
  experiments: [
    {
      id: "narrow",
      changes: { objective: { widthMm: 24 } },
      answer: "less",
      figures: { after: percent(10) },
    },
    { id: "filter", changes: { dichroic: { dichroic: false } }, answer: "nothing" },
  ],
};
