import { apart, fineMm, setting } from "../figures.js";
import { screen, slit, source } from "../parts.js";

export default {
  tags: ["basics", "waves"],
  elements: [
    source("laser", { x: -50, wavelengthsNm: [633], coherenceMm: 20 }),
    slit("slits", { count: 2, pitchMm: 0.01, widthMm: 0.002, lengthMm: 100 }),
    screen("screen", { x: 200, lengthMm: 160 }),
  ],
  overlays: { light: "glow", equation: true, brightness: 0.6 },
  figures: {
    separation: setting("slits", "pitchMm"),
    wavelength: setting("laser", "wavelengthsNm"),
    distance: apart("slits", "screen"),
    spacing: fineMm(12.7),
  },
  experiments: [
    { id: "closer", changes: { slits: { pitchMm: 0.005 } }, answer: "more" },
    { id: "cover", changes: { slits: { count: 1 } }, answer: "brighter" },
  ],
};
