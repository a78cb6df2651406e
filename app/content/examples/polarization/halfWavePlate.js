import { percent, setting } from "../figures.js";
import { detector, label, ORANGE, polarizer, source, wavePlate } from "../parts.js";

const LASER = {
  x: -64,
  wavelengthsNm: ORANGE,
  rayCount: 4,
  beamWidthMm: 22,
  polarization: "linear",
};

export default {
  tags: ["waves"],
  elements: [
    source("turned", { ...LASER, y: 28 }),
    source("filtered", { ...LASER, y: -28 }),
    wavePlate("plate", { y: 28, axisDeg: 22.5, retardanceDeg: 180, lengthMm: 32 }),
    polarizer("polarizer", { y: -28, axisDeg: 45, lengthMm: 32 }),
    detector("after-plate", { x: 64, y: 28, lengthMm: 28 }),
    detector("after-polarizer", { x: 64, y: -28, lengthMm: 28 }),
  ],
  annotations: [label("wavePlate", [30, 48]), label("polarizer", [28, -8])],
  overlays: { polarization: true },
  figures: {
    turn: setting("polarizer", "axisDeg"),
    filtered: percent(50),
    axis: setting("plate", "axisDeg"),
    turned: percent(100),
  },
  experiments: [
    { id: "polarizer", changes: { polarizer: { axisDeg: 90 } }, answer: "none" },
    {
      id: "plate",
      changes: { plate: { axisDeg: 45 } },
      answer: "all",
      figures: { newAxis: setting("plate", "axisDeg") },
    },
  ],
};
