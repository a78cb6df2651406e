import { WHITE_LIGHT_NM } from "../../../../modules/materials/index.js";
import { madeOf, prism, screen, source } from "../parts.js";

const DENSE_FLINT = { sideMm: 60, ...madeOf("sf11"), coated: true };

export default {
  id: "undoing-a-prism",
  title: "Undoing a prism",
  idea: "A reversed twin makes the colours parallel",
  topics: ["dispersion", "recombining a spectrum"],
  elements: [
    source("lamp", { x: -50, y: 14, wavelengthsNm: WHITE_LIGHT_NM }),
    prism("first", { ...DENSE_FLINT, angleDeg: -34 }),
    prism("twin", { ...DENSE_FLINT, x: 58, y: -71, angleDeg: 146 }),
    screen("screen", { x: 135, y: -88, lengthMm: 40 }),
  ],
  note: `
If one prism takes white light apart, can a second put it back together? Plenty of drawings say yes,
and show a single white ray leaving the second prism. Here is what happens to one thin ray.

The first prism, of very dense flint, fans the colours out over 9°. Its twin is upside down, so that
each of its faces is parallel to one of the first prism's. Whatever turn a colour made at one face,
it makes in reverse at the matching one. Every colour ends up with a total bend of 0°, heading
exactly the way that the white ray was.

But while they crossed the gap the colours drifted apart, and nothing has brought them back. They
leave side by side, as a ribbon 12 mm wide. The twin undoes the *angles*, not the *distances*. A
beam much wider than this ribbon does come out white, because the ribbons of its rays overlap. Only
its two edges are coloured.

A window pane is just such a pair with no gap at all, and its ribbons are so thin, and overlap so
well, that you never notice them. Laser builders open the gap on purpose, to give each colour in a
pulse a path of its own.

## Close the gap

- Bring Prism 2 up close, to an **X** of 38 mm and a **Y** of −8 mm. The ribbon narrows to 2 mm.
- Undo that, and change the **Material** of Prism 2 to F2, a lighter flint. It is no longer a true
  twin, and the colours leave 2.8° apart.
`,
};
