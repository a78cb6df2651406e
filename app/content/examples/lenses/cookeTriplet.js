import { cookeTriplet } from "../../designs/index.js";
import { mm, setting } from "../figures.js";
import { BLUE, GREEN, RED } from "../parts.js";
import { camera } from "./camera.js";

export default {
  tags: ["instruments", "aberrations"],
  elements: camera(cookeTriplet, {
    widthsMm: [22, 16, 19],
    stop: { widthMm: 11.9, lengthMm: 26 },
    sensorMm: 44,
    startX: -34,
    bundles: [
      { id: "centre", wavelengthsNm: GREEN, beamWidthMm: 14 },
      { id: "rising", wavelengthsNm: RED, beamWidthMm: 13, fieldDeg: 20, pupilX: 12 },
      { id: "falling", wavelengthsNm: BLUE, beamWidthMm: 13, fieldDeg: -20, pupilX: 12 },
    ],
  }),
  upright: true,
  figures: { field: setting("rising", "angleDeg"), f: mm(52.04) },
  experiments: [
    {
      id: "remove",
      changes: { "lens-2": { enabled: false } },
      answer: "less",
      figures: { after: mm(20.9) },
    },
    { id: "stop", changes: { stop: { widthMm: 6 } }, answer: "dimmer" },
  ],
};
