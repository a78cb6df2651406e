import { percent, plain } from "../figures.js";
import { label, medium, ofIndex, source } from "../parts.js";

export default {
  tags: ["nature", "colour"],
  elements: [
    source("sun", { x: -20, wavelengthsNm: [440, 540, 630], rayCount: 3, beamWidthMm: 24 }),
    medium("air", { x: 80, thicknessMm: 160, widthMm: 40, ...ofIndex(1), scatterPerMm: 0.01 }),
  ],
  annotations: [label("air", [80, 30])],
  overlays: { light: "glow" },
  figures: { ratio: plain(4.2), blue: percent(2), red: percent(39) },
  experiments: [
    {
      id: "noon",
      changes: { air: { x: 8, thicknessMm: 16 } },
      answer: "white",
      figures: { after: percent(68) },
    },
    { id: "moon", changes: { air: { scatterPerMm: 0 } }, answer: "black" },
  ],
};
