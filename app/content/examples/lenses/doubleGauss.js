import { doubleGauss } from "../../designs/index.js";
import { BLUE, YELLOW } from "../parts.js";
import { camera } from "./camera.js";

export default {
  id: "double-gauss",
  title: "Double Gauss",
  idea: "Symmetry about the stop cancels errors",
  topics: ["camera lens", "aberrations", "aperture stop"],
  elements: camera(doubleGauss, {
    widthsMm: [58, 50, 41, 41, 43, 48],
    stop: { widthMm: 32.3, lengthMm: 39.6 },
    sensorMm: 74,
    startX: -78,
    bundles: [
      { id: "centre", wavelengthsNm: BLUE, beamWidthMm: 48, rayCount: 7 },
      { id: "falling", wavelengthsNm: YELLOW, beamWidthMm: 24, fieldDeg: -18, pupilX: 46.9 },
    ],
  }),
  upright: true,
  note: `
Fold this lens in half at its stop and the two sides nearly match: a converging lens on the outside,
then a thick cemented pair, hollow towards the middle. The likeness is the design.

Follow the yellow bundle, which comes from a point 18° off the axis. It crosses the front half on
one side of the axis and the back half on the other. Whatever lopsided error it collects on the way
in, it collects in reverse on the way out. Three faults are lopsided in this way: stars growing
comet tails, colours landing side by side, and straight lines bowing. A symmetrical lens is largely
rid of them before its designer has done any work, which leaves every curve free for the fight
against the others.

The result is a focal length of 100.59 mm, an aperture of f/2, and a yellow point that lands only
0.6% from where perfect perspective would put it. The standard lens on a great many film cameras is
a close relative of this one.

## Break the symmetry

- Set the **Colour** of Source 2 to White. Even this far off the axis, the colours land within 0.2
  mm of each other.
- Now "improve" Lens 6 with a **Cauchy B** of 0, so that it spreads no colour at all. The gap grows
  to 0.6 mm, because that lens was cancelling its partner at the front.

> Prescription: US patent 2,117,252, example I (H. W. Lee; priority 1935).
`,
};
