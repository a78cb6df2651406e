import { apart, mm, plain } from "../figures.js";
import { CYAN, mirror, object, RAY_DIAGRAM } from "../parts.js";

export default {
  tags: ["basics", "reflection", "images"],
  elements: [
    object("object", { x: -150, heightMm: 64, wavelengthsNm: CYAN }),
    mirror("mirror", { lengthMm: 150, curvatureMm: 200, ideal: true, opaqueBack: true }),
  ],
  overlays: RAY_DIAGRAM,
  upright: true,
  figures: { f: mm(100), u: apart("object", "mirror"), v: mm(60), m: plain(0.4) },
  experiments: [
    { id: "far", changes: { object: { x: -400 } }, answer: "inside", figures: { newV: mm(80) } },
    {
      id: "curved",
      changes: { mirror: { curvatureMm: 100 } },
      answer: "less",
      figures: { after: plain(0.25) },
    },
  ],
};
