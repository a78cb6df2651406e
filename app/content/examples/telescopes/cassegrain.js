import { apart, mm, plain } from "../figures.js";
import { CYAN, label, mirror, screen, source } from "../parts.js";

export default {
  tags: ["instruments", "reflection"],
  elements: [
    source("star", { x: -185, wavelengthsNm: CYAN, rayCount: 14, beamWidthMm: 143 }),
    mirror("primary", {
      lengthMm: 156,
      curvatureMm: -400,
      conic: -1,
      holeMm: 24,
      opaqueBack: true,
    }),
    mirror("secondary", {
      x: -152,
      angleDeg: 180,
      curvatureMm: 128,
      conic: -2.7778,
      opaqueBack: true,
    }),
    screen("sensor", { x: 40, lengthMm: 24 }),
  ],
  annotations: [label("primaryMirror", [-8, 88]), label("sensor", [36, 22])],
  figures: {
    f: mm(800),
    length: apart("secondary", "sensor"),
    primary: mm(200),
    early: mm(48),
    m: plain(4),
  },
  experiments: [
    {
      id: "nudge",
      changes: { secondary: { x: -151 } },
      answer: "more",
      figures: { step: mm(1), shift: mm(17) },
    },
    {
      id: "sphere",
      changes: { secondary: { conic: 0 } },
      answer: "patch",
      figures: { blur: mm(2.5) },
    },
  ],
};
