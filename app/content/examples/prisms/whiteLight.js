import { WHITE_LIGHT_NM } from "../../../../modules/materials/index.js";
import { aimedAt, madeOf, prism, screen, source } from "../parts.js";

export default {
  id: "white-light",
  title: "White light",
  idea: "The index of glass depends on colour",
  topics: ["dispersion", "spectrum", "refraction"],
  elements: [
    source("lamp", { ...aimedAt([-12, 9], 14.1, 34), wavelengthsNm: WHITE_LIGHT_NM }),
    prism("prism", { angleDeg: -10, sideMm: 54, ...madeOf("f2"), coated: true }),
    screen("screen", { x: 108, y: -62, angleDeg: -96, lengthMm: 50 }),
  ],
  note: `
The prism adds nothing to the beam. Every colour on the screen was already in the white light,
travelling along the same line as all the others. The glass only sorts them.

Light slows down in glass, and the *refractive index* says by how much. The index is not quite one
number, though. In this flint glass, called F2, it is 1.613 for the deepest red here and 1.649 for
violet. The slower colour is bent more sharply on the way in, and because the two faces lean towards
each other, it is bent further the same way on the way out.

The effect, *dispersion*, is smaller than posters suggest. Yellow light turns through 48°, yet the
standard blue and red of glass catalogues, 486 and 656 nm, leave just 1.68° apart. To see a broad
spectrum you need distance, or a slanting screen like this one. That is why a crystal hanging in a
sunny window throws its best colours on the floor across the room.

## Three ways to spoil a rainbow

- Set the source's **Rays** to 9 and its **Beam width** to 10 mm. Neighbouring spectra overlap, and
  only the two ends stay pure.
- Change the prism's **Material** to Water. The fan closes from 3.6° to 0.9°.
- Invent an impossible glass by setting **Cauchy B** to 0. It treats all colours alike, so the beam
  bends and stays white.
`,
};
