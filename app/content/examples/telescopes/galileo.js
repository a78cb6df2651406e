import { aimedAt, GREEN, label, lens, RED, source } from "../parts.js";

export default {
  id: "galileo",
  title: "Galileo's telescope",
  idea: "A diverging eyepiece keeps the view upright",
  topics: ["Galilean refractor", "angular magnification", "concave lens"],
  elements: [
    source("centre-star", { x: -40, wavelengthsNm: GREEN, rayCount: 5, beamWidthMm: 96 }),
    source("high-star", {
      ...aimedAt([0, 0], -4, 40),
      wavelengthsNm: RED,
      rayCount: 4,
      beamWidthMm: 72,
    }),
    lens("objective", { widthMm: 110, idealFocalMm: 200 }),
    lens("eyepiece", { x: 150, widthMm: 60, idealFocalMm: -50 }),
  ],
  annotations: [
    label("Objective", [0, 66]),
    label("Eyepiece", [150, 44]),
    label("Eye", [212, -52]),
  ],
  upright: true,
  note: `
In this telescope the light never comes to a focus. The objective starts it towards one, 200 mm
away, but a diverging eyepiece steps in 50 mm early and straightens the rays out again. Its focal
length is −50 mm, exactly what that takes.

Since the rays never cross, nothing gets turned over. The red bundle leaves slanting the same way as
it came in, but 4 times as steeply. You get an upright view from just two lenses, in a tube only 150
mm long. Opera glasses and toy spyglasses are made this way, and so are many of the little
telescopes that dentists wear on their spectacles.

So why isn't every telescope like it? Look at what comes out. The red and green bundles are already
parting company as they leave the eyepiece, and there is nowhere to put your eye where all of both
will enter. In Kepler's design they cross at one convenient spot. Here you seem to peer through a
keyhole, and the keyhole shrinks as the magnification grows.

## Push your luck

- For twice the magnification, set the **Focal length** of Lens 2 to −25 mm and its **X** to 175 mm.
  The two bundles no longer overlap at all.
- **Switch off** Lens 2 to reveal the focus that never was. The green rays meet 200 mm from the
  objective, just as promised.
`,
};
