import { WHITE_LIGHT_NM } from "../../../../modules/materials/index.js";
import { label, madeOf, prism, screen, source } from "../parts.js";

const CROWN = { ...madeOf("n-bk7"), sideMm: 40, coated: true };
const FLINT = { angleDeg: 180, sideMm: 40, coated: true };

// Each fat crown shares a whole face with the fat flint, closely enough to be cemented to it.
const fatCrown = (id, side) =>
  prism(id, { ...CROWN, x: side * 25.80298, y: -11.38068, angleDeg: side * -6.8, apexDeg: 76.4 });

export default {
  id: "direct-vision",
  title: "Direct-vision pair",
  idea: "A spectrum without a bend",
  topics: ["dispersion", "Amici prism", "spectroscope"],
  elements: [
    source("upper-lamp", { x: -72, y: 44, wavelengthsNm: WHITE_LIGHT_NM }),
    source("lower-lamp", { x: -72, y: -4.5, wavelengthsNm: WHITE_LIGHT_NM }),
    prism("crown", { ...CROWN, x: -4, y: 37.4, apexDeg: 10 }),
    prism("flint", { ...FLINT, x: 4, y: 50.6, apexDeg: 8.3, ...madeOf("f2") }),
    fatCrown("front-crown", -1),
    prism("fat-flint", { ...FLINT, apexDeg: 90, ...madeOf("sf11") }),
    fatCrown("back-crown", 1),
    screen("screen", { x: 130, y: 17, lengthMm: 100 }),
  ],
  annotations: [label("Crown", [-28, 60]), label("Flint", [24, 60])],
  note: `
A prism does two things at once: it bends light and it spreads the colours. The bend is a nuisance,
since it means that a spectroscope has to look round a corner. Can you keep the spread and lose the
bend?

You can with two kinds of glass. In the thin pair, a 10° wedge of crown bends the ray by 5.2°. An
8.3° wedge of flint, the other way up, bends it back, and yellow light leaves within 0.03° of its
first direction. But flint spreads colours much more for the same bend, so it overshoots on that
score. A fan of 0.13° is left over, too slim to see without zooming in.

The big block is the same idea with the volume turned up: a fat prism of very dense flint, cemented
between two of crown. Yellow still goes straight ahead, and the fan is now 7° wide. A block like
this sits inside the pocket spectroscopes that gem dealers use. You point the tube straight at a
stone, or a street lamp, and see what its light is made of.

## Run the idea backwards

- Thin the flint wedge, Prism 2, to an **Apex angle** of 4.6°. Now the spreads cancel and 2.3° of
  bend survives. Bending without colour is the principle of the achromatic lens.
- Change the **Material** of Prism 4, the dense flint, to SF2. The crowns win the tug of war, and
  the spectrum swings aside by 22°.
`,
};
