import { deg, percent } from "../figures.js";
import {
  aimedAt,
  along,
  detector,
  GREEN,
  madeOf,
  medium,
  past,
  protractor,
  RED,
  source,
} from "../parts.js";

const INCIDENCE_DEG = 56.31;

/** A polarized ray aimed at a point of the surface, and a detector for its reflection. */
const rayAt = (name, point, light) => [
  source(name, { ...aimedAt(point, INCIDENCE_DEG - 90, 62), polarization: "linear", ...light }),
  detector(`${name}-detector`, { ...past(point, 90 - INCIDENCE_DEG, 62), lengthMm: 14 }),
];

export default {
  tags: ["reflection", "waves"],
  elements: [
    ...rayAt("in-plane", [-24, 0], { wavelengthsNm: RED }),
    ...rayAt("out-of-plane", [24, 0], { wavelengthsNm: GREEN, polAngleDeg: 90 }),
    medium("smoked-glass", { y: -20, thicknessMm: 130, absorptionPerMm: 0.08 }),
  ],
  annotations: [protractor([-24, 26], [-24, 0], along([-24, 0], 90 + INCIDENCE_DEG, 26))],
  overlays: { brightness: 0.4 },
  figures: { reflected: percent(14.8), angle: deg(56.31) },
  experiments: [
    { id: "turn", changes: { "in-plane": { polAngleDeg: 90 } }, answer: "same" },
    {
      id: "diamond",
      changes: { "smoked-glass": madeOf("diamond") },
      answer: "yes",
      figures: { newAngle: deg(67.5), after: percent(3.07) },
    },
  ],
};
