import { deg, mm, setting } from "../figures.js";
import { crystal, GREEN, label, screen, source } from "../parts.js";

export default {
  tags: ["refraction", "waves"],
  elements: [
    source("lamp", { x: -88, wavelengthsNm: GREEN }),
    crystal("calcite", { thicknessMm: 130, widthMm: 90 }),
    screen("screen", { x: 102, y: -7, lengthMm: 60 }),
  ],
  annotations: [label("ordinary", [34, 9]), label("extraordinary", [26, -23])],
  overlays: { polarization: true },
  figures: {
    angle: deg(6.22),
    gap: mm(14.2),
    thickness: setting("calcite", "thicknessMm"),
    ordinary: setting("calcite", "ordinaryN"),
    extraordinary: setting("calcite", "extraordinaryN"),
  },
  experiments: [
    { id: "linear", changes: { lamp: { polarization: "linear" } }, answer: "extraordinary" },
    { id: "along", changes: { calcite: { axisDeg: 0 } }, answer: "one" },
  ],
};
