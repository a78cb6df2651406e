import { mm, percent, sizeOf } from "../figures.js";
import { aimedAt, CYAN, detector, label, mirror, ORANGE, source } from "../parts.js";

const STARLIGHT = { y: -1150, angleDeg: 90, rayCount: 12, beamWidthMm: 1100 };
const DISH = { angleDeg: 90, lengthMm: 1200, curvatureMm: -1500 };
const AT_FOCUS = { y: -750, angleDeg: 90, lengthMm: 40 };

export default {
  tags: ["reflection", "aberrations"],
  elements: [
    source("left-star", { ...STARLIGHT, wavelengthsNm: ORANGE }),
    source("right-star", { ...STARLIGHT, x: 1350, wavelengthsNm: CYAN }),
    mirror("sphere", DISH),
    mirror("parabola", { ...DISH, x: 1350, conic: -1 }),
    detector("left-detector", AT_FOCUS),
    detector("right-detector", { ...AT_FOCUS, x: 1350 }),
  ],
  annotations: [label("sphere", [0, 130]), label("parabola", [1350, 130])],
  figures: {
    radius: sizeOf("sphere", "curvatureMm"),
    f: mm(750),
    sphere: percent(76.4),
    parabola: percent(100),
  },
  experiments: [
    {
      id: "middle",
      changes: { "left-star": { beamWidthMm: 400 } },
      answer: "more",
      figures: { after: percent(100) },
    },
    { id: "aside", changes: { "right-star": aimedAt([1350, 0], 85, 1150) }, answer: "no" },
  ],
};
