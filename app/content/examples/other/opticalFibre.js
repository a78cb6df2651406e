import { aimedAt, CYAN, detector, GREEN, label, medium, RED, source, wall } from "../parts.js";

export default {
  id: "optical-fibre",
  title: "Optical fibre",
  idea: "Only a narrow cone of light is guided",
  topics: ["total internal reflection (TIR)", "numerical aperture"],
  elements: [
    source("guided", { ...aimedAt([0, 0], 14, 36), wavelengthsNm: GREEN }),
    source("too-steep", { ...aimedAt([0, 0], -24, 36), wavelengthsNm: RED }),
    source("gentle", { wavelengthsNm: CYAN, ...aimedAt([0, 0], -5, 36) }),
    medium("core", { x: 100, thicknessMm: 200, widthMm: 10 }),
    medium("cladding", { x: 100, thicknessMm: 200, widthMm: 70, glass: { A: 1.48, B: 0 } }),
    wall("upper-jacket", { x: 100, y: 35, angleDeg: 90, lengthMm: 200 }),
    wall("lower-jacket", { x: 100, y: -35, angleDeg: 90, lengthMm: 200 }),
    detector("detector", { x: 220, lengthMm: 24 }),
  ],
  annotations: [label("Cladding", [100, 22])],
  overlays: { brightness: -0.4 },
  note: `
The message that brought you this app probably spent most of its journey as light, inside a thread
of glass. Here is a piece of one, hugely enlarged.

It has no mirror coating. A *core* of index 1.50 is wrapped in a *cladding* of index 1.48, and that
tiny step is enough to reflect light totally, provided that it arrives at a glancing angle. The
green and cyan rays do, and they ricochet along with no loss at the walls. The red ray comes in too
steeply. It crosses into the cladding and dies in the outer jacket. The detector counts each source
as 100%, and reads 184.6% for the two guided rays, because the ends of the core reflect a little of
each.

So a fibre accepts only a narrow cone of light, up to 14.13° from its axis. The green ray is just
inside it.

Why not leave the cladding off, and get a huge step to the air? Every fingerprint would make a leak.
And a narrow cone is useful in itself. The zigzag of the green ray is 1.3% longer than the straight
route, so a sharp flash arrives slightly smeared. Steeper rays would smear it more, until one flash
ran into the next.

## Redesign the cladding

- Lower the **Refractive index** of Medium 2 to 1.4. The cone opens to 33°, and the red ray is guided with the
  rest.
- Raise that **Refractive index** to 1.5, to match the core. With no step there is no wall, and no fibre.
`,
};
