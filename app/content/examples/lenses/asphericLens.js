import { indexOf, percent, setting } from "../figures.js";
import { CYAN, detector, label, lens, ORANGE, source } from "../parts.js";

const LENS = { widthMm: 40, thicknessMm: 10, r1Mm: null, r2Mm: -30, coated: true };

const row = (name, y, wavelengthsNm, conic2) => [
  source(`${name}-beam`, { x: -30, y, wavelengthsNm, rayCount: 10, beamWidthMm: 34 }),
  lens(name, { ...LENS, y, conic2 }),
  detector(`${name}-detector`, { x: 65, y, lengthMm: 4 }),
];

export default {
  tags: ["aberrations", "refraction"],
  elements: [...row("sphere", 48, ORANGE, 0), ...row("asphere", 0, CYAN, -2.25)],
  annotations: [label("spherical", [42, 68]), label("aspheric", [42, -20])],
  overlays: { light: "glow" },
  figures: {
    index: indexOf("asphere"),
    conic: setting("asphere", "conic2"),
    sphere: percent(64.4),
    asphere: percent(100),
  },
  experiments: [
    { id: "turn", changes: { asphere: { angleDeg: 180 } }, answer: "no" },
    {
      id: "narrow",
      changes: { "sphere-beam": { beamWidthMm: 16 } },
      answer: "more",
      figures: { after: percent(100) },
    },
  ],
};
