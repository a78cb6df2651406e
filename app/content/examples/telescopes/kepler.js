import { aimedAt, BLUE, label, lens, source, YELLOW } from "../parts.js";

export default {
  id: "kepler",
  title: "Kepler's telescope",
  idea: "A telescope magnifies angles",
  topics: ["astronomical refractor", "angular magnification", "convex lenses"],
  elements: [
    source("centre-star", { x: -50, wavelengthsNm: YELLOW, rayCount: 5, beamWidthMm: 120 }),
    source("high-star", {
      ...aimedAt([0, 0], -4, 50),
      wavelengthsNm: BLUE,
      rayCount: 4,
      beamWidthMm: 90,
    }),
    lens("objective", { widthMm: 140, idealFocalMm: 200 }),
    lens("eyepiece", { x: 225, widthMm: 64, idealFocalMm: 25 }),
  ],
  annotations: [
    label("Objective", [0, 84]),
    label("Eyepiece", [222, 46]),
    label("Eye", [280, -22]),
  ],
  upright: true,
  note: `
No telescope brings a star closer. Its light arrives as parallel rays and leaves as parallel rays,
just as far away as ever. What changes is the *angle* between one star and the next.

The blue star here is 4° above the yellow one. The big lens, the objective, focuses each to a point,
and the two points are 14 mm apart. From the objective, 200 mm away, that gap looks small. But the
eyepiece views the very same gap from 25 mm, so it sends the bundles out on a slope 8 times as
steep. Divide one focal length by the other and you have the magnification.

Notice that the blue light leaves slanting the opposite way to how it came in. The view is upside
down, so the magnification is properly written −8. Astronomers do not mind. Birdwatchers do, and
their binoculars add prisms to turn it back.

The beam has also become eight times narrower, which is how a telescope funnels a lensful of
starlight towards one small pupil. For faint things that matters more than the magnifying.

## Swap the eyepiece

- Give Lens 2 a **Focal length** of 50 mm and an **X** of 250 mm. A longer eyepiece is a weaker one:
  −4.
- Start again, and move Lens 2 alone to an **X** of 235 mm. The light now closes to a second image
  87.5 mm behind it, ready for a camera.
`,
};
