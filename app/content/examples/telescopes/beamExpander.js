import { label, lens, screen, source } from "../parts.js";

export default {
  id: "beam-expander",
  title: "Beam expander",
  idea: "A telescope run backwards",
  topics: ["laser", "collimation", "afocal system"],
  elements: [
    source("laser", { x: -40, wavelengthsNm: [633], rayCount: 9, beamWidthMm: 20 }),
    lens("small-lens", { widthMm: 36, idealFocalMm: 25 }),
    lens("large-lens", { x: 125, widthMm: 100, idealFocalMm: 100 }),
    screen("screen", { x: 175, lengthMm: 110 }),
  ],
  annotations: [label("Laser", [-34, 22])],
  note: `
A telescope takes in a wide beam and hands you a narrow one. Light is happy to make any journey in
reverse, so shine a laser into the eyepiece and a wide beam comes out of the front. Try that only on
this board. Never look into a laser beam or its reflection, or point one at a person or at the sky.

The picture is two similar triangles, tip to tip. The first lens closes the beam to a point in 25
mm. The light opens out again at the same angle, but this time it gets 100 mm to do so before the
second lens makes it parallel. A beam 20 mm wide leaves 80 mm wide.

Why want a fat beam? Because whatever multiplies the width divides the angles. Every real laser beam
spreads a little, and after this expander it spreads a quarter as fast. Start wider, and far enough
away you end up narrower. Observatories that bounce laser pulses off the Moon send them out
backwards through a telescope for just this reason.

## Trade width for angle

1. Wobble the laser, by giving the source an **Angle** of 2°. The big beam tilts by only 0.5°, and
   the other way.
2. A powerful laser can strike a spark in the air at that inner focus. Get rid of it: set the
   **Focal length** of Lens 1 to −25 mm and its **X** to 50 mm. The same beam comes out, from a
   device that is shorter too.
`,
};
