import { WHITE_LIGHT_NM } from "../../../../modules/materials/index.js";
import { deg } from "../figures.js";
import { aimedAt, along, label, madeOf, medium, screen, source } from "../parts.js";

export default {
  tags: ["nature", "colour", "refraction"],
  elements: [
    source("sunbeam", {
      ...aimedAt(along([0, 0], 70, 34.4), -20, 90),
      wavelengthsNm: [400, ...WHITE_LIGHT_NM.slice(1, -1), 700],
      rayCount: 3,
      beamWidthMm: 2.6,
    }),
    medium("drop", { shape: "disc", widthMm: 80, ...madeOf("water") }),
    screen("ground", { x: -188, y: -112, angleDeg: -90, lengthMm: 56 }),
  ],
  annotations: [label("sunlight", [-104, 44]), label("raindrop", [14, -56])],
  overlays: { brightness: 1 },
  figures: { limit: deg(42), violet: deg(40.6), red: deg(42.4) },
  experiments: [
    { id: "red", changes: { sunbeam: { wavelengthsNm: [700] } }, answer: "red" },
    {
      id: "glass",
      changes: { drop: madeOf("n-bk7") },
      answer: "less",
      figures: { after: deg(21) },
    },
  ],
};
