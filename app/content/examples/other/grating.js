import { WHITE_LIGHT_NM } from "../../../../modules/materials/index.js";
import { deg, plain } from "../figures.js";
import { screen, slit, source } from "../parts.js";

export default {
  tags: ["waves", "colour"],
  elements: [
    source("lamp", { x: -40, wavelengthsNm: WHITE_LIGHT_NM }),
    slit("grating", { count: 600, pitchMm: 0.0016667, widthMm: 0.00083 }),
    screen("screen", { x: 100, lengthMm: 110 }),
  ],
  overlays: { equation: true, brightness: 1 },
  figures: { lines: plain(600), violet: deg(14.2), red: deg(24.3) },
  experiments: [
    {
      id: "coarse",
      changes: { grating: { pitchMm: 0.003 } },
      answer: "less",
      figures: { after: deg(13.2) },
    },
    { id: "more", changes: { grating: { count: 6000 } }, answer: "same" },
  ],
};
