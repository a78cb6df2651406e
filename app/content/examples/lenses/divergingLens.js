import { apart, mm, plain, setting } from "../figures.js";
import { CYAN, lens, object, RAY_DIAGRAM } from "../parts.js";

export default {
  tags: ["basics", "images"],
  elements: [
    object("object", { x: -150, heightMm: 64, wavelengthsNm: CYAN }),
    lens("lens", { widthMm: 150, idealFocalMm: -100 }),
  ],
  overlays: RAY_DIAGRAM,
  upright: true,
  figures: {
    u: apart("object", "lens"),
    f: setting("lens", "idealFocalMm"),
    v: mm(60),
    m: plain(0.4),
  },
  experiments: [
    {
      id: "close",
      changes: { object: { x: -25 } },
      answer: "diminished",
      figures: { m: plain(0.8) },
    },
    {
      id: "stronger",
      changes: { lens: { idealFocalMm: -50 } },
      answer: "less",
      figures: { newF: setting("lens", "idealFocalMm"), after: plain(0.25) },
    },
  ],
};
