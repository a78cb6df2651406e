import { WHITE_LIGHT_NM } from "../../../../modules/materials/index.js";
import { deg, indexOf } from "../figures.js";
import { along, madeOf, medium, protractor, source } from "../parts.js";

const HEXAGON = [0, 60, 120, 180, 240, 300].map((degrees) => along([0, 0], degrees, 14));

const iceCrystal = (id, place) =>
  medium(id, { ...place, shape: "polygon", vertices: HEXAGON, ...madeOf("ice") });

const BEND = [1.42, 7.5];

export default {
  tags: ["nature", "refraction", "colour"],
  elements: [
    source("sun", { x: -60, y: 7.5, wavelengthsNm: WHITE_LIGHT_NM, rayCount: 5, beamWidthMm: 100 }),
    iceCrystal("ice-1", { x: 36, y: 50, angleDeg: 3 }),
    iceCrystal("ice-2", { x: 18, y: 25, angleDeg: -4 }),
    iceCrystal("ice-3", { angleDeg: -11 }),
    iceCrystal("ice-4", { x: -18, y: -25, angleDeg: -19 }),
    iceCrystal("ice-5", { x: -36, y: -50, angleDeg: -27 }),
  ],
  annotations: [protractor(along(BEND, 0, 70), BEND, along(BEND, -21.83, 70))],
  overlays: { brightness: -0.5 },
  figures: {
    apex: deg(60),
    range: deg(30),
    spread: deg(2),
    index: indexOf("ice-3"),
    least: deg(21.83),
    red: deg(21.6),
    violet: deg(22.5),
  },
  experiments: [
    {
      id: "spin",
      changes: { "ice-3": { angleDeg: -20 } },
      answer: "more",
      figures: { after: deg(22.5) },
    },
    {
      id: "glass",
      changes: { "ice-3": madeOf("fused-silica") },
      answer: "more",
      figures: { after: deg(34) },
    },
  ],
};
