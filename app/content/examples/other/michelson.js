import { apart, nm, percent, setting } from "../figures.js";
import { detector, mirror, source } from "../parts.js";

const MIRROR = { lengthMm: 34, opaqueBack: true };

export default {
  tags: ["waves", "instruments"],
  elements: [
    source("laser", {
      x: -70,
      wavelengthsNm: [532],
      rayCount: 4,
      beamWidthMm: 16,
      coherenceMm: 20,
    }),
    mirror("splitter", { angleDeg: 45, reflectance: 0.5 }),
    mirror("moving-mirror", { ...MIRROR, x: 56 }),
    mirror("fixed-mirror", { ...MIRROR, y: -56, angleDeg: -90 }),
    detector("detector", { y: 44, angleDeg: 90, lengthMm: 26 }),
  ],
  overlays: { light: "glow" },
  figures: {
    wavelength: setting("laser", "wavelengthsNm"),
    arm: apart("splitter", "moving-mirror"),
    reading: percent(100),
  },
  experiments: [
    {
      id: "quarter",
      changes: { "moving-mirror": { x: 56.000133 } },
      answer: "none",
      figures: { step: nm(133) },
    },
    {
      id: "one-arm",
      changes: { "fixed-mirror": { enabled: false } },
      answer: "quarter",
      figures: { after: percent(25) },
    },
  ],
};
