import { telephoto } from "../../designs/index.js";
import { forEach, mm } from "../figures.js";
import { aimedAt, GREEN, label, lens, RED, ruler, screen, source } from "../parts.js";
import { camera } from "./camera.js";

const CENTRE = { wavelengthsNm: GREEN, beamWidthMm: 21, rayCount: 4 };
const RISING = { wavelengthsNm: RED, beamWidthMm: 20, rayCount: 4 };

export default {
  tags: ["instruments", "images"],
  elements: [
    ...camera(telephoto, {
      widthsMm: [25, 25, 22, 24, 24],
      stop: { widthMm: 20.4, lengthMm: 30 },
      sensorMm: 42,
      startX: -42,
      bundles: [
        { id: "centre", ...CENTRE },
        { id: "rising", ...RISING, fieldDeg: 7, pupilX: 7.1 },
      ],
    }),
    source("plain-centre", { ...CENTRE, x: -42, y: -62 }),
    source("plain-rising", { ...RISING, ...aimedAt([-20.93, -62], 7, 21) }),
    lens("plain-lens", { x: -20.93, y: -62, widthMm: 30, idealFocalMm: 127.02 }),
    screen("plain-sensor", { x: 106.09, y: -62, lengthMm: 42 }),
  ],
  annotations: [
    label("telephoto", [20, -21]),
    label("singleLens", [0, -42]),
    ruler([106.09, 27], [0, 27]),
    ruler([-20.93, -88], [106.09, -88]),
  ],
  upright: true,
  figures: { height: mm(15.6), f: mm(127), length: mm(106.1) },
  experiments: [
    {
      id: "front",
      changes: forEach(["lens-3", "lens-4", "lens-5"], { enabled: false }),
      answer: "less",
      figures: { after: mm(71) },
    },
    {
      id: "short",
      changes: { "plain-lens": { x: 0 } },
      answer: "blurred",
      figures: { blur: mm(3.5) },
    },
  ],
};
