import { percent, setting } from "../figures.js";
import { aimedAt, detector, mirror, past, polarizer, source, wavePlate, YELLOW } from "../parts.js";

/** A lamp that looks at its own reflection through a polarizer. */
const row = (name, y) => [
  source(`${name}-lamp`, { ...aimedAt([0, y], -8, 120), wavelengthsNm: YELLOW }),
  polarizer(`${name}-polarizer`, { x: -62, y, lengthMm: 36 }),
  mirror(`${name}-mirror`, { y, lengthMm: 36, opaqueBack: true }),
  detector(`${name}-detector`, { ...past([0, y], -172, 120), lengthMm: 12 }),
];

export default {
  tags: ["waves", "reflection"],
  elements: [
    ...row("trap", 32),
    wavePlate("plate", { x: -30, y: 32, axisDeg: 45, lengthMm: 30 }),
    ...row("plain", -32),
  ],
  overlays: { arrows: true, brightness: 0.3 },
  figures: { plain: percent(50), trapped: percent(0), axis: setting("plate", "axisDeg") },
  experiments: [
    {
      id: "twist",
      changes: { plate: { axisDeg: 20 } },
      answer: "some",
      figures: { turned: setting("plate", "axisDeg"), after: percent(29.3) },
    },
    { id: "double", changes: { plate: { retardanceDeg: 180 } }, answer: "all" },
  ],
};
