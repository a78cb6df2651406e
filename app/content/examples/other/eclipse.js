import { apart, mm, setting } from "../figures.js";
import { label, medium, ofIndex, ORANGE, screen, source } from "../parts.js";

export default {
  tags: ["basics", "shadows", "nature"],
  elements: [
    source("sun", {
      mode: "extended",
      wavelengthsNm: ORANGE,
      rayCount: 63,
      beamWidthMm: 80,
      spreadDeg: 60,
    }),
    medium("moon", { x: 120, shape: "disc", widthMm: 36, ...ofIndex(1), absorptionPerMm: 100 }),
    screen("earth", { x: 190, lengthMm: 140 }),
  ],
  annotations: [label("sun", [0, 52]), label("moon", [120, 30]), label("earth", [190, 80])],
  overlays: { light: "glow" },
  upright: true,
  figures: {
    sun: setting("sun", "beamWidthMm"),
    moon: setting("moon", "widthMm"),
    distance: apart("sun", "moon"),
    length: mm(98),
    earth: apart("moon", "earth"),
  },
  experiments: [
    { id: "further", changes: { moon: { x: 85 } }, answer: "gone" },
    { id: "point", changes: { sun: { beamWidthMm: 0 } }, answer: "umbra" },
  ],
};
