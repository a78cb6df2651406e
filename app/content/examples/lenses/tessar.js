import { tessar } from "../../designs/index.js";
import { BLUE, RED, YELLOW } from "../parts.js";
import { camera } from "./camera.js";

export default {
  id: "tessar",
  title: "Tessar",
  idea: "A cemented rear pair improves the field",
  elements: camera(tessar, {
    widthsMm: [22, 16, 19, 19],
    stop: { widthMm: 12, lengthMm: 26 },
    sensorMm: 46,
    startX: -30,
    bundles: [
      { id: "centre", wavelengthsNm: YELLOW, beamWidthMm: 14 },
      { id: "rising", wavelengthsNm: BLUE, beamWidthMm: 12, fieldDeg: 22, pupilX: 11.8 },
      { id: "falling", wavelengthsNm: RED, beamWidthMm: 12, fieldDeg: -22, pupilX: 11.8 },
    ],
  }),
  note: `
Count the pieces of glass. At first this looks like the Cooke triplet: a converging lens, a
diverging one, a stop, and a converging lens at the back. But zoom in on that last one and you will
find a seam. It is two lenses, ground to the same curve and cemented together.

The middle of a picture is the easy part. The hard part is the corner, where light arrives on a
slant, as the red and blue bundles do here at 22°. The buried surface is there for them. On one side
of it the index is 1.60 and on the other 1.79, a much smaller step than from air to glass. Rays that
meet it nearly square hardly notice it, while the steepest rays get a useful extra nudge. So the
designer can work on the edge of the picture and leave the centre almost alone, all at a focal
length of 52.03 mm.

## Look closer

- Give Lens 3 the same **Material** as Lens 4, so that the seam vanishes, and watch the focus drift.
- Set the screen's **X** to 64 mm. Every point swells into a patch, which is what out of focus means.

> Prescription: Smith (1998), 52 mm f/3.5, from the LensLibrary collection.
`,
};
