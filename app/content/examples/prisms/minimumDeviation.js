import { deg, plain, setting } from "../figures.js";
import { along, prism, protractor, source, YELLOW } from "../parts.js";

/** The angle between straight on and the way out, at the point where the two lines cross. */
const deviation = (vertex, degrees) =>
  protractor(along(vertex, 0, 44), vertex, along(vertex, -degrees, 44));

export default {
  tags: ["refraction"],
  elements: [
    source("middle-ray", { x: -40, y: 8, wavelengthsNm: YELLOW }),
    source("upper-ray", { x: 0, y: 52, wavelengthsNm: YELLOW }),
    source("lower-ray", { x: -80, y: -36, wavelengthsNm: YELLOW }),
    prism("middle", { angleDeg: -18.59, coated: true }),
    prism("upper", { x: 40, y: 44, angleDeg: 0, coated: true }),
    prism("lower", { x: -40, y: -44, angleDeg: -45, coated: true }),
  ],
  annotations: [
    deviation([2.69, 8], 37.18),
    deviation([47.44, 52], 47.1),
    deviation([-46.99, -36], 45.72),
  ],
  figures: {
    first: deg(47.1),
    last: deg(45.72),
    least: deg(37.18),
    apex: setting("middle", "apexDeg"),
    index: plain(1.5),
  },
  experiments: [
    {
      id: "turn",
      changes: { middle: { angleDeg: -24 } },
      answer: "more",
      figures: { after: deg(37.6) },
    },
    { id: "far", changes: { middle: { angleDeg: 5 } }, answer: "reflects" },
  ],
};
