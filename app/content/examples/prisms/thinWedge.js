import { prism, RED, ruler, screen, source } from "../parts.js";

const row = (name, y, apexDeg) => [
  source(`${name}-ray`, { x: -30, y, wavelengthsNm: RED }),
  prism(name, { y, apexDeg, sideMm: 28, coated: true }),
];

export default {
  id: "thin-wedge",
  title: "Thin wedge",
  idea: "Twice the wedge gives twice the bend",
  topics: ["refraction", "small-angle deviation"],
  elements: [
    ...row("thin", 0, 4),
    ...row("double", -32, 8),
    ...row("thick", -64, 16),
    screen("screen", { x: 100, y: -36, lengthMm: 104 }),
  ],
  annotations: [
    ruler([108, -3.49], [108, 0]),
    ruler([108, -38.99], [108, -32]),
    ruler([108, -78.16], [108, -64]),
  ],
  note: `
Refraction usually means sines and a calculator. For a thin sliver of glass you can do it in your
head: the bend is the angle of the wedge times (n − 1), where n is the index. For ordinary glass,
with an index of 1.5, that is simply half the wedge.

These wedges are 4°, 8° and 16°, and they bend their rays by 2.0°, 4.0° and 8.1°, always towards the
thick end. The rulers show how far each spot has moved. The rule works because the sine of a small
angle is almost proportional to the angle, and in the last wedge you can see it just beginning to
fail.

Opticians grind a wedge into spectacles for people whose eyes do not quite point the same way. They
rate it by how many millimetres it shifts a ray in a hundred, so the top one is 3.5 *prism
dioptres*. And if you imagine a stack of wedges, each a little fatter than the last and each bending
its ray a little more, you have invented the lens.

## What matters, and what doesn't

- Tilt Prism 1 to an **Angle** of 10°. A mirror would swing the ray by twice that, but this spot
  moves only 0.03 mm.
- Straighten it, and raise its **Refractive index** to 2. The index has grown by a third, yet the bend doubles,
  to 4.0°.
`,
};
