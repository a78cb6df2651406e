import { headingDeg } from "../../../../modules/basics/index.js";
import { apart, mm, plain, setting } from "../figures.js";
import { CYAN, GREEN, RED, screen, slit, source, YELLOW } from "../parts.js";

const lamp = (id, y, wavelengthsNm) =>
  source(id, {
    x: -150,
    y,
    angleDeg: headingDeg([-150, y], [0, 0]),
    wavelengthsNm,
    rayCount: 3,
    spreadDeg: 8,
  });

export default {
  tags: ["basics", "shadows", "images"],
  elements: [
    lamp("red", 60, RED),
    lamp("yellow", 30, YELLOW),
    lamp("green", 0, GREEN),
    lamp("cyan", -30, CYAN),
    lamp("violet", -60, [420]),
    slit("pinhole", { widthMm: 3, lengthMm: 54 }),
    screen("screen", { x: 50, lengthMm: 90 }),
  ],
  overlays: { light: "glow" },
  upright: true,
  figures: {
    height: setting("yellow", "y"),
    u: apart("green", "pinhole"),
    v: apart("pinhole", "screen"),
    image: mm(10),
  },
  experiments: [
    { id: "longer", changes: { screen: { x: 100 } }, answer: "more", figures: { after: mm(20) } },
    {
      id: "wide",
      changes: { pinhole: { widthMm: 30 } },
      answer: "blurred",
      figures: { gain: plain(7.5) },
    },
  ],
};
