import { WHITE_LIGHT_NM } from "../../../../modules/materials/index.js";
import { screen, slit, source } from "../parts.js";

export default {
  id: "grating",
  title: "Grating",
  idea: "Close lines diffract red more than blue",
  topics: ["diffraction", "interference", "grating equation"],
  elements: [
    source("lamp", { x: -40, wavelengthsNm: WHITE_LIGHT_NM }),
    slit("grating", { count: 600, pitchMm: 0.0016667, widthMm: 0.00083 }),
    screen("screen", { x: 100, lengthMm: 110 }),
  ],
  overlays: { brightness: 1 },
  note: `
There is no glass here, only a plate ruled with 600 slits to the millimetre. Each slit is so narrow
that light spreads out from it, or *diffracts*, and the waves from all of them overlap.

In nearly every direction, the waves arrive jumbled and cancel. They survive only where they are *in
phase*: where each slit's wave is a whole number n of wavelengths λ behind its neighbour's. For
slits d apart, that is at the angles θ given by d sin θ = nλ. Straight ahead that number is zero for
every colour, so the middle beam stays white. To either side comes the direction where it is one,
and a longer wave needs a wider angle to fall that far behind. Violet goes out at 14° and deep red
at 24°. The faint beams beyond those have fallen further behind still.

That is the reverse of a prism, which refracts violet most, and the spectrum is much broader too.
Better still, the angle depends on nothing but the wavelength and the spacing. With a grating and a
ruler, you can measure something a hundred times thinner than a hair.

The colours on a CD come from its tracks acting in this way. Astronomers use gratings with still
closer lines to read what stars are made of.

## Measure a wave

1. Set the source's **Colour** to Green. The side beams leave at 18.61°. Multiply the sine of that
   by the spacing, 1667 nm, and you have the wavelength: 532 nm.
2. Spread the slits out, to a **Slit separation** of 0.003 mm. The green beams close in to 10.2°. The closer
   the lines, the larger the angle.
`,
};
