import { apart, mm, plain, sizeOf } from "../figures.js";
import { mirror, object, RAY_DIAGRAM, RED } from "../parts.js";

export default {
  tags: ["basics", "reflection", "images"],
  elements: [
    object("object", { x: -300, heightMm: 64, wavelengthsNm: RED }),
    mirror("mirror", { lengthMm: 150, curvatureMm: -200, ideal: true, opaqueBack: true }),
  ],
  overlays: RAY_DIAGRAM,
  upright: true,
  figures: {
    radius: sizeOf("mirror", "curvatureMm"),
    f: mm(100),
    u: apart("object", "mirror"),
    v: mm(150),
    m: plain(0.5),
  },
  experiments: [
    { id: "centre", changes: { object: { x: -200 } }, answer: "same" },
    {
      id: "inside",
      changes: { object: { x: -50, heightMm: 32 } },
      answer: "magnified",
      figures: { larger: plain(2) },
    },
  ],
};
