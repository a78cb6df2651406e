import { sizeOf } from "../figures.js";
import { eye, GREEN, mirror, object } from "../parts.js";

export default {
  tags: ["basics", "reflection", "images", "eye"],
  elements: [
    object("object", {
      x: -150,
      heightMm: 80,
      objectRays: "fan",
      rayCount: 1,
      wavelengthsNm: GREEN,
    }),
    mirror("mirror", { lengthMm: 170, opaqueBack: true }),
    eye("eye", { x: -135, y: -72, angleDeg: -166, lengthMm: 14 }),
  ],
  overlays: { images: true, objectArrows: true, arrows: true, equation: true },
  upright: true,
  figures: { distance: sizeOf("object", "x") },
  experiments: [
    { id: "eye", changes: { eye: { x: -130, y: -30, angleDeg: -168 } }, answer: "stays" },
    { id: "further", changes: { object: { x: -210 } }, answer: "same" },
  ],
};
