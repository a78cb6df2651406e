import { GREEN, medium, mirror, past, RED, screen, source } from "../parts.js";

// prettier-ignore
const OUTLINE = [[-20, -20], [20, -20], [36.569, 20], [20, 36.569], [-20, 20]];

/** The glass, and a mirror just inside each of its two silvered faces. */
function pentaprism(name, [x, y], tiltDeg) {
  const silver = (id, towardsDeg, facingDeg) =>
    mirror(id, {
      ...past([x, y], tiltDeg + towardsDeg, 28.2),
      angleDeg: tiltDeg + facingDeg,
      lengthMm: 43,
    });
  return [
    medium(name, { x, y, angleDeg: tiltDeg, shape: "polygon", vertices: OUTLINE }),
    silver(`${name}-far-face`, 0, -22.5),
    silver(`${name}-top-face`, 90, 112.5),
  ];
}

export default {
  id: "pentaprism",
  title: "Pentaprism",
  idea: "Two reflections ignore a tilt",
  topics: ["law of reflection", "constant deviation"],
  elements: [
    source("level-ray", { x: -48, wavelengthsNm: GREEN }),
    source("tilted-ray", { x: 62, wavelengthsNm: RED }),
    ...pentaprism("level", [0, 0], 0),
    ...pentaprism("tilted", [110, 0], 12),
    screen("floor", { x: 55, y: -60, angleDeg: -90, lengthMm: 160 }),
  ],
  overlays: { brightness: -0.6, arrows: true },
  note: `
Suppose you need to turn a beam through a perfect right angle. A single mirror will do it, until
somebody bumps the table. Tilt a mirror by one degree and the beam swings by two.

Now look at these five-sided prisms. The one with the red ray has been knocked 12° out of true, and
the path inside it is quite different. Yet both rays come out turned by 90.00°.

The secret is to reflect twice. Whatever error the tilt adds at the first mirror, it takes away at
the second. All that survives is the angle between the two, 45°, doubled. That angle is ground into
a solid block, where no bump can alter it. Even the bends on entering and leaving the glass cancel
each other.

Builders' laser levels use a pentaprism to throw a square corner across a room. A cousin with a
roof-shaped top fills the hump on an SLR camera.

## Do your worst

1. Aim Source 1 askew, at an **Angle** of 5°. The ray comes out askew by just as much, so the turn
   is the same.
2. Aim it straight again, then **Switch off** Mirror 1. The light meets that face at only 22.5°, far
   too square for total reflection, and it escapes. These faces have to be silvered.
`,
};
