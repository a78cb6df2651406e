import { apart, mm, plain, setting } from "../figures.js";
import { eye, GREEN, lens, object, RAY_DIAGRAM } from "../parts.js";

export default {
  tags: ["basics", "images", "eye"],
  elements: [
    object("object", { x: -45, heightMm: 15, wavelengthsNm: GREEN }),
    lens("lens", { widthMm: 130, idealFocalMm: 60 }),
    eye("eye", { x: 80, lengthMm: 6 }),
  ],
  overlays: RAY_DIAGRAM,
  upright: true,
  figures: {
    nearPoint: setting("eye", "nearPointMm"),
    u: apart("object", "lens"),
    f: setting("lens", "idealFocalMm"),
    v: mm(180),
    m: plain(4),
  },
  experiments: [
    { id: "nearer", changes: { object: { x: -30 } }, answer: "less", figures: { after: plain(2) } },
    {
      id: "outside",
      changes: { object: { x: -120 }, eye: { enabled: false } },
      answer: "realInverted",
    },
  ],
};
