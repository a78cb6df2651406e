import { apart, deg, fineMm, setting } from "../figures.js";
import { screen, slit, source } from "../parts.js";

export default {
  tags: ["waves"],
  elements: [
    source("laser", { x: -40, wavelengthsNm: [532], coherenceMm: 20 }),
    slit("slit", { widthMm: 0.005, lengthMm: 80 }),
    screen("screen", { x: 150, lengthMm: 130 }),
  ],
  overlays: { light: "glow", equation: true, brightness: 0.6 },
  figures: {
    width: setting("slit", "widthMm"),
    wavelength: setting("laser", "wavelengthsNm"),
    angle: deg(6.11),
    distance: apart("slit", "screen"),
    central: fineMm(32),
  },
  experiments: [
    { id: "narrow", changes: { slit: { widthMm: 0.0025 } }, answer: "more" },
    {
      id: "red",
      changes: { laser: { wavelengthsNm: [650] } },
      answer: "more",
      figures: { after: fineMm(39) },
    },
  ],
};
