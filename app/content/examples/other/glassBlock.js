import { deg, mm, setting } from "../figures.js";
import { medium, rayBox, RED, ruler, screen } from "../parts.js";

export default {
  tags: ["basics", "refraction"],
  elements: [
    rayBox("ray", { x: -44, wavelengthsNm: RED }),
    medium("block", { y: 3, angleDeg: 45, widthMm: 56 }),
    screen("screen", { x: 44, y: 3, lengthMm: 36 }),
  ],
  annotations: [ruler([52, 0], [52, 6.58])],
  overlays: { axis: true, normals: true, equation: true, brightness: -0.4 },
  figures: {
    incidence: deg(45),
    refraction: deg(28.1),
    thickness: setting("block", "thicknessMm"),
    shift: mm(6.58),
  },
  experiments: [
    {
      id: "thick",
      changes: { block: { thicknessMm: 40 } },
      answer: "further",
      figures: { after: mm(13.17) },
    },
    { id: "normal", changes: { block: { angleDeg: 0 } }, answer: "straight" },
  ],
};
