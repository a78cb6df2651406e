import { GREEN, label, lens, medium, screen, source, YELLOW } from "../parts.js";

const BEAM = { x: -50, rayCount: 5, beamWidthMm: 36 };
const LENS = { widthMm: 44, thicknessMm: 5, coated: true };

export default {
  id: "lens-under-water",
  title: "A lens under water",
  idea: "Contrast of index does the bending",
  topics: ["refractive index", "lensmaker's equation", "focal length"],
  elements: [
    source("wet-beam", { ...BEAM, wavelengthsNm: GREEN }),
    source("dry-beam", { ...BEAM, y: 170, wavelengthsNm: YELLOW }),
    lens("wet-lens", LENS),
    lens("dry-lens", { ...LENS, y: 170 }),
    medium("tank", { x: 180, thicknessMm: 500, widthMm: 150, glass: { A: 1.333, B: 0 } }),
    screen("wet-screen", { x: 400, lengthMm: 50 }),
    screen("dry-screen", { x: 400, y: 170, lengthMm: 150 }),
  ],
  annotations: [label("Air", [40, 218]), label("Water", [200, 44])],
  note: `
These two lenses are identical: the same glass, the same curves. The one in air has a focal length
of 100.8 mm. The other sits in a tank of water, where it manages only 400.2 mm. Three quarters of
its strength has gone.

A surface does not bend light because of what it is made of. It bends light because of how
*different* its two sides are. Glass of index 1.5 is very unlike air, but rather like water, at
1.333. Light barely changes speed at the boundary, so it barely changes direction.

You have felt this. Most of your eye's focusing is done by its curved front, the cornea, where air
meets something that is mostly water. Open your eyes in a swimming pool and that boundary all but
disappears, along with your sharp vision. Goggles need no lenses to put it right. Their flat windows
just hold a pocket of air where your cornea expects one.

## Change the contrast

- Select the medium and raise its **Refractive index** to 1.5. The rays go dead straight: a lens in a matching
  liquid is invisible.
- Go back to water, and give Lens 1 a **Refractive index** of 1, turning it into a bubble of air. It still
  bulges, but now it spreads the light out.
`,
};
