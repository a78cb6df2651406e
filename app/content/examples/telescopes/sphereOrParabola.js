import { CYAN, detector, label, mirror, ORANGE, source } from "../parts.js";

const STARLIGHT = { y: -1150, angleDeg: 90, rayCount: 12, beamWidthMm: 1100 };
const DISH = { angleDeg: 90, lengthMm: 1200, curvatureMm: -1500 };
const AT_FOCUS = { y: -750, angleDeg: 90, lengthMm: 40 };

export default {
  id: "sphere-or-parabola",
  title: "Sphere or parabola",
  idea: "Only the parabola focuses a star exactly",
  topics: ["spherical aberration", "parabolic mirror"],
  elements: [
    source("left-star", { ...STARLIGHT, wavelengthsNm: ORANGE }),
    source("right-star", { ...STARLIGHT, x: 1350, wavelengthsNm: CYAN }),
    mirror("sphere", DISH),
    mirror("parabola", { ...DISH, x: 1350, conic: -1 }),
    detector("left-detector", AT_FOCUS),
    detector("right-detector", { ...AT_FOCUS, x: 1350 }),
  ],
  annotations: [label("Sphere", [0, 130]), label("Parabola", [1350, 130])],
  note: `
At a glance these two mirrors have the same shape, and at the very centre they do: each curves with
a radius of 1500 mm, for a focal length of 750 mm. But the sphere keeps curving at that rate all the
way out, while the parabola gradually relaxes.

Starlight falls on both. The rim of the sphere is tilted a little too steeply, so it throws its rays
across the axis too soon, and only 76% of the light finds the detector. The parabola is the one curve
whose tilt is right everywhere. Every ray goes through a single point. Satellite dishes have that
shape, and so do the reflectors of torches, which run the light the other way.

These mirrors are made very deep so that you can see the difference. In a garden telescope it is far
subtler, yet a sphere is so much easier to grind that mirror makers start with one, and then polish
it into a parabola by removing a thousandth of a millimetre of glass, or less.

## Grind your own

1. Use only the middle of the sphere, by setting the **Beam width** of Source 1 to 150 mm. That is a
   typical amateur's mirror. Its edge rays still focus 0.94 mm short, enough to smudge a planet.
2. Restore the wide beam, and slide the **Conic constant** of Mirror 1 down to −1. Watch the stray
   rays file in as the sphere becomes a parabola.
`,
};
