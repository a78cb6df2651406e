import { GREEN, label, lens, ORANGE, screen, source } from "../parts.js";

const BEAM = { x: -24, rayCount: 10, beamWidthMm: 36 };
const LENS = { widthMm: 39, thicknessMm: 4, coated: true };

export default {
  id: "which-way-round",
  title: "Which way round?",
  idea: "Sharing the bend cuts spherical aberration",
  topics: ["spherical aberration", "plano-convex lens"],
  elements: [
    source("upper-beam", { ...BEAM, wavelengthsNm: GREEN }),
    source("lower-beam", { ...BEAM, y: -50, wavelengthsNm: ORANGE }),
    lens("curve-first", { ...LENS, r1Mm: 50, r2Mm: null }),
    lens("flat-first", { ...LENS, y: -50, r1Mm: null, r2Mm: -50 }),
    screen("upper-screen", { x: 99.333, lengthMm: 20 }),
    screen("lower-screen", { x: 102, y: -50, lengthMm: 20 }),
  ],
  annotations: [label("Curve first", [72, 15]), label("Flat first", [72, -65])],
  note: `
A lens with one flat face and one curved face can go into its holder either way, and its focal
length is 100 mm both times. Surely it makes no difference? Compare the two screens.

The orange beam goes through the flat face untouched, and the curved face has to do all the work.
Outer rays meet it steeply, and steep rays are bent more than their fair share. They cross the axis
early, so there is no single focus, only a smear. This is *spherical aberration*.

For the green beam, each face does part of the bending, so no ray meets either one very steeply. The
error grows much faster than the angle does, which makes two gentle bends far better than one hard
one. A ray 10 mm from the axis falls 4.58 mm short of the focus with the flat face first, and just
1.17 mm short with the curve first.

People who focus lasers for a living remember it as a rule of thumb: *the curve faces the parallel
light*. It costs nothing, and buys a spot several times smaller.

## Rescue the orange beam

1. Spin Lens 2 round to an **Angle** of 180°. Its blur on the screen falls from 6.4 mm to 2.5 mm.
2. Or leave it backwards and cut the **Beam width** of Source 2 to 18 mm. Halving the beam shrinks
   the blur to 0.7 mm, which is why stopping down sharpens a cheap lens.
`,
};
