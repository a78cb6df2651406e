import { indexOf, percent } from "../figures.js";
import { CYAN, label, medium, ofIndex, ORANGE, screen, source } from "../parts.js";

const fibre = (name, y, wavelengthsNm, indexFallPerMm2) => [
  source(`${name}-lamp`, { x: 1, y, wavelengthsNm, rayCount: 7, spreadDeg: 40 }),
  medium(name, { x: 100, y, thicknessMm: 200, widthMm: 32, ...ofIndex(1.6), indexFallPerMm2 }),
  screen(`${name}-end`, { x: 200, y, lengthMm: 32 }),
];

export default {
  tags: ["totalReflection", "refraction"],
  elements: [...fibre("uniform", 62, ORANGE, 0), ...fibre("graded", 0, CYAN, 0.00076)],
  annotations: [label("stepIndex", [100, 88]), label("gradedIndex", [100, -26])],
  figures: { index: indexOf("graded"), uniform: percent(6.4), graded: percent(0.2) },
  experiments: [
    { id: "stronger", changes: { graded: { indexFallPerMm2: 0.0017 } }, answer: "less" },
    {
      id: "narrow",
      changes: { "uniform-lamp": { spreadDeg: 20 } },
      answer: "less",
      figures: { after: percent(1.5) },
    },
  ],
};
