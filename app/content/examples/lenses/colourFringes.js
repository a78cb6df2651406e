import { WHITE_LIGHT_NM } from "../../../../modules/materials/index.js";
import { designElements } from "../../designElements.js";
import { achromat } from "../../designs/index.js";
import { mm } from "../figures.js";
import { glass, label, lens, madeOf, screen, source } from "../parts.js";

const TWO_WHITE_RAYS = { x: -18, wavelengthsNm: WHITE_LIGHT_NM, rayCount: 2, beamWidthMm: 17.5 };
const MAGNIFIER = { widthMm: 10, idealFocalMm: -1.5 };

export default {
  tags: ["aberrations", "colour"],
  elements: [
    source("upper-rays", { ...TWO_WHITE_RAYS, y: 56 }),
    source("lower-rays", TWO_WHITE_RAYS),
    ...designElements(achromat, { widthsMm: [25, 25] }).lenses,
    lens("singlet", {
      x: 4,
      y: 56,
      widthMm: 25,
      thicknessMm: 4,
      r1Mm: 51.68,
      r2Mm: null,
      glass: glass("n-bk7"),
      coated: true,
    }),
    lens("lower-magnifier", { ...MAGNIFIER, x: 104.38 }),
    lens("upper-magnifier", { ...MAGNIFIER, x: 102.2, y: 56 }),
    screen("screen", { x: 170, y: 28, lengthMm: 104 }),
  ],
  annotations: [label("crownAlone", [50, 74]), label("crownAndFlint", [50, 18])],
  figures: { f: mm(100), single: mm(1.55), doublet: mm(0.09) },
  experiments: [
    {
      id: "crown",
      changes: { "lens-2": madeOf("n-bk7") },
      answer: "more",
      figures: { after: mm(1.3) },
    },
    {
      id: "bare",
      changes: { "upper-magnifier": { enabled: false }, "lower-magnifier": { enabled: false } },
      answer: "violet",
    },
  ],
};
