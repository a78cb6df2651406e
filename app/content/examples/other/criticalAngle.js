import { deg, indexOf, percent } from "../figures.js";
import { aimedAt, BLUE, GREEN, lens, ofIndex, RED, source } from "../parts.js";

/** A ray along a radius, so that the curved face does not bend it. */
const rayAt = (id, incidenceDeg, wavelengthsNm) =>
  source(id, { ...aimedAt([0, 0], 90 - incidenceDeg, 54), wavelengthsNm });

export default {
  tags: ["basics", "totalReflection", "refraction"],
  elements: [
    rayAt("borderline", 41, GREEN),
    rayAt("steep", 22, RED),
    rayAt("shallow", 62, BLUE),
    lens("half-disc", { y: -20, angleDeg: 90, widthMm: 80, thicknessMm: 40, r1Mm: 40, r2Mm: null }),
  ],
  overlays: { equation: true, brightness: -0.2 },
  figures: {
    red: deg(22),
    redOut: deg(34.2),
    green: deg(41),
    greenOut: deg(79.8),
    reflected: percent(38),
    blue: deg(62),
    index: indexOf("half-disc"),
    critical: deg(41.81),
  },
  experiments: [
    {
      id: "higher",
      changes: { "half-disc": ofIndex(1.6) },
      answer: "red",
      figures: { higher: indexOf("half-disc"), newCritical: deg(38.7) },
    },
    {
      id: "lower",
      changes: { "half-disc": ofIndex(1.1) },
      answer: "all",
      figures: { lower: indexOf("half-disc"), newCritical: deg(65.4) },
    },
  ],
};
