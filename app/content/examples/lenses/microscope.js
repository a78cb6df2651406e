import { apart, mm, plain, setting } from "../figures.js";
import { BLUE, fanningFrom, label, lens, mirror, RED, source } from "../parts.js";

const speckAt = (x) => ({ ...fanningFrom([x, -17.6], [-9, 0], [9, 0]), rayCount: 4 });

export default {
  tags: ["instruments", "images"],
  elements: [
    source("left-speck", { ...speckAt(-1), wavelengthsNm: RED }),
    source("right-speck", { ...speckAt(1), wavelengthsNm: BLUE }),
    lens("objective", { angleDeg: 90, widthMm: 26, idealFocalMm: 16 }),
    mirror("fold", { y: 76, angleDeg: 135, lengthMm: 38, opaqueBack: true }),
    lens("eyepiece", { x: 125, y: 76, widthMm: 36, idealFocalMm: 25 }),
  ],
  annotations: [label("objective", [32, 0]), label("eyepiece", [125, 48]), label("eye", [154, 92])],
  upright: true,
  figures: {
    gap: apart("left-speck", "right-speck"),
    objective: setting("objective", "idealFocalMm"),
    eyepiece: setting("eyepiece", "idealFocalMm"),
    first: plain(10),
    second: plain(10),
    total: plain(100),
    nearPoint: mm(250),
  },
  experiments: [
    {
      id: "stronger",
      changes: { eyepiece: { idealFocalMm: 12.5, x: 112.5 } },
      answer: "double",
      figures: { after: plain(200) },
    },
    {
      id: "raise",
      changes: { objective: { y: 0.2 } },
      answer: "more",
      figures: { step: setting("objective", "y"), shift: mm(18) },
    },
  ],
};
