import { mm, sizeOf } from "../figures.js";
import { BLUE, mirror, ORANGE, source } from "../parts.js";

export default {
  tags: ["reflection", "aberrations"],
  elements: [
    source("sunlight", { x: -100, wavelengthsNm: ORANGE, rayCount: 32, beamWidthMm: 94 }),
    mirror("cup", { lengthMm: 100, curvatureMm: -50, opaqueBack: true }),
  ],
  overlays: { light: "glow" },
  figures: { radius: sizeOf("cup", "curvatureMm"), f: mm(25) },
  experiments: [
    { id: "parabola", changes: { cup: { conic: -1 } }, answer: "point" },
    { id: "blue", changes: { sunlight: { wavelengthsNm: BLUE } }, answer: "same" },
  ],
};
