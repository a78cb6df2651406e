import { dioptres, mm, setting } from "../figures.js";
import { aimedAt, lens, screen, source, YELLOW } from "../parts.js";

export default {
  tags: ["basics", "refraction", "images"],
  elements: [
    source("beam", { x: -100, wavelengthsNm: YELLOW, rayCount: 9, beamWidthMm: 88 }),
    lens("lens", { widthMm: 110, idealFocalMm: 80 }),
    screen("screen", { x: 140, lengthMm: 130 }),
  ],
  overlays: { axis: true, arrows: true },
  figures: { f: setting("lens", "idealFocalMm"), power: dioptres(12.5) },
  experiments: [
    {
      id: "stronger",
      changes: { lens: { idealFocalMm: 40 } },
      answer: "less",
      figures: { after: mm(40) },
    },
    {
      id: "tilt",
      changes: { beam: aimedAt([0, 0], -12, 100) },
      answer: "beside",
      figures: { offset: mm(17) },
    },
  ],
};
