import { WHITE_LIGHT_NM } from "../../../../modules/materials/index.js";
import { designElements } from "../../designElements.js";
import { achromat } from "../../designs/index.js";
import { glass, label, lens, screen, source } from "../parts.js";

const TWO_WHITE_RAYS = { x: -18, wavelengthsNm: WHITE_LIGHT_NM, rayCount: 2, beamWidthMm: 17.5 };
const MAGNIFIER = { widthMm: 10, idealFocalMm: -1.5 };

export default {
  id: "colour-fringes",
  title: "Curing colour fringes",
  idea: "Flint glass cancels the dispersion of crown",
  topics: ["chromatic aberration", "achromatic doublet", "Abbe number"],
  elements: [
    source("lower-rays", TWO_WHITE_RAYS),
    source("upper-rays", { ...TWO_WHITE_RAYS, y: 56 }),
    ...designElements(achromat, { widthsMm: [25, 25] }).lenses,
    lens("singlet", {
      x: 4,
      y: 56,
      widthMm: 25,
      thicknessMm: 4,
      r1Mm: 51.68,
      r2Mm: null,
      glass: glass("n-bk7"),
      coated: true,
    }),
    lens("lower-magnifier", { ...MAGNIFIER, x: 104.38 }),
    lens("upper-magnifier", { ...MAGNIFIER, x: 102.2, y: 56 }),
    screen("screen", { x: 170, y: 28, lengthMm: 104 }),
  ],
  annotations: [label("Crown alone", [50, 74]), label("Crown and flint", [50, 18])],
  note: `
Look at the Moon through a toy telescope and it wears a purple rim. Glass bends blue light more than
red, so a simple lens has a different focus for every colour. In the single lens here, made of
ordinary *crown* glass with a focal length of 100 mm, that length is 1.55 mm less for blue than for
red.

That is hard to see at this scale, so a tiny, perfect lens sits at each focus and exaggerates any
miss, much as an eyepiece would. White light goes into the crown lens, and a rainbow comes out.

The other lens has the same focal length, yet its rays stay white. It is an *achromat*: a crown lens
that is deliberately too strong, cemented to a diverging lens of *flint* glass. Flint spreads
colours about twice as much for the same amount of bending. So a flint lens of half the strength
undoes all of the spreading but only half of the focusing, and the gap between blue and red closes
to 0.09 mm. Almost every pair of binoculars has one at the front.

## Take the cure away

- Change the **Material** of Lens 2, the flint, to N-BK7, which is crown. The focus jumps closer,
  and blue and red are 1.3 mm apart again.
- **Switch off** Lens 5, the tiny one at the root of the rainbow, then zoom far in on that focus.
  You will find the colours strung out along the axis, violet first.

> The achromat is Edmund Optics part 32-327, from its maker's design file.
`,
};
