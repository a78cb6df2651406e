import { percent } from "../figures.js";
import { BLUE, fanningFrom, GREEN, label, lens, RED, screen, source, wall } from "../parts.js";

const lampAt = (y) => ({ ...fanningFrom([-100, y], [0, -36], [0, 36]), rayCount: 6 });

export default {
  tags: ["basics", "images"],
  elements: [
    source("middle", { ...lampAt(0), wavelengthsNm: GREEN }),
    source("top", { ...lampAt(36), wavelengthsNm: RED }),
    source("bottom", { ...lampAt(-36), wavelengthsNm: BLUE }),
    wall("card", { x: -5, y: 26, lengthMm: 52 }),
    lens("lens", { widthMm: 90, idealFocalMm: 50 }),
    screen("screen", { x: 100, lengthMm: 100 }),
  ],
  annotations: [label("card", [-5, 61])],
  overlays: { light: "glow" },
  upright: true,
  figures: { passed: percent(50) },
  experiments: [
    { id: "middle", changes: { card: { y: 0 } }, answer: "all" },
    { id: "late", changes: { card: { x: 95, y: 30 } }, answer: "blue" },
  ],
};
