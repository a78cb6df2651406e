import { deg, indexOf } from "../figures.js";
import { aimedAt, madeOf, medium, rayBox, YELLOW } from "../parts.js";

const rayAt = (incidenceDeg) => aimedAt([0, 0], incidenceDeg - 90, 60);

export default {
  tags: ["basics", "refraction"],
  elements: [
    rayBox("ray", { ...rayAt(40), wavelengthsNm: YELLOW }),
    medium("block", { shape: "semicircle", angleDeg: 90, widthMm: 100 }),
  ],
  overlays: { normals: true, equation: true, arrows: true, brightness: -0.5 },
  figures: { incidence: deg(40), refraction: deg(25.4), index: indexOf("block") },
  experiments: [
    { id: "double", changes: { ray: rayAt(80) }, answer: "less", figures: { after: deg(41) } },
    {
      id: "water",
      changes: { block: madeOf("water") },
      answer: "more",
      figures: { water: indexOf("block"), after: deg(28.8) },
    },
  ],
};
