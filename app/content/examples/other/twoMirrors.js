import { deg, plain } from "../figures.js";
import { mirror, past, source, YELLOW } from "../parts.js";

export default {
  tags: ["reflection", "images"],
  elements: [
    source("candle", { y: 50, angleDeg: 10, wavelengthsNm: YELLOW, rayCount: 18, spreadDeg: 360 }),
    mirror("right-mirror", {
      ...past([0, 0], 60, 50),
      angleDeg: -30,
      lengthMm: 100,
      opaqueBack: true,
    }),
    mirror("left-mirror", {
      ...past([0, 0], 120, 50),
      angleDeg: -150,
      lengthMm: 100,
      opaqueBack: true,
    }),
  ],
  overlays: { images: true },
  figures: { angle: deg(60), images: plain(5) },
  experiments: [
    {
      id: "square",
      changes: { "right-mirror": { x: 43.301, y: 25, angleDeg: -60 } },
      answer: "three",
    },
    { id: "aside", changes: { candle: { x: 15 } }, answer: "same" },
  ],
};
