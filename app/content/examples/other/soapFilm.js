import { WHITE_LIGHT_NM } from "../../../../modules/materials/index.js";
import { forEach, setting } from "../figures.js";
import { filter, GREEN, past, screen, source } from "../parts.js";

// The film is thin at the top, and thicker towards the bottom.
const STRIPS = [10, 200, 255, 300, 360, 415, 475, 530].map((filmNm, i) =>
  filter(`film-${i + 1}`, {
    ...past([0, 0], -25, 20 * i),
    angleDeg: 65,
    lengthMm: 20,
    mode: "film",
    filmNm,
  }),
);

export default {
  tags: ["waves", "colour", "nature"],
  elements: [
    source("lamp", {
      x: -24,
      y: -29.583,
      wavelengthsNm: WHITE_LIGHT_NM,
      rayCount: 16,
      beamWidthMm: 66,
    }),
    ...STRIPS,
    screen("screen", { ...past([63.44, -29.583], -50, 120), lengthMm: 76 }),
  ],
  overlays: { light: "glow", brightness: 0.6 },
  upright: true,
  figures: {
    index: setting("film-1", "filmIndex"),
    thinnest: setting("film-1", "filmNm"),
    thickest: setting("film-8", "filmNm"),
  },
  experiments: [
    {
      id: "thin",
      changes: forEach(
        STRIPS.slice(0, 4).map(({ id }) => id),
        { filmNm: 10 },
      ),
      answer: "black",
    },
    { id: "green", changes: { lamp: { wavelengthsNm: GREEN } }, answer: "bands" },
  ],
};
