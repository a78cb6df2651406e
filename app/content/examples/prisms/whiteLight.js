import { WHITE_LIGHT_NM } from "../../../../modules/materials/index.js";
import { deg, plain } from "../figures.js";
import { aimedAt, GREEN, madeOf, prism, screen, source } from "../parts.js";

export default {
  tags: ["basics", "colour", "refraction"],
  elements: [
    source("lamp", { ...aimedAt([-12, 9], 14.1, 34), wavelengthsNm: WHITE_LIGHT_NM }),
    prism("prism", { angleDeg: -10, sideMm: 54, ...madeOf("f2"), coated: true }),
    screen("screen", { x: 108, y: -62, angleDeg: -96, lengthMm: 50 }),
  ],
  figures: { red: plain(1.613), violet: plain(1.649), deviation: deg(48), fan: deg(3.6) },
  experiments: [
    { id: "green", changes: { lamp: { wavelengthsNm: GREEN } }, answer: "spot" },
    {
      id: "water",
      changes: { prism: madeOf("water") },
      answer: "less",
      figures: { after: deg(0.9) },
    },
  ],
};
