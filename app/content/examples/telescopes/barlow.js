import { mm, plain, setting } from "../figures.js";
import { aimedAt, BLUE, label, lens, RED, ruler, screen, source } from "../parts.js";

const STARLIGHT = { rayCount: 4, beamWidthMm: 50 };

/** An objective at height `y`, pointed at two stars whose images would be 12 mm apart. */
const telescope = (name, y) => [
  source(`${name}-centre`, { ...STARLIGHT, x: -24, y, wavelengthsNm: BLUE }),
  source(`${name}-edge`, { ...STARLIGHT, ...aimedAt([0, y], 4.574, 24), wavelengthsNm: RED }),
  lens(`${name}-objective`, { y, widthMm: 64, idealFocalMm: 150 }),
];

export default {
  tags: ["instruments", "images"],
  elements: [
    ...telescope("long", 0),
    lens("barlow", { x: 100, widthMm: 46, idealFocalMm: -100 }),
    screen("long-sensor", { x: 200, y: 8, lengthMm: 60 }),
    ...telescope("plain", 84),
    screen("plain-sensor", { x: 150, y: 92, lengthMm: 60 }),
  ],
  annotations: [
    label("extraLens", [100, -38]),
    ruler([162, 84], [162, 96]),
    ruler([212, 0], [212, 24]),
  ],
  upright: true,
  figures: {
    plain: mm(12),
    long: mm(24),
    f: setting("barlow", "idealFocalMm"),
    early: mm(50),
    late: mm(100),
  },
  experiments: [
    {
      id: "forward",
      changes: { barlow: { x: 90 }, "long-sensor": { x: 240 } },
      answer: "more",
      figures: { after: plain(2.5) },
    },
    {
      id: "converging",
      changes: { barlow: { idealFocalMm: 100 }, "long-sensor": { x: 133.33 } },
      answer: "less",
      figures: { after: mm(8) },
    },
  ],
};
