import { deg, indexOf, nm, setting } from "../figures.js";
import { aimedAt, medium, ofIndex, RED, source } from "../parts.js";

const beamAt = (incidenceDeg) => aimedAt([0, 0], incidenceDeg - 90, 80);

export default {
  tags: ["waves", "refraction"],
  elements: [
    source("beam", { ...beamAt(50), wavelengthsNm: RED, rayCount: 5, beamWidthMm: 40 }),
    medium("glass", { x: 16, y: -28, thicknessMm: 190, widthMm: 56 }),
  ],
  overlays: { light: "waves" },
  figures: {
    index: indexOf("glass"),
    air: setting("beam", "wavelengthsNm"),
    glass: nm(427),
    incidence: deg(50),
    refraction: deg(30.7),
  },
  experiments: [
    { id: "normal", changes: { beam: beamAt(0) }, answer: "wavelength" },
    {
      id: "dense",
      changes: { glass: ofIndex(2) },
      answer: "same",
      figures: { higher: indexOf("glass"), shorter: nm(320) },
    },
  ],
};
