import { WHITE_LIGHT_NM } from "../../../../modules/materials/index.js";
import { deg, indexOf, percent } from "../figures.js";
import { label, madeOf, medium, source } from "../parts.js";

// A round brilliant in section: the crown slopes at 34.5° and the pavilion at 40.75°.
// prettier-ignore
const BRILLIANT = { shape: "polygon", vertices: [[0, -25.85], [30, 0], [15.9, 9.69], [-15.9, 9.69], [-30, 0]] };

const OVERHEAD = {
  y: 45,
  angleDeg: -90,
  wavelengthsNm: WHITE_LIGHT_NM,
  rayCount: 2,
  beamWidthMm: 10,
};

export default {
  tags: ["totalReflection", "colour"],
  elements: [
    source("right-lamp", { ...OVERHEAD, x: -8 }),
    source("left-lamp", { ...OVERHEAD, x: -78, wavelengthsNm: [460, 535, 635] }),
    medium("diamond", { ...BRILLIANT, ...madeOf("diamond") }),
    medium("fake", { ...BRILLIANT, x: -70 }),
  ],
  annotations: [label("diamond", [0, -34]), label("glass", [-84, -30])],
  overlays: { brightness: -0.5 },
  figures: {
    glassCritical: deg(41.8),
    index: indexOf("diamond"),
    critical: deg(24.4),
    incidence: deg(40.8),
    diamond: percent(88),
    glass: percent(35),
  },
  experiments: [
    {
      id: "sapphire",
      changes: { diamond: madeOf("sapphire") },
      answer: "top",
      figures: { lower: indexOf("diamond"), newCritical: deg(34.4) },
    },
    {
      id: "tip",
      changes: { fake: { angleDeg: -6 } },
      answer: "more",
      figures: { after: percent(96) },
    },
  ],
};
