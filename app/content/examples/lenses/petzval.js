import { petzval } from "../../designs/index.js";
import { BLUE, RED, YELLOW } from "../parts.js";
import { camera } from "./camera.js";

export default {
  id: "petzval",
  title: "Petzval lens",
  idea: "A sharp centre, with astigmatism at the edges",
  topics: ["camera lens", "astigmatism", "field curvature"],
  elements: camera(petzval, {
    widthsMm: [54.5, 54.5, 39, 39],
    sensorMm: 64,
    startX: -66,
    bundles: [
      { id: "centre", wavelengthsNm: YELLOW, beamWidthMm: 50, rayCount: 7 },
      { id: "rising", wavelengthsNm: BLUE, beamWidthMm: 14, fieldDeg: 15, pupilX: 72, rayCount: 3 },
      {
        id: "falling",
        wavelengthsNm: RED,
        beamWidthMm: 14,
        fieldDeg: -15,
        pupilX: 72,
        rayCount: 3,
      },
    ],
  }),
  upright: true,
  note: `
Some lenses try to be good everywhere. This one would rather be superb in the middle. Its two
cemented pairs stand far apart, and each bends the light only gently, so a very wide beam comes to a
very clean point. The focal length is 99.94 mm and the yellow bundle, 50 mm across, shrinks to a
spot of 0.1 mm.

The price is paid at the edges. Zoom in on the red and blue bundles, 15° off the axis. They hit the
flat sensor about 2 mm before they have finished converging. This shift is *astigmatism*: rays in
the plane of the board focus at one distance, and rays above and below it, which a flat trace leaves
out, at another. The lens also has *field curvature*, but that alone would put the focus in front of
the sensor.

A film projector needs lots of light over a narrow angle, so the bargain suits it, and this version
was designed for projection. Portrait photographers like the type for its very fault: a sharp face,
in surroundings that melt away.

## Find the compromise

- Move the screen to an **X** of 148.8 mm. The outer points sharpen, and the central one swells to
  1.1 mm.
- **Switch off** Lens 3 and Lens 4. What is left is a telescope lens, with a focal length of 180 mm.
  The rear pair is there to make the image smaller, and so much brighter.

> Prescription: US patent 1,843,519 (R. Richter, Carl Zeiss; priority 1930).
`,
};
