import { apart, mm, plain, setting } from "../figures.js";
import { aimedAt, GREEN, label, lens, RED, source } from "../parts.js";

export default {
  tags: ["instruments", "images"],
  elements: [
    source("centre-star", { x: -40, wavelengthsNm: GREEN, rayCount: 5, beamWidthMm: 96 }),
    source("high-star", {
      ...aimedAt([0, 0], -4, 40),
      wavelengthsNm: RED,
      rayCount: 4,
      beamWidthMm: 72,
    }),
    lens("objective", { widthMm: 110, idealFocalMm: 200 }),
    lens("eyepiece", { x: 150, widthMm: 60, idealFocalMm: -50 }),
  ],
  annotations: [
    label("objective", [0, 66]),
    label("eyepiece", [150, 44]),
    label("eye", [212, -52]),
  ],
  overlays: { equation: true },
  upright: true,
  figures: {
    objective: setting("objective", "idealFocalMm"),
    eyepiece: setting("eyepiece", "idealFocalMm"),
    m: plain(4),
    length: apart("objective", "eyepiece"),
  },
  experiments: [
    {
      id: "stronger",
      changes: { eyepiece: { idealFocalMm: -25, x: 175 } },
      answer: "more",
      figures: { after: mm(175) },
    },
    { id: "open", changes: { eyepiece: { enabled: false } }, answer: "below" },
  ],
};
