import { percent, setting } from "../figures.js";
import { detector, label, polarizer, source, YELLOW } from "../parts.js";

const row = (name, y, axisDeg) => [
  source(`${name}-lamp`, { x: -42, y, wavelengthsNm: YELLOW, rayCount: 4, beamWidthMm: 15 }),
  polarizer(`${name}-polarizer`, { y, lengthMm: 24 }),
  polarizer(`${name}-analyzer`, { x: 42, y, axisDeg, lengthMm: 24 }),
  detector(`${name}-detector`, { x: 96, y }),
];

export default {
  tags: ["basics", "waves"],
  elements: [...row("crossed", 40, 90), ...row("slanted", 0, 60), ...row("parallel", -40, 0)],
  annotations: [
    label("crossed", [68, 54]),
    label("slanted", [68, 14]),
    label("parallel", [68, -26]),
  ],
  figures: {
    parallel: percent(50),
    crossed: percent(0),
    slanted: percent(12.5),
    angle: setting("slanted-analyzer", "axisDeg"),
  },
  experiments: [
    {
      id: "both",
      changes: { "crossed-polarizer": { axisDeg: 30 }, "crossed-analyzer": { axisDeg: 120 } },
      answer: "none",
      figures: { turn: setting("crossed-polarizer", "axisDeg") },
    },
    {
      id: "remove",
      changes: { "crossed-polarizer": { enabled: false } },
      answer: "half",
      figures: { after: percent(50) },
    },
  ],
};
