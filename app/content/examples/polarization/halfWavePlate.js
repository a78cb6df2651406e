import { detector, label, ORANGE, polarizer, source, wavePlate } from "../parts.js";

const LASER = {
  x: -64,
  wavelengthsNm: ORANGE,
  rayCount: 4,
  beamWidthMm: 22,
  polarization: "linear",
};

export default {
  id: "half-wave-plate",
  title: "Half-wave plate",
  idea: "Turning polarization without losing light",
  topics: ["linear polarization", "birefringence", "retarder"],
  elements: [
    source("turned", { ...LASER, y: 28 }),
    source("filtered", { ...LASER, y: -28 }),
    wavePlate("plate", { y: 28, axisDeg: 22.5, retardanceDeg: 180, lengthMm: 32 }),
    polarizer("polarizer", { y: -28, axisDeg: 45, lengthMm: 32 }),
    detector("after-plate", { x: 64, y: 28, lengthMm: 28 }),
    detector("after-polarizer", { x: 64, y: -28, lengthMm: 28 }),
  ],
  annotations: [label("Wave plate", [30, 48]), label("Polarizer", [28, -8])],
  overlays: { polarization: true },
  note: `
You have a laser that vibrates one way, and an experiment that needs it turned by 45°. Here are two
ways to get there.

The obvious one is a polarizer, set to the angle that you want. It works, but only by throwing away
whatever does not fit, and its detector reads 50%.

The other is a *half-wave plate*. It delays the part of the vibration that lies across its axis by
half a wave, so that every crest arrives where a trough should be. Reversing one part while leaving
the other alone is just what a mirror does to a picture. The direction of vibration is flipped over,
to the same angle on the far side of the plate's axis. Set the axis at 22.5°, and the light turns
through twice that. Nothing is absorbed, so this detector reads 100%.

Nearly every laser laboratory has a drawer of them. You may have a rough one at home: some clear
sticky tape delays light by about the right amount, and shines brightly between crossed polarizers.

## Go for a right angle

- Ask the polarizer first, by setting the **Axis** of Filter 2 to 90°. It delivers no light
  whatever.
- Then set the **Axis** of Filter 1 to 45°. The plate turns the vibration through 90° and still
  delivers it all.
`,
};
