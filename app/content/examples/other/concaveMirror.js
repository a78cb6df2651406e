import { fanningFrom, mirror, RED, source } from "../parts.js";

export default {
  id: "concave-mirror",
  title: "Concave mirror",
  idea: "The focus lies half way to the centre",
  topics: ["law of reflection", "spherical mirror", "focal length"],
  elements: [
    source("tip", {
      ...fanningFrom([-300, 44], [0, -44], [0, 44]),
      wavelengthsNm: RED,
      rayCount: 5,
    }),
    mirror("mirror", { lengthMm: 180, curvatureMm: -200, opaqueBack: true }),
  ],
  overlays: { axis: true, objectArrows: true },
  upright: true,
  note: `
Look into the bowl of a spoon and you are upside down, and oddly, you seem to float in front of the
metal. Your image really does. This mirror is a piece of a sphere, like the spoon, and you can see
the rays cross in mid-air.

The sphere has a radius of 200 mm, and its centre is marked C in the 2D view. A line from C meets
the mirror squarely wherever it lands, so every ray bounces off at an equal angle on the other side
of such a line. For a ray that comes in parallel to the axis, that sends it through a point half way
between C and the mirror. The focal length is therefore 100 mm, and no index or colour comes into
it.

From there, the mirror obeys the same equation as a lens, 1/u + 1/v = 1/f, in the *real-is-positive*
sign convention: the image distance v is negative only for a virtual image. The arrow is 300 mm
away, so rays near the axis meet at 150 mm, and the magnification, m = v/u, is 0.5. The outer rays
cross a touch sooner.

## Walk up to it

- Bring the source to an **X** of −200 mm, level with the centre. Rays near the axis now form the
  image there too, inverted and the same size as the object.
- Carry on to an **X** of −50 mm, inside the focus. The rays no longer cross, and the image is
  behind the glass, upright and 2 times the size. That is a make-up mirror.
`,
};
