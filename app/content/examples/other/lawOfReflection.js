import { deg } from "../figures.js";
import { aimedAt, mirror, rayBox, RED } from "../parts.js";

const rayAt = (incidenceDeg) => aimedAt([0, 0], incidenceDeg - 90, 70);

export default {
  tags: ["basics", "reflection"],
  elements: [
    rayBox("ray", { ...rayAt(40), wavelengthsNm: RED }),
    mirror("mirror", { angleDeg: -90, lengthMm: 110, opaqueBack: true }),
  ],
  overlays: { normals: true, arrows: true },
  figures: { incidence: deg(40) },
  experiments: [
    {
      id: "lower",
      changes: { ray: rayAt(70) },
      answer: "fromNormal",
      figures: { fromMirror: deg(20), reflection: deg(70) },
    },
    {
      id: "turn",
      changes: { mirror: { angleDeg: -80 } },
      answer: "double",
      figures: { turn: deg(10), swing: deg(20) },
    },
  ],
};
