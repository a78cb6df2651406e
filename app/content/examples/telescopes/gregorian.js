import { GREEN, label, mirror, screen, source } from "../parts.js";

export default {
  id: "gregorian",
  title: "Gregorian",
  idea: "An ellipse relays one focus to the other",
  topics: ["reflector", "concave mirror", "elliptical mirror"],
  elements: [
    source("star", { x: -285, wavelengthsNm: GREEN, rayCount: 12, beamWidthMm: 165 }),
    mirror("primary", { lengthMm: 180, curvatureMm: -400, conic: -1, opaqueBack: true }),
    mirror("secondary", {
      x: -260,
      angleDeg: 180,
      lengthMm: 56,
      curvatureMm: -90,
      conic: -0.25,
      opaqueBack: true,
    }),
    screen("sensor", { x: -80, lengthMm: 20 }),
  ],
  annotations: [label("Parabola", [-16, 102]), label("Sensor", [-45, 0])],
  note: `
Push two pins into a board, loop a string round them and pull it taut with a pencil. The curve you
can draw is an *ellipse*, and the pins are its two *foci*. Silver the inside of it, and any ray that
leaves one pin will bounce straight to the other.

The small mirror in this telescope is the tip of such an ellipse. The big parabola brings starlight
to a point 200 mm in front of it, and that point is the first pin. The rays cross there, run on for
60 mm, and are relayed to the second pin, 180 mm from the small mirror, where the sensor waits.
Three times the distance makes the image three times the size, so the whole telescope has a focal
length of 600 mm.

It is longer than a Cassegrain, but it has a real focus out in the open, half way through. Solar
telescopes put a cooled plate with a small hole there, to throw away most of the Sun's heat before
it reaches anything delicate. And as the image is turned over twice, it ends up the right way round.

## Check the geometry

- Look at a star a little higher in the sky, by setting the source's **Angle** to −0.5°. Its image
  moves *up* by 5.3 mm. After a single mirror it would have moved down.
- Level the source again, and round the ellipse into a circle: give Mirror 2 a **Conic constant**
  of 0. The first focus is as sharp as ever, but the second is 1.8 mm wide.
`,
};
