import { apart, mm, setting } from "../figures.js";
import { screen, source, wall, YELLOW } from "../parts.js";

export default {
  tags: ["basics", "shadows"],
  elements: [
    source("lamp", { wavelengthsNm: YELLOW, rayCount: 16, spreadDeg: 48 }),
    wall("card", { x: 60, lengthMm: 20 }),
    screen("screen", { x: 150, lengthMm: 140 }),
  ],
  overlays: { light: "glow" },
  upright: true,
  figures: {
    card: setting("card", "lengthMm"),
    near: apart("lamp", "card"),
    far: apart("lamp", "screen"),
    shadow: mm(50),
  },
  experiments: [
    { id: "nearer", changes: { card: { x: 30 } }, answer: "more", figures: { after: mm(100) } },
    { id: "brighter", changes: { lamp: { power: 3 } }, answer: "same" },
  ],
};
