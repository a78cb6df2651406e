import { LAMP_LINES_NM } from "../../../../modules/materials/index.js";
import { nm } from "../figures.js";
import { aimedAt, lens, madeOf, past, prism, screen, source } from "../parts.js";

const [ENTRY, EXIT] = [[-18.7, 8], [18.7, 8]]; // prettier-ignore
const [IN_DEG, OUT_DEG] = [35, -35];

export default {
  tags: ["colour", "instruments"],
  elements: [
    source("lamp", {
      ...aimedAt(ENTRY, IN_DEG, 80),
      wavelengthsNm: LAMP_LINES_NM.mercury,
      rayCount: 3,
      spreadDeg: 16,
    }),
    lens("collimator", { ...aimedAt(ENTRY, IN_DEG, 40), widthMm: 26, idealFocalMm: 40 }),
    prism("prism", { sideMm: 70, ...madeOf("sf11"), coated: true }),
    lens("focusing-lens", { ...past(EXIT, OUT_DEG, 40), widthMm: 32, idealFocalMm: 110 }),
    screen("screen", { ...past(EXIT, OUT_DEG, 150), lengthMm: 44 }),
  ],
  overlays: { brightness: 0.4 },
  figures: {
    violet: nm(405),
    blue: nm(436),
    green: nm(546),
    yellow: nm(577),
    otherYellow: nm(579),
  },
  experiments: [
    { id: "hydrogen", changes: { lamp: { wavelengthsNm: LAMP_LINES_NM.hydrogen } }, answer: "red" },
    { id: "unfocused", changes: { "focusing-lens": { enabled: false } }, answer: "bands" },
  ],
};
