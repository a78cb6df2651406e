import { sonnarF2 } from "../../designs/index.js";
import { forEach, mm, percent, plain } from "../figures.js";
import { CYAN, RED } from "../parts.js";
import { camera } from "./camera.js";

export default {
  tags: ["instruments", "aberrations"],
  elements: camera(sonnarF2, {
    widthsMm: [57, 50, 47, 44, 33, 33],
    stop: { widthMm: 30, lengthMm: 33.5 },
    sensorMm: 74,
    startX: -72,
    bundles: [
      { id: "centre", wavelengthsNm: RED, beamWidthMm: 49, rayCount: 7 },
      { id: "rising", wavelengthsNm: CYAN, beamWidthMm: 22, fieldDeg: 18, pupilX: 51.7 },
    ],
  }),
  upright: true,
  figures: { f: mm(100), number: plain(2) },
  experiments: [
    {
      id: "bare",
      changes: forEach(["lens-1", "lens-2", "lens-3", "lens-4", "lens-5", "lens-6"], {
        coated: false,
      }),
      answer: "twoThirds",
      figures: { passed: percent(69) },
    },
    {
      id: "stop",
      changes: { stop: { widthMm: 15 } },
      answer: "more",
      figures: { after: plain(4) },
    },
  ],
};
