import { deg, indexOf, percent } from "../figures.js";
import {
  aimedAt,
  CYAN,
  detector,
  GREEN,
  label,
  medium,
  ofIndex,
  RED,
  source,
  wall,
} from "../parts.js";

export default {
  tags: ["totalReflection"],
  elements: [
    source("guided", { ...aimedAt([0, 0], 14, 36), wavelengthsNm: GREEN }),
    source("too-steep", { ...aimedAt([0, 0], -24, 36), wavelengthsNm: RED }),
    source("gentle", { wavelengthsNm: CYAN, ...aimedAt([0, 0], -5, 36) }),
    medium("core", { x: 100, thicknessMm: 200, widthMm: 10 }),
    medium("cladding", { x: 100, thicknessMm: 200, widthMm: 70, glass: { A: 1.48, B: 0 } }),
    wall("upper-jacket", { x: 100, y: 35, angleDeg: 90, lengthMm: 200 }),
    wall("lower-jacket", { x: 100, y: -35, angleDeg: 90, lengthMm: 200 }),
    detector("detector", { x: 220, lengthMm: 24 }),
  ],
  annotations: [label("cladding", [100, 22])],
  overlays: { brightness: -0.4 },
  figures: {
    core: indexOf("core"),
    cladding: indexOf("cladding"),
    critical: deg(80.6),
    cone: deg(14.13),
    each: percent(100),
    reading: percent(184.6),
  },
  experiments: [
    {
      id: "lower",
      changes: { cladding: ofIndex(1.4) },
      answer: "all",
      figures: { lower: indexOf("cladding"), newCone: deg(32.6) },
    },
    {
      id: "higher",
      changes: { cladding: ofIndex(1.55) },
      answer: "none",
      figures: { higher: indexOf("cladding") },
    },
  ],
};
