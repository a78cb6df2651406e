import { BLUE, detector, filter, label, lens, medium, source } from "../parts.js";

export default {
  id: "fluorescence-microscope",
  title: "Fluorescence microscope",
  idea: "A dichroic mirror parts the glow from the lamp",
  topics: ["dichroic mirror", "excitation and emission"],
  elements: [
    source("lamp", {
      x: 70,
      y: 56,
      angleDeg: -90,
      wavelengthsNm: BLUE,
      rayCount: 4,
      beamWidthMm: 21,
    }),
    medium("cell", {
      shape: "disc",
      widthMm: 3,
      glass: { A: 1, B: 0 },
      absorptionPerMm: 1,
      absorbBandNm: [430, 500],
      fluorescent: true,
    }),
    lens("objective", { x: 30, widthMm: 34.641, idealFocalMm: 30 }),
    filter("dichroic", {
      x: 70,
      angleDeg: -45,
      lengthMm: 58,
      passBandNm: [500, 780],
      dichroic: true,
    }),
    lens("tube-lens", { x: 104, widthMm: 44, idealFocalMm: 40 }),
    detector("camera", { x: 144, lengthMm: 14 }),
  ],
  annotations: [label("Cell", [0, -10]), label("Dichroic", [62, -30]), label("Camera", [140, -18])],
  note: `
A biologist has tagged one kind of protein in a cell with a green dye. To make it glow she must
flood it with blue, and then she has to see a faint green speck in the middle of that glare.

The slanted plate solves it. It is a *dichroic* mirror, which reflects short wavelengths and lets
long ones through. Blue light from the lamp bounces off it and is focused onto the cell by the
objective lens. The glow comes back through the very same lens, but it has changed colour, so this
time the plate is a window. It goes on to the camera, and none of the blue goes with it. Tagged
things shine on a black background.

The cell glows in all directions, and most of that is wasted. This objective catches the rays within
30° of its axis. On a flat board that is one in 6. The glow carries 77% of the lamp's power, so
the camera reads 13%. In 3D, where light also escapes above and below, the same lens would catch
only 6.7% of the glow. This is why the best objectives are so fat, and sit so close that they nearly
touch the slide.

## Lose the signal

- Economize on the objective, with a **Width** of 24 mm for Lens 1. The camera's reading falls to
  about 10%.
- Turn off **Dichroic** on the filter. It now absorbs the blue instead of reflecting it, and the
  cell goes out.
`,
};
