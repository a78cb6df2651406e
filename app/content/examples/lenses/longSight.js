import { apart, dioptres, mm, setting } from "../figures.js";
import { eye, lens, object, YELLOW } from "../parts.js";

export default {
  tags: ["eye", "images"],
  elements: [
    object("page", {
      x: -250,
      heightMm: 110,
      objectRays: "fan",
      rayCount: 1,
      wavelengthsNm: YELLOW,
    }),
    lens("glasses", { widthMm: 120, idealFocalMm: 500 }),
    eye("eye", { x: 20, lengthMm: 24, nearPointMm: 500, farPointMm: -500 }),
  ],
  overlays: { images: true, objectArrows: true, equation: true },
  upright: true,
  figures: {
    nearPoint: setting("eye", "nearPointMm"),
    u: apart("page", "glasses"),
    f: setting("glasses", "idealFocalMm"),
    power: dioptres(2),
    v: mm(500),
  },
  experiments: [
    { id: "without", changes: { glasses: { enabled: false } }, answer: "behind" },
    {
      id: "far",
      changes: { glasses: { enabled: false }, page: { x: -540 } },
      answer: "sharp",
      figures: { distance: apart("page", "eye") },
    },
  ],
};
