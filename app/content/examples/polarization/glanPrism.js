import { crystal, detector, ORANGE, source } from "../parts.js";

// The cut leans 39.4° from square, and the optic axis runs along the entrance face.
// prettier-ignore
const WEDGE = { shape: "polygon", vertices: [[-20.5, -25], [20.5, -25], [-20.5, 25]], axisDeg: 90 };

export default {
  id: "glan-prism",
  title: "Glan prism",
  idea: "Total reflection picks one ray of the two",
  topics: ["birefringence", "total internal reflection (TIR)"],
  elements: [
    source("lamp", { x: -56, wavelengthsNm: ORANGE }),
    crystal("front-wedge", { ...WEDGE, x: -1 }),
    crystal("back-wedge", { ...WEDGE, x: 1, angleDeg: 180 }),
    detector("ahead", { x: 60, lengthMm: 24 }),
    detector("aside", { x: -16, y: -54, angleDeg: -108, lengthMm: 24 }),
  ],
  overlays: { polarization: true, brightness: 0.2 },
  note: `
A plastic polarizer works by soaking up the light it does not want. Put one in a powerful laser beam
and it melts. This polarizer absorbs nothing. It shows the unwanted half to a side door.

It is a block of calcite, sawn through on a slant and put back together with a sliver of air in the
cut. Calcite has a different index for each of the two polarizations, and therefore a different
limit for total reflection. One kind of light is trapped if it meets the cut more steeply than
37.1°. The other holds out until 42.3°.

The cut is made at 39.4°, neatly between the two. So one polarization is totally reflected, with no
trace of it crossing the gap, while most of the other goes through. The second wedge is only there
to straighten it up. The detector ahead gets 42% of the lamp's light, in about as pure a state as
anyone can make it, which is why these prisms are found on laser benches everywhere.

## A narrow window

1. Tilt the source to an **Angle** of 6°. The rejected ray now falls inside its limit and leaks
   across, and the light ahead is only 51% polarized.
2. Level it, and choose Crystal quartz as the **Crystal** of both wedges. Its two indices are nearly
   equal, and the cut no longer falls between their limits: both kinds get through.
`,
};
