import { deg, mm } from "../figures.js";
import { aimedAt, BLUE, label, mirror, screen, source, YELLOW } from "../parts.js";

export default {
  tags: ["instruments", "reflection"],
  elements: [
    source("moon-top", {
      ...aimedAt([0, 0], -0.25, 640),
      wavelengthsNm: YELLOW,
      rayCount: 8,
      beamWidthMm: 280,
    }),
    source("moon-bottom", {
      ...aimedAt([0, 0], 0.25, 640),
      wavelengthsNm: BLUE,
      rayCount: 7,
      beamWidthMm: 240,
    }),
    mirror("primary", { lengthMm: 300, curvatureMm: -1500, conic: -1, opaqueBack: true }),
    mirror("flat", { x: -532, y: -8, angleDeg: -135, lengthMm: 130, opaqueBack: true }),
    screen("sensor", { x: -540, y: 210, angleDeg: 90, lengthMm: 60 }),
  ],
  annotations: [label("parabola", [-30, 185]), label("sensor", [-440, 210])],
  upright: true,
  figures: { tilt: deg(45), out: mm(540), up: mm(210), f: mm(750), angle: deg(0.5), moon: mm(6.5) },
  experiments: [
    { id: "remove", changes: { flat: { enabled: false } }, answer: "same" },
    {
      id: "knock",
      changes: { flat: { angleDeg: -133 } },
      answer: "double",
      figures: { turn: deg(2), shift: mm(15) },
    },
  ],
};
