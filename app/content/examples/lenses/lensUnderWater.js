import { indexOf, mm } from "../figures.js";
import { GREEN, label, lens, medium, ofIndex, screen, source, YELLOW } from "../parts.js";

const BEAM = { x: -50, rayCount: 5, beamWidthMm: 36 };
const LENS = { widthMm: 44, thicknessMm: 5, coated: true };

export default {
  tags: ["refraction", "eye"],
  elements: [
    source("wet-beam", { ...BEAM, wavelengthsNm: GREEN }),
    source("dry-beam", { ...BEAM, y: 170, wavelengthsNm: YELLOW }),
    lens("wet-lens", LENS),
    lens("dry-lens", { ...LENS, y: 170 }),
    medium("tank", { x: 180, thicknessMm: 500, widthMm: 150, glass: { A: 1.333, B: 0 } }),
    screen("wet-screen", { x: 400, lengthMm: 50 }),
    screen("dry-screen", { x: 400, y: 170, lengthMm: 150 }),
  ],
  annotations: [label("air", [40, 218]), label("water", [200, 44])],
  figures: { dry: mm(100.8), wet: mm(400.2), glass: indexOf("wet-lens"), water: indexOf("tank") },
  experiments: [
    { id: "matched", changes: { tank: ofIndex(1.5) }, answer: "straight" },
    { id: "bubble", changes: { "wet-lens": ofIndex(1) }, answer: "diverge" },
  ],
};
