import { mm, setting } from "../figures.js";
import { lens, medium, mirror, screen, source, wall } from "../parts.js";

export default {
  tags: ["waves"],
  elements: [
    source("lamp", {
      y: 44,
      angleDeg: -90,
      wavelengthsNm: [589],
      rayCount: 8,
      beamWidthMm: 36,
      coherenceMm: 2,
    }),
    mirror("splitter", { angleDeg: -45, lengthMm: 58, reflectance: 0.5 }),
    lens("lens", { x: -33, widthMm: 44, thicknessMm: 6, r1Mm: 100_000, r2Mm: null }),
    medium("plate", { x: -41, thicknessMm: 10, widthMm: 50, absorptionPerMm: 1 }),
    wall("beam-stop", { y: -36, angleDeg: 90, lengthMm: 44 }),
    screen("screen", { x: 80, lengthMm: 44 }),
  ],
  overlays: { light: "glow", brightness: 1 },
  figures: { wavelength: setting("lamp", "wavelengthsNm"), first: mm(7.7), fourth: mm(15.3) },
  experiments: [
    {
      id: "blue",
      changes: { lamp: { wavelengthsNm: [450] } },
      answer: "less",
      figures: { after: mm(6.7) },
    },
    {
      id: "flatter",
      changes: { lens: { r1Mm: 400_000 } },
      answer: "more",
      figures: { after: mm(15.3) },
    },
  ],
};
