import { sonnarF2 } from "../../designs/index.js";
import { CYAN, RED } from "../parts.js";
import { camera } from "./camera.js";

export default {
  id: "sonnar",
  title: "Sonnar",
  idea: "High speed with only six air faces",
  topics: ["camera lens", "f-number", "anti-reflection coating"],
  elements: camera(sonnarF2, {
    widthsMm: [57, 50, 47, 44, 33, 33],
    stop: { widthMm: 30, lengthMm: 33.5 },
    sensorMm: 74,
    startX: -72,
    bundles: [
      { id: "centre", wavelengthsNm: RED, beamWidthMm: 49, rayCount: 7 },
      { id: "rising", wavelengthsNm: CYAN, beamWidthMm: 22, fieldDeg: 18, pupilX: 51.7 },
    ],
  }),
  upright: true,
  note: `
Photographers call a lens *fast* when it gathers so much light that the shutter need only blink.
This one has a focal length of 100.03 mm and swallows a beam half as wide as that, which is what f/2
means. It is the kind of lens you want in a theatre, or on a street at dusk. Bending so fat a bundle
to a clean point takes six pieces of glass.

There is a catch. Wherever bare glass meets air, about a twentieth of the light bounces off. Some of
it bounces again and lands on the picture as fog. Six separate lenses would have twelve such faces.

Ludwig Bertele's design cements them into three groups: a single lens, a block of three and a block
of two. That leaves six faces open to the air, no more than a simple triplet has. Inside the thick
block, a glass of very low index sits where you might expect an air gap, and does a similar job with
far less reflection.

## Strip it bare

- These lenses have been given a perfect anti-reflection coating. Turn off **Coated** on all six and
  watch the stray light multiply. Only 69% of the central ray now goes straight through.
- Narrow the **Slit width** to 15 mm. The lens is now about f/4, and the outer red rays end on
  the stop.

> Prescription: US patent 1,998,704, example I (L. Bertele, Zeiss Ikon; priority 1931).
`,
};
