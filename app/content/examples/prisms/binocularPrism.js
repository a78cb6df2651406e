import { deg, percent } from "../figures.js";
import { BLUE, detector, GREEN, madeOf, prism, RED, source } from "../parts.js";

export default {
  tags: ["totalReflection", "instruments"],
  elements: [
    source("top-ray", { x: -60, y: 30, wavelengthsNm: RED }),
    source("middle-ray", { x: -60, y: 21, wavelengthsNm: GREEN }),
    source("bottom-ray", { x: -60, y: 12, wavelengthsNm: BLUE }),
    prism("prism", { angleDeg: -90, apexDeg: 90, sideMm: 60 }),
    detector("detector", { x: -60, y: -21, angleDeg: 180, lengthMm: 8 }),
  ],
  overlays: { arrows: true },
  figures: { critical: deg(41.8), incidence: deg(45), loss: percent(4), reading: percent(92.3) },
  experiments: [
    {
      id: "water",
      changes: { prism: madeOf("water") },
      answer: "leaves",
      figures: { waterCritical: deg(48.6) },
    },
    { id: "rock", changes: { prism: { angleDeg: -87 } }, answer: "same" },
  ],
};
