import { WHITE_LIGHT_NM } from "../../../../modules/materials/index.js";
import { along, madeOf, medium, protractor, source } from "../parts.js";

const HEXAGON = [0, 60, 120, 180, 240, 300].map((degrees) => along([0, 0], degrees, 14));

const iceCrystal = (id, place) =>
  medium(id, { ...place, shape: "polygon", vertices: HEXAGON, ...madeOf("ice") });

const BEND = [1.42, 7.5];

export default {
  id: "ice-halo",
  title: "Ice halo",
  idea: "Light piles up at minimum deviation",
  topics: ["sundogs", "refraction", "atmospheric optics"],
  elements: [
    source("sun", { x: -60, y: 7.5, wavelengthsNm: WHITE_LIGHT_NM, rayCount: 5, beamWidthMm: 100 }),
    iceCrystal("ice-1", { x: 36, y: 50, angleDeg: 3 }),
    iceCrystal("ice-2", { x: 18, y: 25, angleDeg: -4 }),
    iceCrystal("ice-3", { angleDeg: -11 }),
    iceCrystal("ice-4", { x: -18, y: -25, angleDeg: -19 }),
    iceCrystal("ice-5", { x: -36, y: -50, angleDeg: -27 }),
  ],
  annotations: [protractor(along(BEND, 0, 70), BEND, along(BEND, -21.83, 70))],
  overlays: { brightness: -0.5 },
  note: `
Thin, high cloud is made of ice, often in tiny six-sided prisms. A sunbeam that enters one side,
skips the next and leaves by the third has passed through a 60° prism with its tip missing.

The crystals tumble, so you might expect them to scatter light everywhere. These five are turned
through a range of 30°. Yet the rays that leave them are almost parallel, with only 2° between them.
None can be bent by less than 21.8°, the minimum for an index of 1.31, and near a minimum, turning
the crystal makes very little difference. The light piles up at that angle.

So the sky glows in a ring that far from the Sun, about a spread hand at arm's length, and looks
darker inside it. Red is bent least, 21.6° against 22.5° for violet, and colours the inner edge.
When flat crystals settle level, like falling leaves, the ring gathers into a bright patch on either
side of the Sun. Those are *sundogs*. Never look straight at the Sun: hide it behind a wall before
you look for them.

## Change the weather

- Spin the middle crystal, Medium 3, either way. At an **Angle** of −20° its yellow ray is bent by
  22.5°, and you will not get it under the protractor's mark.
- Undo the spin and imagine a cloud of glass, by setting the **Material** of Medium 3 to Fused
  silica. That halo would stand 34° from the Sun.
`,
};
