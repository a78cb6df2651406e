import { detector, glass, label, medium, source } from "../parts.js";

// prettier-ignore
const TUMBLER = [[-24, -40], [24, -40], [32, 40], [-32, 40]];

export default {
  id: "quinine",
  title: "Glowing quinine",
  idea: "The light that comes out has less energy",
  topics: ["ultraviolet (UV)", "Stokes shift"],
  elements: [
    source("ultraviolet", { x: -58, wavelengthsNm: [350] }),
    medium("tonic", {
      shape: "polygon",
      vertices: TUMBLER,
      glass: glass("water"),
      absorptionPerMm: 0.05,
      absorbBandNm: [290, 385],
      fluorescent: true,
      emissionNm: 450,
      quantumYield: 0.55,
    }),
    detector("detector", { x: 58, y: 4, lengthMm: 14 }),
  ],
  annotations: [label("Ultraviolet", [-52, 10]), label("Tonic water", [0, 47])],
  overlays: { brightness: 0.8 },
  note: `
Take a glass of tonic water under an ultraviolet lamp and it lights up sky blue. The beam going in,
which has a wavelength of 350 nm, is invisible to you. The light coming out, at 450 nm, is not.
Quinine, the bitter ingredient, has changed its colour. Ultraviolet light harms eyes and skin, so
never look into the lamp or shine it on anyone.

A quinine molecule swallows one ultraviolet photon whole. It is left shaking, and passes some of the
energy to the water around it as warmth. Some billionths of a second later it lets go of the rest,
as a new photon, in any direction at all. Less energy means a longer wavelength, so *fluorescence*
shifts light towards the red.

You can audit it. Not every molecule pays out: the fraction that do, the *quantum yield*, is 0.55.
Each new photon has seven ninths of the energy of the old. Multiply the two, and the glow carries
0.43 of the power that was absorbed. The drink keeps the change as heat.

Washing powder plays the same trick on sunlight, adding a blue glow that makes yellowed shirts look
white.

## Mix your own

- Make it stronger, with an **Absorption** of 0.3 per mm. The beam is used up almost at once, and
  the glow huddles against the side of the glass.
- Lower the source's **Wavelengths** to 300 nm. The glow is exactly the same blue. The extra energy
  only adds heat, and the return falls to 0.37.

> Dye figures: PhotochemCAD, rounded.
`,
};
