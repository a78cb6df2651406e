import { percent, setting } from "../figures.js";
import { glass, medium, screen, source } from "../parts.js";

// prettier-ignore
const FLASK = [[-26, -34], [26, -34], [26, 20], [8, 34], [8, 48], [-8, 48], [-8, 34], [-26, 20]];

export default {
  tags: ["colour", "nature"],
  elements: [
    source("violet-blue", { x: -64, y: 6, wavelengthsNm: [429] }),
    source("green", { x: -64, y: -14, wavelengthsNm: [545] }),
    medium("extract", {
      shape: "polygon",
      vertices: FLASK,
      glass: glass("ethanol"),
      absorptionPerMm: 0.06,
      absorbBandNm: [369, 464],
      fluorescent: true,
      emissionNm: 666,
      quantumYield: 0.32,
    }),
    screen("screen", { x: 64 }),
  ],
  overlays: { brightness: 0.5 },
  figures: {
    absorbed: setting("violet-blue", "wavelengthsNm"),
    emitted: setting("extract", "emissionNm"),
    yield: setting("extract", "quantumYield"),
    returned: percent(21),
  },
  experiments: [
    { id: "blue", changes: { green: { wavelengthsNm: [460] } }, answer: "red" },
    {
      id: "living",
      changes: { extract: { quantumYield: 0.02 } },
      answer: "less",
      figures: { after: percent(1.3) },
    },
  ],
};
