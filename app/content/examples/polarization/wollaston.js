import { deg, forEach, percent, plain, setting } from "../figures.js";
import { crystal, detector, QUARTZ, source, YELLOW } from "../parts.js";

// The joint leans 20° from square.
// prettier-ignore
const WEDGE = { shape: "polygon", vertices: [[-12, -36], [23.103, -36], [-3.103, 36], [-12, 36]] };

export default {
  tags: ["refraction", "waves", "instruments"],
  elements: [
    source("lamp", { x: -46, wavelengthsNm: YELLOW }),
    crystal("front-wedge", { ...WEDGE, x: -10, axisDeg: 90 }),
    crystal("back-wedge", { ...WEDGE, x: 10, angleDeg: 180, axisDeg: 90, axisOutOfPlane: true }),
    detector("level", { x: 130, y: 8, lengthMm: 10 }),
    detector("upright", { x: 130, y: -8, lengthMm: 10 }),
  ],
  figures: { wedge: deg(20), fork: deg(7.2), reading: percent(45) },
  experiments: [
    {
      id: "linear",
      changes: { lamp: { polarization: "linear", polAngleDeg: 30 } },
      answer: "level",
      figures: { angle: setting("lamp", "polAngleDeg"), ratio: plain(3) },
    },
    {
      id: "quartz",
      changes: forEach(["front-wedge", "back-wedge"], QUARTZ),
      answer: "less",
      figures: { after: deg(0.4) },
    },
  ],
};
