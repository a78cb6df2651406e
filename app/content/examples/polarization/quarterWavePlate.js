import { percent, setting } from "../figures.js";
import { detector, GREEN, polarizer, source, wavePlate } from "../parts.js";

export default {
  tags: ["waves"],
  elements: [
    source("laser", {
      x: -48,
      wavelengthsNm: GREEN,
      rayCount: 6,
      beamWidthMm: 70,
      polarization: "linear",
    }),
    wavePlate("plate", { axisDeg: 45, lengthMm: 86 }),
    polarizer("analyzer", { x: 48, axisDeg: 90, lengthMm: 86 }),
    detector("detector", { x: 96, lengthMm: 78 }),
  ],
  overlays: { polarization: true },
  figures: { axis: setting("plate", "axisDeg"), reading: percent(50) },
  experiments: [
    { id: "analyzer", changes: { analyzer: { axisDeg: 0 } }, answer: "same" },
    { id: "aligned", changes: { plate: { axisDeg: 0 } }, answer: "none" },
  ],
};
