import { WHITE_LIGHT_NM } from "../../../../modules/materials/index.js";
import { deg, mm } from "../figures.js";
import { madeOf, prism, screen, source } from "../parts.js";

const DENSE_FLINT = { sideMm: 60, ...madeOf("sf11"), coated: true };

export default {
  tags: ["colour", "refraction"],
  elements: [
    source("lamp", { x: -50, y: 14, wavelengthsNm: WHITE_LIGHT_NM }),
    prism("first", { ...DENSE_FLINT, angleDeg: -34 }),
    prism("twin", { ...DENSE_FLINT, x: 58, y: -71, angleDeg: 146 }),
    screen("screen", { x: 135, y: -88, lengthMm: 40 }),
  ],
  figures: { fan: deg(9), band: mm(12) },
  experiments: [
    { id: "close", changes: { twin: { x: 38, y: -8 } }, answer: "less", figures: { after: mm(2) } },
    { id: "unlike", changes: { twin: madeOf("f2") }, answer: "no", figures: { spread: deg(2.8) } },
  ],
};
