import { along, prism, protractor, source, YELLOW } from "../parts.js";

/** The angle between straight on and the way out, at the point where the two lines cross. */
const deviation = (vertex, degrees) =>
  protractor(along(vertex, 0, 44), vertex, along(vertex, -degrees, 44));

export default {
  id: "minimum-deviation",
  title: "Minimum deviation",
  idea: "The symmetric path bends least",
  topics: ["refraction", "Snell's law", "refractive index"],
  elements: [
    source("middle-ray", { x: -40, y: 8, wavelengthsNm: YELLOW }),
    source("upper-ray", { x: 0, y: 52, wavelengthsNm: YELLOW }),
    source("lower-ray", { x: -80, y: -36, wavelengthsNm: YELLOW }),
    prism("middle", { angleDeg: -18.59, coated: true }),
    prism("upper", { x: 40, y: 44, angleDeg: 0, coated: true }),
    prism("lower", { x: -40, y: -44, angleDeg: -45, coated: true }),
  ],
  annotations: [
    deviation([2.69, 8], 37.18),
    deviation([47.44, 52], 47.1),
    deviation([-46.99, -36], 45.72),
  ],
  note: `
Hold a prism in a sunbeam and twist it steadily. The patch of light on the wall slides along, slows,
stops, and then goes back the way it came, although you are still twisting in the same direction.
You have passed through *minimum deviation*. Never look at the Sun, either directly or through the
prism.

Here are three moments from that experiment. The prisms are identical, and so are the rays. The
outer two are bent by 47.1° and 45.7°, but the one between them by just 37.18°. Look inside the
middle prism: the ray runs parallel to the base, and goes out at the same angle as it came in.

There is a neat reason why the turning point must be the symmetrical one. Any path works backwards
too, so each lopsided path has a mirror twin with the same bend. The bends come in pairs, one on
either side, and only the symmetrical path is its own twin.

It is also one of the best ways to measure glass. Add the least bend to the 60° of the apex, halve
the sum and take its sine. Divide by the sine of half the apex, and out comes the index: 1.500.

## Try to beat it

- Turn Prism 1 to an **Angle** of −24°, more than five degrees from the best. The bend only creeps
  up to 37.6°, so the measurement forgives a shaky hand.
- Now twist it the other way, to an **Angle** of 5°. The ray meets the second face too steeply to
  get out, and reflects inside.
`,
};
