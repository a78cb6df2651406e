import { mirror, past, source, YELLOW } from "../parts.js";

export default {
  id: "two-mirrors",
  title: "Two mirrors",
  idea: "Images have images of their own",
  topics: ["law of reflection", "plane mirror", "virtual image"],
  elements: [
    source("candle", { y: 50, angleDeg: 10, wavelengthsNm: YELLOW, rayCount: 18, spreadDeg: 360 }),
    mirror("right-mirror", {
      ...past([0, 0], 60, 50),
      angleDeg: -30,
      lengthMm: 100,
      opaqueBack: true,
    }),
    mirror("left-mirror", {
      ...past([0, 0], 120, 50),
      angleDeg: -150,
      lengthMm: 100,
      opaqueBack: true,
    }),
  ],
  overlays: { images: true },
  note: `
One candle stands between two mirrors that meet at 60°. Look in, and you count six candles: the real
one and 5 images, evenly spaced round a circle.

The first two are no surprise, one behind each mirror. But light that has bounced off one mirror can
go on to hit the other, and the second mirror has no way of knowing that the light is second hand.
It treats the image as an object, and makes an image of *that*. So come two more. Rays that bounce
three times give the last one, directly behind the hinge, and it is in the same place whichever
mirror they struck first.

There it stops. Every bounce turns a ray further towards the open end, and after 3 none is still
heading for a mirror. In effect the mirrors cut a full turn into equal slices and put one candle in
each.

This is the inside of a kaleidoscope, and the reason that its patterns look like snowflakes. The
angled mirrors of a fitting room use it to show you your own back.

## Conduct the candles

1. Drag the source to an **X** of 15 mm. The images move too, pairing up as they go, but all stay on
   one circle around the hinge.
2. Open the corner to a right angle: give Mirror 1 an **X** of 43.3 mm, a **Y** of 25 mm and an
   **Angle** of −60°. Four slices leave 3 images.
`,
};
