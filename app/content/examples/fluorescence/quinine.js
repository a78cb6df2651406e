import { percent, setting } from "../figures.js";
import { detector, glass, label, medium, source } from "../parts.js";

// prettier-ignore
const TUMBLER = [[-24, -40], [24, -40], [32, 40], [-32, 40]];

export default {
  tags: ["colour"],
  elements: [
    source("ultraviolet", { x: -58, wavelengthsNm: [350] }),
    medium("tonic", {
      shape: "polygon",
      vertices: TUMBLER,
      glass: glass("water"),
      absorptionPerMm: 0.05,
      absorbBandNm: [290, 385],
      fluorescent: true,
      emissionNm: 450,
      quantumYield: 0.55,
    }),
    detector("detector", { x: 58, y: 4, lengthMm: 14 }),
  ],
  annotations: [label("ultraviolet", [-52, 10]), label("tonicWater", [0, 47])],
  overlays: { brightness: 0.8 },
  figures: {
    absorbed: setting("ultraviolet", "wavelengthsNm"),
    emitted: setting("tonic", "emissionNm"),
    yield: setting("tonic", "quantumYield"),
    returned: percent(43),
  },
  experiments: [
    {
      id: "shorter",
      changes: { ultraviolet: { wavelengthsNm: [300] } },
      answer: "same",
      figures: { wavelength: setting("ultraviolet", "wavelengthsNm") },
    },
    { id: "strong", changes: { tonic: { absorptionPerMm: 0.3 } }, answer: "entry" },
  ],
};
