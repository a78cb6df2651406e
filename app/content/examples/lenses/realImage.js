import { fanningFrom, lens, ORANGE, screen, source } from "../parts.js";

export default {
  id: "real-image",
  title: "A real image",
  idea: "Rays from one point meet again",
  topics: ["convex lens", "thin lens equation", "ray diagram", "magnification"],
  elements: [
    source("tip", {
      ...fanningFrom([-150, 80], [0, -75], [0, 80]),
      wavelengthsNm: ORANGE,
      rayCount: 7,
    }),
    lens("lens", { widthMm: 260, idealFocalMm: 100 }),
    screen("screen", { x: 300, y: -50, lengthMm: 320 }),
  ],
  overlays: { axis: true, objectArrows: true },
  upright: true,
  note: `
The lamp at the tip of the small arrow throws light in many directions. Left alone, those rays would
never meet again. The lens bends each one by a different amount, more at the rim and not at all in
the middle, and the amounts are exactly right to gather them at a single point. Every other point of
the arrow gets the same treatment, so a copy of it appears on the screen, upside down.

The copy is called *real* because light really passes through it. Put paper there, or a camera
sensor, or your retina, and the picture is on it. A cinema screen holds nothing else.

Where it forms follows the lens equation, 1/u + 1/v = 1/f. This is the *real-is-positive* sign
convention: distances to real objects and images are positive, and those to virtual ones negative.
Here the object distance u is 150 mm and the focal length f is 100 mm, which leaves 300 mm for the
image distance v. The magnification is m = v/u, so this image is 2 times as tall as the object. Find
the one ray that sets off parallel to the axis, too. The lens must send it through the focal point,
F.

## Predict, then drag

1. Set the source's **X** to −200 mm. The image comes in to 200 mm and is life size, while the
   screen, left behind, catches only a blur.
2. Now bring its **X** to −100 mm, level with the focal point. The rays leave parallel and the image
   has gone off to infinity. You have built a searchlight.
`,
};
