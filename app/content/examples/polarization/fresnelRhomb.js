import { CYAN, detector, medium, polarizer, source } from "../parts.js";

// The sharp corners are 54.6°.
// prettier-ignore
const OUTLINE = [[-28, -34.9], [28, 4.9], [28, 34.9], [-28, -4.9]];

export default {
  id: "fresnel-rhomb",
  title: "Fresnel rhomb",
  idea: "Total reflection shifts the phase",
  topics: ["circular polarization", "total internal reflection (TIR)"],
  elements: [
    source("laser", {
      x: -62,
      y: -19.9,
      wavelengthsNm: CYAN,
      polarization: "linear",
      polAngleDeg: 45,
    }),
    medium("rhomb", { shape: "polygon", vertices: OUTLINE, glass: { A: 1.51, B: 0 } }),
    polarizer("analyzer", { x: 62, y: 19.9, lengthMm: 22 }),
    detector("detector", { x: 78, y: 19.9, lengthMm: 16 }),
  ],
  overlays: { polarization: true, brightness: -0.4 },
  note: `
Total reflection sends back all of the light, so you might think that it leaves no mark. It does
leave one, in the timing.

The wave does not turn round exactly at the surface. It leans a little way out into the air before
coming back, and the two polarizations do this differently. One ends up slightly out of step with
the other. In glass of index 1.51, at a slant of 54.6°, the slip is 45° of phase, or an eighth of a
wave.

This lopsided block is cut to give that bounce twice. The light goes in with equal amounts of both
polarizations, in step. Switch to 2D and watch the dials: a slanted line, then an ellipse, and after
the second bounce a circle. Two eighths make a quarter.

A crystal wave plate does the same in far less space, but it is right for only one colour. The rhomb
relies on an angle and an index, which hardly change across the spectrum. Instruments that must
handle many colours at once put up with its bulk for that reason.

## Is it really a circle?

1. The detector reads 46%. Turn the filter's **Axis** to 90°, or anywhere else, and see whether you
   can change that.
2. Put it back, and set the source's **Polarization angle** to 0°. With only one polarization
   present, there is nothing to slip against. The light stays in a line, and the reading jumps to
   92%.
`,
};
