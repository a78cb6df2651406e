import { indexOf, mm, sizeOf } from "../figures.js";
import { eye, madeOf, medium, ofIndex, past, ruler, source, YELLOW } from "../parts.js";

export default {
  tags: ["basics", "refraction", "eye", "images"],
  elements: [
    source("coin", { y: -200, angleDeg: 90, wavelengthsNm: YELLOW, rayCount: 4, spreadDeg: 24 }),
    medium("pool", { y: -108, thicknessMm: 420, widthMm: 216, ...madeOf("water") }),
    eye("eye", { y: 130, angleDeg: 90, lengthMm: 24 }),
  ],
  annotations: [ruler([-90, 0], [-90, -200]), ruler([90, -150], [90, 0])],
  overlays: { images: true, brightness: -0.5 },
  upright: true,
  figures: { depth: sizeOf("coin", "y"), apparent: mm(150), index: indexOf("pool") },
  experiments: [
    {
      id: "aside",
      changes: { coin: { angleDeg: 55, spreadDeg: 4 }, eye: past([140, 0], 40.1, 170) },
      answer: "less",
      figures: { after: mm(73) },
    },
    {
      id: "dense",
      changes: { pool: ofIndex(1.6) },
      answer: "less",
      figures: { higher: indexOf("pool"), after: mm(125) },
    },
  ],
};
