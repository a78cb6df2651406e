import { BLUE, detector, medium, source } from "../parts.js";

export default {
  id: "glowing-edges",
  title: "Glowing edges",
  idea: "Light born inside a sheet is trapped there",
  topics: ["total internal reflection (TIR)", "light guide"],
  elements: [
    source("daylight", { y: 48, angleDeg: -90, wavelengthsNm: BLUE }),
    medium("sheet", {
      thicknessMm: 130,
      widthMm: 20,
      absorptionPerMm: 0.15,
      absorbBandNm: [400, 570],
      fluorescent: true,
      emissionNm: 605,
    }),
    detector("left-edge", { x: -65, angleDeg: 180 }),
    detector("right-edge", { x: 65 }),
  ],
  note: `
A fluorescent plastic ruler looks as if it had a tiny neon tube hidden along each edge. There is no
power supply. The edges are bright because they collect what the whole face has gathered.

Light from outside can always cross a flat sheet: if it was able to get in at one face, it meets the
other at an angle that lets it out. But the orange light here did not come from outside. The dye
made it on the spot, out of the blue beam, and sent it off in every direction. Any ray that meets a
face more than 41.8° from square is totally reflected, and goes on being reflected until it reaches
the end.

On this flat board, 53.5% of the glow is caught like that. The glow carries 64% of the beam's
power, and the two ends share what is caught, so each detector reads 17%. In 3D there are more
sideways directions to choose from, and 74.5% of the glow is trapped.

Put thin strips of solar cell where the two detectors are, and you have a tinted window that makes
electricity, even under cloud. The bright bead on an archer's sight is a short fibre of the same
stuff.

## Loosen the trap

- Lower the sheet's **Refractive index** to 1.1. Much more of the glow finds a way out through the faces, and
  each detector falls to 10%.
- Undo that, and slide the source along to an **X** of 45 mm. The far edge gets about 0.96 times as
  much as the near one, for trapped light hardly cares how far it has to go.
`,
};
