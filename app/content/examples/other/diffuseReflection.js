import { percent } from "../figures.js";
import { aimedAt, detector, GREEN, label, mirror, source, wall } from "../parts.js";

/** A beam on a surface, and a detector that is not where a mirror sends the light. */
const side = (name, x, roughness) => [
  source(`${name}-beam`, {
    ...aimedAt([x, 0], -50, 62),
    wavelengthsNm: GREEN,
    rayCount: 4,
    beamWidthMm: 9,
  }),
  mirror(name, { x, angleDeg: -90, lengthMm: 70, opaqueBack: true, roughness }),
  detector(`${name}-detector`, { x, y: 76, angleDeg: 90, lengthMm: 30 }),
];

export default {
  tags: ["basics", "reflection"],
  elements: [
    ...side("mirror", -56, 0),
    wall("divider", { y: 40, lengthMm: 100 }),
    ...side("paper", 56, 1),
  ],
  annotations: [label("mirror", [-56, -14]), label("paper", [56, -14])],
  overlays: { light: "glow", brightness: 0.4 },
  figures: { mirror: percent(0), paper: percent(19.3) },
  experiments: [
    {
      id: "rough",
      changes: { mirror: { roughness: 1 } },
      answer: "some",
      figures: { after: percent(19.3) },
    },
    { id: "red", changes: { paper: { reflectBandNm: [600, 780] } }, answer: "black" },
  ],
};
