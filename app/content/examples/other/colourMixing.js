import { setting } from "../figures.js";
import { aimedAt, past, screen, source } from "../parts.js";

const beam = (name, angleDeg, wavelengthNm) => [
  source(name, {
    ...aimedAt([0, 0], angleDeg, 80),
    wavelengthsNm: [wavelengthNm],
    rayCount: 9,
    beamWidthMm: 56,
  }),
  screen(`${name}-screen`, { ...past([0, 0], angleDeg, 80), lengthMm: 64 }),
];

export default {
  tags: ["basics", "colour", "eye"],
  elements: [...beam("red", 0, 635), ...beam("green", 120, 532), ...beam("blue", -120, 460)],
  overlays: { light: "glow" },
  figures: {
    red: setting("red", "wavelengthsNm"),
    green: setting("green", "wavelengthsNm"),
    blue: setting("blue", "wavelengthsNm"),
  },
  experiments: [
    { id: "no-blue", changes: { blue: { enabled: false } }, answer: "yellow" },
    { id: "no-green", changes: { green: { enabled: false } }, answer: "magenta" },
  ],
};
