import { petzval } from "../../designs/index.js";
import { forEach, mm, plain, setting } from "../figures.js";
import { BLUE, RED, YELLOW } from "../parts.js";
import { camera } from "./camera.js";

export default {
  tags: ["instruments", "aberrations"],
  elements: camera(petzval, {
    widthsMm: [54.5, 54.5, 39, 39],
    sensorMm: 64,
    startX: -66,
    bundles: [
      { id: "centre", wavelengthsNm: YELLOW, beamWidthMm: 50, rayCount: 7 },
      { id: "rising", wavelengthsNm: BLUE, beamWidthMm: 14, fieldDeg: 15, pupilX: 72, rayCount: 3 },
      {
        id: "falling",
        wavelengthsNm: RED,
        beamWidthMm: 14,
        fieldDeg: -15,
        pupilX: 72,
        rayCount: 3,
      },
    ],
  }),
  upright: true,
  figures: {
    f: mm(99.94),
    beam: setting("centre", "beamWidthMm"),
    spot: mm(0.1),
    number: plain(2),
    field: setting("rising", "angleDeg"),
    shift: mm(2),
  },
  experiments: [
    {
      id: "sensor",
      changes: { sensor: { x: 148.8 } },
      answer: "more",
      figures: { after: mm(1.1) },
    },
    {
      id: "front",
      changes: forEach(["lens-3", "lens-4"], { enabled: false }),
      answer: "more",
      figures: { after: mm(180) },
    },
  ],
};
