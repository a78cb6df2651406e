import { detector, GREEN, polarizer, source, wavePlate } from "../parts.js";

export default {
  id: "quarter-wave-plate",
  title: "Quarter-wave plate",
  idea: "Straight vibrations become circular",
  topics: ["circular polarization", "birefringence", "retarder"],
  elements: [
    source("laser", {
      x: -48,
      wavelengthsNm: GREEN,
      rayCount: 6,
      beamWidthMm: 70,
      polarization: "linear",
    }),
    wavePlate("plate", { axisDeg: 45, lengthMm: 86 }),
    polarizer("analyzer", { x: 48, axisDeg: 90, lengthMm: 86 }),
    detector("detector", { x: 96, lengthMm: 78 }),
  ],
  overlays: { polarization: true },
  note: `
Push a hanging weight and it swings in a line. Give it a second push, sideways, a quarter of a swing
later, and it goes round in a circle. A *quarter-wave plate* does that to light.

The plate has a fast direction and, at right angles to it, a slow one. The laser's vibration arrives
at 45° to both, so it is shared equally between them. The slow share comes out a quarter of a wave
behind. Now when one is at its peak the other is passing through zero, and together they corkscrew
along the beam. In the 2D view, the dials show a line going in and a circle coming out.

A circle has no favourite direction, and the polarizer proves it. It is crossed with the laser and
ought to block it, yet it passes 0.50 of the light, and it would pass the same at any angle.

That is why many cinemas send the two pictures of a 3D film as opposite corkscrews. You can lean
your head on a friend's shoulder, and each eye still gets the right one.

## Hunt for a dark setting

- Run the **Axis** of Filter 2 through its whole range, ending at 180°. The reading never flickers.
- Undo that, then set the **Axis** of Filter 1, the plate, to 0°. All the light takes the fast
  direction, nothing lags, and the detector goes dark.
`,
};
