import { WHITE_LIGHT_NM } from "../../../../modules/materials/index.js";
import { aimedAt, along, label, madeOf, medium, screen, source } from "../parts.js";

export default {
  id: "rainbow",
  title: "Rainbow",
  idea: "Rays bunch up at one extreme angle",
  topics: ["dispersion", "refraction", "atmospheric optics"],
  elements: [
    source("sunbeam", {
      ...aimedAt(along([0, 0], 70, 34.4), -20, 90),
      wavelengthsNm: [400, ...WHITE_LIGHT_NM.slice(1, -1), 700],
      rayCount: 3,
      beamWidthMm: 2.6,
    }),
    medium("drop", { shape: "disc", widthMm: 80, ...madeOf("water") }),
    screen("ground", { x: -188, y: -112, angleDeg: -90, lengthMm: 56 }),
  ],
  annotations: [label("Sunlight", [-104, 44]), label("Raindrop", [14, -56])],
  overlays: { brightness: 1 },
  note: `
Most of the sunlight that enters a raindrop goes out through the back. A few per cent reflects there
instead, and comes out of the front, heading roughly back towards the Sun. Rainbows are made of
those leftovers.

The further from the middle a ray strikes, the wider the angle at which it returns, up to a limit of
42°. After that the angle shrinks again. These three rays straddle the turning point. Out of the
back they scatter over 7°, but on the way home they agree to within 0.3°. Light crowds into that one
direction, and it is bright.

Water bends each colour a little differently, so each has its own limit: 40.6° for violet and 42.4°
for red. Light that bounces once more leaves as a fainter spectrum, and makes the second bow.

Now stand with your back to the Sun. Every drop at the red angle from the shadow of your head sends
you red, and those drops lie on a circle. Slightly inside it are the drops that send you violet.
Further in, all the colours mix, which is why the sky is paler inside the bow than outside.

## Other kinds of rain

- Sea spray is a little denser. Set the drop's **Refractive index** to 1.34 and the bow shrinks by 1°.
- Make its **Material** N-BK7 glass, and the bow is only 21° in radius. You can see that one on
  freshly painted road markings, which are sprinkled with glass beads.
`,
};
