import { percent, setting } from "../figures.js";
import { detector, glass, GREEN, medium, RED, source } from "../parts.js";

/** A lamp in the liquid, so that no surface takes a share, and a detector `depthMm` from it. */
const row = (name, y, depthMm, wavelengthsNm = GREEN) => [
  source(`${name}-lamp`, { y, wavelengthsNm, rayCount: 7, beamWidthMm: 3.6 }),
  detector(name, { x: depthMm, y, lengthMm: 4.4 }),
];

export default {
  tags: ["colour"],
  elements: [
    ...row("near", 12, 10),
    ...row("middle", 4, 20),
    ...row("far", -4, 30),
    ...row("red", -12, 30, RED),
    medium("cordial", {
      x: 15,
      thicknessMm: 44,
      widthMm: 36,
      glass: glass("water"),
      absorptionPerMm: 0.1,
      absorbBandNm: [380, 590],
    }),
  ],
  overlays: { light: "glow" },
  figures: {
    first: setting("near", "x"),
    second: setting("middle", "x"),
    third: setting("far", "x"),
    near: percent(36.8),
    middle: percent(13.5),
    far: percent(4.98),
    red: percent(100),
  },
  experiments: [
    {
      id: "strong",
      changes: { cordial: { absorptionPerMm: 0.2 } },
      answer: "squared",
      figures: { half: percent(18.4) },
    },
    {
      id: "bright",
      changes: { "near-lamp": { power: 2 } },
      answer: "same",
      figures: { after: percent(73.6) },
    },
  ],
};
