import { WHITE_LIGHT_NM } from "../../../../modules/materials/index.js";
import { doubleGauss } from "../../designs/index.js";
import { mm, percent, sizeOf } from "../figures.js";
import { BLUE, ofIndex, YELLOW } from "../parts.js";
import { camera } from "./camera.js";

export default {
  tags: ["instruments", "aberrations"],
  elements: camera(doubleGauss, {
    widthsMm: [58, 50, 41, 41, 43, 48],
    stop: { widthMm: 32.3, lengthMm: 39.6 },
    sensorMm: 74,
    startX: -78,
    bundles: [
      { id: "centre", wavelengthsNm: BLUE, beamWidthMm: 48, rayCount: 7 },
      { id: "falling", wavelengthsNm: YELLOW, beamWidthMm: 24, fieldDeg: -18, pupilX: 46.9 },
    ],
  }),
  upright: true,
  figures: { field: sizeOf("falling", "angleDeg"), f: mm(100.6), distortion: percent(0.6) },
  experiments: [
    {
      id: "white",
      changes: { falling: { wavelengthsNm: WHITE_LIGHT_NM } },
      answer: "point",
      figures: { gap: mm(0.2) },
    },
    {
      id: "unbalance",
      changes: { falling: { wavelengthsNm: WHITE_LIGHT_NM }, "lens-6": ofIndex(1.6) },
      answer: "more",
      figures: { after: mm(0.6) },
    },
  ],
};
