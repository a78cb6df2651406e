import { apart, mm } from "../figures.js";
import { GREEN, label, mirror, screen, source } from "../parts.js";

export default {
  tags: ["instruments", "reflection"],
  elements: [
    source("star", { x: -285, wavelengthsNm: GREEN, rayCount: 12, beamWidthMm: 165 }),
    mirror("primary", { lengthMm: 180, curvatureMm: -400, conic: -1, opaqueBack: true }),
    mirror("secondary", {
      x: -260,
      angleDeg: 180,
      lengthMm: 56,
      curvatureMm: -90,
      conic: -0.25,
      opaqueBack: true,
    }),
    screen("sensor", { x: -80, lengthMm: 20 }),
  ],
  annotations: [label("parabola", [-16, 102]), label("sensor", [-45, 0])],
  figures: { primary: mm(200), near: mm(60), far: apart("secondary", "sensor"), f: mm(600) },
  experiments: [
    {
      id: "higher",
      changes: { star: { angleDeg: -0.5 } },
      answer: "starSide",
      figures: { shift: mm(5.3) },
    },
    {
      id: "circle",
      changes: { secondary: { conic: 0 } },
      answer: "second",
      figures: { blur: mm(1.8) },
    },
  ],
};
