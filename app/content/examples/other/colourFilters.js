import { filter, screen, source } from "../parts.js";

export default {
  tags: ["basics", "colour"],
  elements: [
    source("lamp", { x: -40, wavelengthsNm: [460, 532, 635], rayCount: 9, beamWidthMm: 88 }),
    filter("first", { y: 17, lengthMm: 64, passBandNm: [500, 780] }),
    filter("second", { x: 40, y: -17, lengthMm: 64, passBandNm: [380, 570] }),
    screen("screen", { x: 100, lengthMm: 100 }),
  ],
  overlays: { light: "glow" },
  experiments: [
    { id: "blue", changes: { second: { passBandNm: [380, 495] } }, answer: "none" },
    {
      id: "magenta",
      changes: { second: { passBandNm: [496, 599], invertBand: true } },
      answer: "red",
    },
  ],
};
