import { designElements } from "../../designElements.js";
import { plossl } from "../../designs/index.js";
import { deg, mm, setting } from "../figures.js";
import { BLUE, GREEN, label, RED, slit, source } from "../parts.js";

const starImage = (y) => ({ x: 2.54, y, rayCount: 5, spreadDeg: 11 });

export default {
  tags: ["instruments", "eye"],
  elements: [
    source("centre-star", { ...starImage(0), wavelengthsNm: GREEN }),
    source("upper-star", { ...starImage(8), wavelengthsNm: RED }),
    source("lower-star", { ...starImage(-8), wavelengthsNm: BLUE }),
    ...designElements(plossl, { widthsMm: [26, 26, 26, 26] }).lenses,
    slit("pupil", { x: 58, widthMm: 7, lengthMm: 22 }),
  ],
  annotations: [label("yourPupil", [58, 14])],
  upright: true,
  figures: { f: mm(25.4), height: setting("upper-star", "y"), angle: deg(18), relief: mm(17) },
  experiments: [
    { id: "back", changes: { pupil: { x: 78 } }, answer: "middle" },
    { id: "small", changes: { pupil: { widthMm: 3 } }, answer: "all" },
  ],
};
