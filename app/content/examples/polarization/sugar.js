import { WHITE_LIGHT_NM } from "../../../../modules/materials/index.js";
import { deg, setting } from "../figures.js";
import { medium, ofIndex, polarizer, screen, source } from "../parts.js";

// A syrup that is 60% sucrose by mass.
const SYRUP = { ...ofIndex(1.442), rotationDegPerMm: 0.51, widthMm: 70 };

const row = (name, y, thicknessMm) => [
  source(`${name}-lamp`, {
    x: -90,
    y,
    wavelengthsNm: WHITE_LIGHT_NM,
    rayCount: 3,
    beamWidthMm: 44,
  }),
  medium(name, { ...SYRUP, x: thicknessMm / 2, y, thicknessMm }),
];

export default {
  tags: ["colour", "waves"],
  elements: [
    ...row("short", 120, 210),
    ...row("middle", 0, 290),
    ...row("long", -120, 390),
    polarizer("polarizer", { x: -35, lengthMm: 340 }),
    polarizer("analyzer", { x: 420, axisDeg: 90, lengthMm: 340 }),
    screen("screen", { x: 590, lengthMm: 340 }),
  ],
  overlays: { light: "glow" },
  figures: { length: setting("short", "thicknessMm"), yellow: deg(107), blue: deg(176) },
  experiments: [
    {
      id: "water",
      changes: { middle: { ...ofIndex(1.333), rotationDegPerMm: 0 } },
      answer: "none",
    },
    { id: "parallel", changes: { analyzer: { axisDeg: 0 } }, answer: "blue" },
  ],
};
