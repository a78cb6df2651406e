import { deg, indexOf, percent } from "../figures.js";
import { BLUE, detector, medium, ofIndex, source } from "../parts.js";

export default {
  tags: ["totalReflection", "colour"],
  elements: [
    source("daylight", { y: 48, angleDeg: -90, wavelengthsNm: BLUE }),
    medium("sheet", {
      thicknessMm: 130,
      widthMm: 20,
      absorptionPerMm: 0.15,
      absorbBandNm: [400, 570],
      fluorescent: true,
      emissionNm: 605,
    }),
    detector("left-edge", { x: -65, angleDeg: 180 }),
    detector("right-edge", { x: 65 }),
  ],
  figures: {
    critical: deg(41.8),
    flat: percent(53.5),
    solid: percent(74.5),
    glow: percent(64),
    reading: percent(17.2),
  },
  experiments: [
    {
      id: "lower",
      changes: { sheet: ofIndex(1.1) },
      answer: "less",
      figures: { index: indexOf("sheet"), after: percent(9) },
    },
    {
      id: "aside",
      changes: { daylight: { x: 45 } },
      answer: "same",
      figures: { ratio: percent(97) },
    },
  ],
};
