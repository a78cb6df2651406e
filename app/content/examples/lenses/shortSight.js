import { dioptres, mm } from "../figures.js";
import { GREEN, label, lens, medium, screen, source, YELLOW } from "../parts.js";

/** A round tank of water with a lens inside its front, which is at x = 0. It sees sharply at 500 mm. */
const modelEye = (name, y) => [
  medium(`${name}-eye`, { x: 50, y, shape: "disc", widthMm: 100, glass: { A: 1.333, B: 0 } }),
  lens(`${name}-lens`, {
    x: 14,
    y,
    widthMm: 44,
    thicknessMm: 10,
    r1Mm: 50,
    r2Mm: -91,
    // Without spherical aberration, the corrected eye's picture is sharp.
    conic2: -25,
    glass: { A: 1.7, B: 0 },
    coated: true,
  }),
  screen(`${name}-retina`, { x: 97, y, lengthMm: 30 }),
];

const FAR_LIGHT = { x: -90, rayCount: 7, beamWidthMm: 30 };

export default {
  tags: ["eye", "images"],
  elements: [
    source("aided-light", { ...FAR_LIGHT, wavelengthsNm: GREEN }),
    source("bare-light", { ...FAR_LIGHT, y: 110, wavelengthsNm: YELLOW }),
    lens("glasses", { x: -13.5, widthMm: 76, thicknessMm: 3, r1Mm: null, r2Mm: 244, coated: true }),
    ...modelEye("aided", 0),
    ...modelEye("bare", 110),
  ],
  annotations: [label("noGlasses", [138, 110]), label("withGlasses", [138, 0])],
  overlays: { brightness: -0.6 },
  upright: true,
  figures: { farPoint: mm(500), gap: mm(12), f: mm(-488), power: dioptres(-2.05) },
  experiments: [
    { id: "converging", changes: { glasses: { r2Mm: -244 } }, answer: "more" },
    {
      id: "narrow",
      changes: { "bare-light": { beamWidthMm: 8 } },
      answer: "less",
      figures: { before: mm(4), after: mm(1) },
    },
  ],
};
