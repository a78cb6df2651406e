import { tessar } from "../../designs/index.js";
import { indexOf, mm, setting } from "../figures.js";
import { BLUE, GREEN, RED } from "../parts.js";
import { camera } from "./camera.js";

const SLANTED = { pupilX: 11.8, beamWidthMm: 9, rayCount: 3 };

export default {
  tags: ["instruments", "aberrations"],
  elements: camera(tessar, {
    widthsMm: [22, 16, 19, 19],
    stop: { widthMm: 12, lengthMm: 26 },
    sensorMm: 46,
    startX: -26,
    bundles: [
      { id: "centre", wavelengthsNm: GREEN, beamWidthMm: 14, rayCount: 3 },
      { ...SLANTED, id: "rising", wavelengthsNm: BLUE, fieldDeg: 22 },
      { ...SLANTED, id: "falling", wavelengthsNm: RED, fieldDeg: -22 },
    ],
  }),
  upright: true,
  figures: {
    field: setting("rising", "angleDeg"),
    first: indexOf("lens-3"),
    second: indexOf("lens-4"),
    f: mm(52.03),
    depth: mm(20),
  },
  experiments: [
    {
      id: "flat",
      changes: { "lens-3": { r2Mm: null }, "lens-4": { r1Mm: null } },
      answer: "no",
      figures: { gap: mm(2.4) },
    },
    { id: "sensor", changes: { sensor: { x: 66 } }, answer: "more", figures: { after: mm(0.9) } },
  ],
};
