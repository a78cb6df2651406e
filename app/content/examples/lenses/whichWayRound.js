import { mm } from "../figures.js";
import { GREEN, label, lens, ORANGE, screen, source } from "../parts.js";

const BEAM = { x: -24, rayCount: 10, beamWidthMm: 36 };
const LENS = { widthMm: 39, thicknessMm: 4, coated: true };

export default {
  tags: ["aberrations", "refraction"],
  elements: [
    source("upper-beam", { ...BEAM, wavelengthsNm: GREEN }),
    source("lower-beam", { ...BEAM, y: -50, wavelengthsNm: ORANGE }),
    lens("curve-first", { ...LENS, r1Mm: 50, r2Mm: null }),
    lens("flat-first", { ...LENS, y: -50, r1Mm: null, r2Mm: -50 }),
    screen("upper-screen", { x: 99.333, lengthMm: 20 }),
    screen("lower-screen", { x: 102, y: -50, lengthMm: 20 }),
  ],
  annotations: [label("curveFirst", [72, 15]), label("flatFirst", [72, -65])],
  figures: { f: mm(100), height: mm(10), flatFirst: mm(4.58), curveFirst: mm(1.17) },
  experiments: [
    {
      id: "turn",
      changes: { "flat-first": { angleDeg: 180 } },
      answer: "less",
      figures: { before: mm(6.4), after: mm(2.5) },
    },
    {
      id: "narrow",
      changes: { "lower-beam": { beamWidthMm: 18 } },
      answer: "tiny",
      figures: { before: mm(6.4), after: mm(0.7) },
    },
  ],
};
