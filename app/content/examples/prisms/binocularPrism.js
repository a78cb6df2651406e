import { BLUE, detector, GREEN, prism, RED, source } from "../parts.js";

export default {
  id: "binocular-prism",
  title: "Binocular prism",
  idea: "Total reflection needs no silver",
  topics: ["total internal reflection (TIR)", "Porro prism"],
  elements: [
    source("top-ray", { x: -60, y: 30, wavelengthsNm: RED }),
    source("middle-ray", { x: -60, y: 21, wavelengthsNm: GREEN }),
    source("bottom-ray", { x: -60, y: 12, wavelengthsNm: BLUE }),
    prism("prism", { angleDeg: -90, apexDeg: 90, sideMm: 60 }),
    detector("detector", { x: -60, y: -21, angleDeg: 180, lengthMm: 8 }),
  ],
  overlays: { arrows: true },
  note: `
There is no mirror in this picture. The two sloping faces are bare, clear glass, and still not a
glimmer gets through them.

Light leaving glass bends away from the straight-out direction. Beyond a certain slant, 41.8° for
this glass, it would have to bend further than the surface itself, so it cannot leave at all. The
rays here arrive at 45°. They are *totally* reflected, twice, and head home after a turn of 180°. No
metal coating does as well, and there is nothing to tarnish.

The only losses are at the front face, which turns back 4% on the way in and again on the way out.
That leaves 0.922 of the green ray on its first pass to the detector.

Now read the colours across the beam. They go in red, green, blue and come out blue, green, red. A
second prism, set crosswise, swaps left and right in the same way, and together they turn a
telescope's inverted image upright. The pair is what gives traditional binoculars their broad
shoulders.

## Make it leak

- Lower the index, by setting its **Material** to Water. Its limit is 48.6°, so the rays pour out
  through the first slope.
- Back in glass, rock the prism to an **Angle** of −87°. The light still returns exactly parallel.
  Go on to an **Angle** of −82°, and one face lets go: the detector falls to 20%.
`,
};
