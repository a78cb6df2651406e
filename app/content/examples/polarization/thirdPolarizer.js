import { CYAN, detector, polarizer, source } from "../parts.js";

export default {
  id: "third-polarizer",
  title: "The third polarizer",
  idea: "Adding a filter lets more light through",
  topics: ["Malus's law", "three polarizers"],
  elements: [
    source("lamp", { x: -80, wavelengthsNm: CYAN, rayCount: 6, beamWidthMm: 55 }),
    polarizer("first", { x: -40, lengthMm: 72 }),
    polarizer("middle", { axisDeg: 45, lengthMm: 72 }),
    polarizer("last", { x: 40, axisDeg: 90, lengthMm: 72 }),
    detector("detector", { x: 80, lengthMm: 64 }),
  ],
  overlays: { polarization: true, brightness: 0.3 },
  note: `
The first and last of these three polarizers are crossed, so between them they should block
everything. The one in the middle can only absorb more light. And yet the detector reads 12.5%.
Adding an obstacle has opened a door.

It seems absurd only if you think of a polarizer as a sieve, which picks out some of the light and
leaves it as it was. A polarizer *changes* what it passes. Whatever comes out is vibrating along the
sheet's own axis, with no memory of how it went in.

So take it one step at a time. The first sheet passes half of the lamp's light. The second is at 45°
to it, passes half of that, and hands it on at its own slant. To the last sheet, this light is no
longer crossed, only half way there, and half gets through again. A half of a half of a half is
0.125.

You can do this with the lenses from cheap polarizing sunglasses. Physicists are fond of it because
it still works one photon at a time, where it shows that to measure something is to disturb it.

## Less is more

1. **Switch off** Filter 2. With one absorber fewer in the way, the reading drops to nothing.
2. Bring it back, and set its **Axis** to 20°. One easy step and one hard one give only 5.2%. Equal
   steps are best.
`,
};
