import { deg, forEach, setting } from "../figures.js";
import { aimedAt, screen, slit, source, YELLOW } from "../parts.js";

const star = (id, angleDeg) =>
  source(id, { ...aimedAt([0, 0], angleDeg, 60), wavelengthsNm: YELLOW });

export default {
  tags: ["waves", "instruments"],
  elements: [
    star("first-star", 9),
    star("second-star", -9),
    slit("aperture", { widthMm: 0.004, lengthMm: 60 }),
    screen("sensor", { x: 120, lengthMm: 120 }),
  ],
  overlays: { light: "glow" },
  figures: {
    width: setting("aperture", "widthMm"),
    wavelength: setting("first-star", "wavelengthsNm"),
    limit: deg(8.45),
    separation: deg(18),
  },
  experiments: [
    {
      id: "narrow",
      changes: { aperture: { widthMm: 0.0014 } },
      answer: "merged",
      figures: { narrow: setting("aperture", "widthMm") },
    },
    {
      id: "blue",
      changes: forEach(["first-star", "second-star"], { wavelengthsNm: [440] }),
      answer: "less",
    },
  ],
};
