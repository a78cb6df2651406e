import { percent, setting } from "../figures.js";
import { CYAN, detector, polarizer, source } from "../parts.js";

export default {
  tags: ["waves"],
  elements: [
    source("lamp", { x: -80, wavelengthsNm: CYAN, rayCount: 6, beamWidthMm: 55 }),
    polarizer("first", { x: -40, lengthMm: 72 }),
    polarizer("middle", { axisDeg: 45, lengthMm: 72 }),
    polarizer("last", { x: 40, axisDeg: 90, lengthMm: 72 }),
    detector("detector", { x: 80, lengthMm: 64 }),
  ],
  overlays: { polarization: true, brightness: 0.3 },
  figures: { reading: percent(12.5), angle: setting("middle", "axisDeg") },
  experiments: [
    { id: "after-last", changes: { middle: { x: 60 } }, answer: "none" },
    {
      id: "uneven",
      changes: { middle: { axisDeg: 20 } },
      answer: "less",
      figures: { turned: setting("middle", "axisDeg"), after: percent(5.16) },
    },
  ],
};
