import { aimedAt, BLUE, GREEN, lens, RED, source } from "../parts.js";

/** A ray along a radius, so that the curved face does not bend it. */
const rayAt = (id, incidenceDeg, wavelengthsNm) =>
  source(id, { ...aimedAt([0, 0], 90 - incidenceDeg, 54), wavelengthsNm });

export default {
  id: "critical-angle",
  title: "Critical angle",
  idea: "Refraction has a limit",
  topics: ["total internal reflection (TIR)", "Snell's law"],
  elements: [
    rayAt("borderline", 41, GREEN),
    rayAt("steep", 22, RED),
    rayAt("shallow", 62, BLUE),
    lens("half-disc", { y: -20, angleDeg: 90, widthMm: 80, thicknessMm: 40, r1Mm: 40, r2Mm: null }),
  ],
  overlays: { brightness: -0.2 },
  note: `
Three rays head for the middle of the flat face of a glass ball that has been cut in half. Each
comes in along a radius, so the curved face does not bend it, and all the action is at one point.

- Red arrives at 22° from square. It leaves at 34°, with only a faint reflection.
- Green arrives at 41°. It barely gets out, skimming away at 80°, and 38% of it stays behind.
- Blue arrives at 62°. None of it leaves.

A ray always comes out of glass at a bigger angle than it had inside. But the outside angle cannot
grow beyond a right angle, and it gets there when the inside one is 41.81°. Past this *critical
angle* there is no direction left for the light to take, and the surface becomes a flawless mirror.
Notice that the change is not a sudden one. The reflection has been gathering strength all the way.

Swim under calm water and look up. The entire sky is squeezed into a bright circle overhead, and
outside it the surface mirrors the bottom of the pool. A car's rain sensor watches for the moment
when drops on the windscreen spoil such a reflection.

## Move the limit

1. Nudge the lens's **Refractive index** up to 1.53. That is enough to shut the green ray in.
2. Drop its **Refractive index** to 1.1. The limit moves out to 65°, and even blue escapes.
`,
};
