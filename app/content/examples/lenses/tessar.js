import { tessar } from "../../designs/index.js";
import { BLUE, GREEN, RED } from "../parts.js";
import { camera } from "./camera.js";

const SLANTED = { pupilX: 11.8, beamWidthMm: 9, rayCount: 3 };

export default {
  id: "tessar",
  title: "Tessar",
  idea: "A cemented rear pair improves the field",
  topics: ["camera lens", "cemented doublet", "field curvature"],
  elements: camera(tessar, {
    widthsMm: [22, 16, 19, 19],
    stop: { widthMm: 12, lengthMm: 26 },
    sensorMm: 46,
    startX: -26,
    bundles: [
      { id: "centre", wavelengthsNm: GREEN, beamWidthMm: 14, rayCount: 3 },
      { ...SLANTED, id: "rising", wavelengthsNm: BLUE, fieldDeg: 22 },
      { ...SLANTED, id: "falling", wavelengthsNm: RED, fieldDeg: -22 },
    ],
  }),
  upright: true,
  note: `
Count the pieces of glass. At first this looks like the Cooke triplet: a converging lens, a
diverging one, a stop, and a converging lens at the back. But zoom in on that last one and you will
find a seam. It is two lenses, ground to the same curve and cemented together.

The middle of a picture is the easy part. The hard part is the corner, where light arrives on a
slant, as the red and blue bundles do here at 22°. The buried surface helps to bring them to the
same flat plane as the green one. On one side of it the index is 1.60 and on the other 1.79, a much
gentler step than from air to glass. So the designer gains one more curve to play with, and the lens
gains almost no glare, weight or length.

The whole stack is 20 mm deep, for a focal length of 52.03 mm. If you have seen an old folding
camera, or a flat "pancake" lens on a new one, you may well have met this layout.

## What is the seam worth?

- Make the **Back radius** of Lens 3 and the **Front radius** of Lens 4 flat. Blue now focuses 2.4
  mm further back than green, so no position of the sensor suits both.
- Undo that, and set the screen's **X** to 66 mm. The green point swells to a patch 0.9 mm wide,
  which is all that "out of focus" means.

> Prescription: Smith (1998), 52 mm f/3.5, from the LensLibrary collection.
`,
};
