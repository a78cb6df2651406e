import { plain, setting } from "../figures.js";
import { BLUE, glass, medium, screen, source, wall } from "../parts.js";

const DYE = {
  thicknessMm: 64,
  widthMm: 36,
  glass: glass("water"),
  absorptionPerMm: 0.06,
  absorbBandNm: [430, 510],
  fluorescent: true,
};

const row = (name, y, wavelengthsNm) => [
  source(`${name}-laser`, { x: -62, y, wavelengthsNm }),
  medium(`${name}-tank`, { ...DYE, y, emissionNm: 520 }),
  screen(`${name}-screen`, { x: 62, y, lengthMm: 24 }),
];

export default {
  tags: ["colour"],
  elements: [
    ...row("blue", 30, BLUE),
    wall("divider", { angleDeg: 90, lengthMm: 150 }),
    ...row("red", -30, [633]),
  ],
  figures: {
    blue: setting("blue-laser", "wavelengthsNm"),
    green: setting("blue-tank", "emissionNm"),
    red: setting("red-laser", "wavelengthsNm"),
    blueEnergy: plain(2.64),
    greenEnergy: plain(2.38),
    redEnergy: plain(1.96),
  },
  experiments: [
    { id: "absorb", changes: { "red-tank": { absorbBandNm: [430, 700] } }, answer: "no" },
    {
      id: "bright",
      changes: { "red-laser": { power: 5 }, "red-tank": { absorbBandNm: [430, 700] } },
      answer: "no",
    },
  ],
};
