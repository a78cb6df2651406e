import { forEach, percent, sizeOf } from "../figures.js";
import { detector, GREEN, medium, source } from "../parts.js";

export default {
  tags: ["reflection", "waves"],
  elements: [
    source("lamp", { x: -72, wavelengthsNm: GREEN }),
    ...[-24, -8, 8, 24].map((x, i) =>
      medium(`plate-${i + 1}`, { x, angleDeg: -56.31, thicknessMm: 3, widthMm: 90 }),
    ),
    detector("detector", { x: 80, lengthMm: 70 }),
  ],
  overlays: { brightness: 0.3 },
  figures: {
    angle: sizeOf("plate-1", "angleDeg"),
    loss: percent(14.8),
    reading: percent(69.6),
    simple: percent(57),
    degree: percent(44),
  },
  experiments: [
    {
      id: "one",
      changes: forEach(["plate-2", "plate-3", "plate-4"], { enabled: false }),
      answer: "less",
      figures: { after: percent(15) },
    },
    { id: "linear", changes: { lamp: { polarization: "linear" } }, answer: "all" },
  ],
};
