import { detector, GREEN, medium, source } from "../parts.js";

export default {
  id: "pile-of-plates",
  title: "Pile of plates",
  idea: "Plain glass can polarize, a little at a time",
  topics: ["Brewster's angle", "Fresnel equations"],
  elements: [
    source("lamp", { x: -72, wavelengthsNm: GREEN }),
    ...[-24, -8, 8, 24].map((x, i) =>
      medium(`plate-${i + 1}`, { x, angleDeg: -56.31, thicknessMm: 3, widthMm: 90 }),
    ),
    detector("detector", { x: 80, lengthMm: 70 }),
  ],
  overlays: { brightness: 0.3 },
  note: `
You can build a polarizer out of microscope slides. Stack a few, lean them over to 56°, and look
through.

At that slant, light vibrating in the board goes through a glass face without any loss. Light
vibrating out of the board loses 15% at every face, and you can see it streaming off to the side.
Four plates have eight faces, each skimming a little more, so the beam that is left leans further
and further towards the first kind. The detector reads 70%: all of the first kind, which was half of
the light, and what is left of the second.

How polarized is that beam? Eight skims ought to leave it 57% polarized. But look at the faint lines
beside the main beam. Light that was thrown out by one face can be thrown back by another, and
rejoin. Counting every such path, theory gives only 41%. At this detector it is 44%, because some
of those paths run off the ends of the plates.

It is a poor polarizer, then, but it is almost indestructible, and it works for any wavelength at
which the plates are clear. Infrared lasers are still polarized in this way.

## Count the skims

- **Switch off** Medium 2, Medium 3 and Medium 4. A lone plate manages 15%.
- Restore them, and make the source's **Polarization** Linear. Every reflection vanishes, and 100%
  of the light crosses eight bare glass faces.
`,
};
