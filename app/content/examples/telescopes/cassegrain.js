import { CYAN, label, mirror, screen, source } from "../parts.js";

export default {
  id: "cassegrain",
  title: "Cassegrain",
  idea: "A long focus in a short tube",
  topics: ["reflector", "convex mirror", "hyperbolic mirror"],
  elements: [
    source("star", { x: -185, wavelengthsNm: CYAN, rayCount: 14, beamWidthMm: 143 }),
    mirror("primary", {
      lengthMm: 156,
      curvatureMm: -400,
      conic: -1,
      holeMm: 24,
      opaqueBack: true,
    }),
    mirror("secondary", {
      x: -152,
      angleDeg: 180,
      curvatureMm: 128,
      conic: -2.7778,
      opaqueBack: true,
    }),
    screen("sensor", { x: 40, lengthMm: 24 }),
  ],
  annotations: [label("Primary", [-8, 88]), label("Sensor", [36, 22])],
  note: `
Planets are tiny, and to make them big you want a long focal length. Nobody wants a long telescope:
it is heavy, it shakes in the wind and it needs a huge dome. This design has a focal length of 800
mm, yet from the small mirror to the sensor it measures 192 mm.

Follow one ray. It passes the small mirror, strikes the big parabolic *primary*, and heads for a
focus 200 mm in front of it. It never arrives. With 48 mm to go, it meets the bulging *secondary*,
which sends it back through a hole in the primary to a new focus.

Folding the path is the lesser half of the trick. The bulge also makes the cone of light 4 times
slimmer, and a slim cone is just what a long telescope would deliver. The secondary's curve is a
*hyperbola*, the shape that takes rays aimed at one point and sends every one of them to another.

The Hubble Space Telescope and most large observatories use versions of this layout.

## A touchy little mirror

- Nudge Mirror 2 by one millimetre, to an **X** of −151 mm. The focus leaps back 17 mm. Many
  telescopes are focused this way, with a very fine screw.
- Undo the nudge and make Mirror 2 a plain sphere, with a **Conic constant** of 0. The star swells
  from a point to a blob 2.5 mm across.
`,
};
