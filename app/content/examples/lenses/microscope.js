import { BLUE, fanningFrom, label, lens, mirror, RED, source } from "../parts.js";

const speckAt = (x) => ({ ...fanningFrom([x, -17.6], [-9, 0], [9, 0]), rayCount: 4 });

export default {
  id: "microscope",
  title: "Microscope",
  idea: "Two magnifications multiply",
  topics: ["compound microscope", "objective and eyepiece", "magnification"],
  elements: [
    source("left-speck", { ...speckAt(-1), wavelengthsNm: RED }),
    source("right-speck", { ...speckAt(1), wavelengthsNm: BLUE }),
    lens("objective", { angleDeg: 90, widthMm: 26, idealFocalMm: 16 }),
    mirror("fold", { y: 76, angleDeg: 135, lengthMm: 38, opaqueBack: true }),
    lens("eyepiece", { x: 125, y: 76, widthMm: 36, idealFocalMm: 25 }),
  ],
  annotations: [label("Objective", [32, 0]), label("Eyepiece", [125, 48]), label("Eye", [154, 92])],
  upright: true,
  note: `
On the slide are two glowing specks, one red and one blue, 2 mm apart. A microscope enlarges them in
two stages, and its trick is that the second stage works on the result of the first.

1. The *objective* has a focal length of only 16 mm, and the specks lie just outside it. Like a
   projector, it throws a real image a long way off, 160 mm beyond its own focal point. Find the
   place, after the mirror, where each colour narrows to a point. The specks there are 10 times
   further apart.
2. The *eyepiece* is a magnifying glass held up to that image. It lets you look from 25 mm away
   instead of the usual 250 mm, which is another factor of 10.

The bundles leave for your eye as steeply as if the specks were 100 times further apart than they
are. That is why you multiply the numbers engraved on a school microscope's objective and eyepiece,
and why changing either changes the total. The mirror adds nothing to it. It only turns the light so
that you can sit up while you look.

## At the bench

- Fit a stronger eyepiece: give Lens 2 a **Focal length** of 12.5 mm, then refocus by setting its
  **X** to 112.5 mm. You now have 200 times.
- Raise Lens 1 by a hair, to a **Y** of 0.2 mm. The inner image leaps 18 mm along the tube, and you
  see why microscopes have a fine focus knob.
`,
};
