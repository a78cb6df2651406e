import { deg, indexOf, mm, setting } from "../figures.js";
import { ofIndex, prism, RED, ruler, screen, source } from "../parts.js";

const row = (name, y, apexDeg) => [
  source(`${name}-ray`, { x: -30, y, wavelengthsNm: RED }),
  prism(name, { y, apexDeg, sideMm: 28, coated: true }),
];

export default {
  tags: ["refraction"],
  elements: [
    ...row("thin", 0, 4),
    ...row("double", -32, 8),
    ...row("thick", -64, 16),
    screen("screen", { x: 100, y: -36, lengthMm: 104 }),
  ],
  annotations: [
    ruler([108, -3.49], [108, 0]),
    ruler([108, -38.99], [108, -32]),
    ruler([108, -78.16], [108, -64]),
  ],
  figures: {
    index: indexOf("thin"),
    thin: setting("thin", "apexDeg"),
    double: setting("double", "apexDeg"),
    thick: setting("thick", "apexDeg"),
    first: deg(2),
    second: deg(4.02),
    third: deg(8.13),
  },
  experiments: [
    {
      id: "tilt",
      changes: { thin: { angleDeg: 10 } },
      answer: "none",
      figures: { tilt: setting("thin", "angleDeg"), shift: mm(0.03) },
    },
    {
      id: "dense",
      changes: { thin: ofIndex(2) },
      answer: "double",
      figures: { higher: indexOf("thin"), after: deg(4) },
    },
  ],
};
