import { apart, mm, plain, setting } from "../figures.js";
import { lens, object, ORANGE, RAY_DIAGRAM, screen } from "../parts.js";

export default {
  tags: ["basics", "images"],
  elements: [
    object("object", { x: -150, heightMm: 48, wavelengthsNm: ORANGE }),
    lens("lens", { widthMm: 210, idealFocalMm: 100 }),
    screen("screen", { x: 300, lengthMm: 230 }),
  ],
  overlays: RAY_DIAGRAM,
  upright: true,
  figures: {
    u: apart("object", "lens"),
    f: setting("lens", "idealFocalMm"),
    v: mm(300),
    m: plain(2),
  },
  experiments: [
    { id: "further", changes: { object: { x: -200 } }, answer: "less", figures: { v: mm(200) } },
    { id: "at-focus", changes: { object: { x: -100 } }, answer: "parallel" },
  ],
};
