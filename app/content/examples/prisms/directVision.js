import { WHITE_LIGHT_NM } from "../../../../modules/materials/index.js";
import { deg, setting } from "../figures.js";
import { label, madeOf, prism, screen, source } from "../parts.js";

const CROWN = { ...madeOf("n-bk7"), sideMm: 40, coated: true };
const FLINT = { angleDeg: 180, sideMm: 40, coated: true };

// Each fat crown shares a whole face with the fat flint, closely enough to be cemented to it.
const fatCrown = (id, side) =>
  prism(id, { ...CROWN, x: side * 25.80298, y: -11.38068, angleDeg: side * -6.8, apexDeg: 76.4 });

export default {
  tags: ["colour", "instruments"],
  elements: [
    source("upper-lamp", { x: -72, y: 44, wavelengthsNm: WHITE_LIGHT_NM }),
    source("lower-lamp", { x: -72, y: -4.5, wavelengthsNm: WHITE_LIGHT_NM }),
    prism("crown", { ...CROWN, x: -4, y: 37.4, apexDeg: 10 }),
    prism("flint", { ...FLINT, x: 4, y: 50.6, apexDeg: 8.3, ...madeOf("f2") }),
    fatCrown("front-crown", -1),
    prism("fat-flint", { ...FLINT, apexDeg: 90, ...madeOf("sf11") }),
    fatCrown("back-crown", 1),
    screen("screen", { x: 130, y: 17, lengthMm: 100 }),
  ],
  annotations: [label("crown", [-28, 60]), label("flint", [24, 60])],
  figures: {
    crown: setting("crown", "apexDeg"),
    flint: setting("flint", "apexDeg"),
    turn: deg(5.2),
    thinFan: deg(0.13),
    fan: deg(7),
  },
  experiments: [
    {
      id: "thinner",
      changes: { flint: { apexDeg: 4.6 } },
      answer: "turned",
      figures: { deviation: deg(2.3) },
    },
    {
      id: "lighter",
      changes: { "fat-flint": madeOf("sf2") },
      answer: "crown",
      figures: { deviation: deg(22) },
    },
  ],
};
