import { CYAN, eye, label, medium, ofIndex, source, wall } from "../parts.js";

export default {
  tags: ["nature", "refraction", "eye"],
  elements: [
    source("sky", {
      x: -110,
      y: 56,
      angleDeg: -24,
      wavelengthsNm: CYAN,
      rayCount: 5,
      spreadDeg: 12,
    }),
    medium("cool-air", { y: 50, thicknessMm: 280, widthMm: 100, ...ofIndex(1.25) }),
    medium("hot-air", {
      y: 8,
      thicknessMm: 280,
      widthMm: 16,
      ...ofIndex(1.13),
      indexSlopePerMm: 0.015,
    }),
    wall("road", { angleDeg: 90, lengthMm: 280 }),
    // The scene is a small model, so its eye must focus on what is very near.
    eye("eye", { x: 105, y: 40, angleDeg: 23, lengthMm: 8, nearPointMm: 50 }),
  ],
  annotations: [label("skyLight", [-80, 76]), label("road", [-100, -12])],
  overlays: { brightness: -0.4 },
  upright: true,
  experiments: [
    {
      id: "cool",
      changes: { "hot-air": { ...ofIndex(1.25), indexSlopePerMm: 0 } },
      answer: "road",
    },
    { id: "down", changes: { sky: { angleDeg: -50 } }, answer: "no" },
  ],
};
