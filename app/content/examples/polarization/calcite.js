import { crystal, GREEN, label, screen, source } from "../parts.js";

export default {
  id: "calcite",
  title: "Calcite's double image",
  idea: "One ray goes in, and two come out",
  topics: ["birefringence", "double refraction"],
  elements: [
    source("lamp", { x: -88, wavelengthsNm: GREEN }),
    crystal("calcite", { thicknessMm: 130, widthMm: 90 }),
    screen("screen", { x: 102, y: -7, lengthMm: 60 }),
  ],
  annotations: [label("Ordinary", [34, 9]), label("Extraordinary", [26, -23])],
  overlays: { polarization: true },
  note: `
Lay a clear piece of calcite on a printed page and every letter appears twice. This is why.

A single ray meets the crystal dead square. By everything you know about refraction it should carry
straight on, and half of it does. That half is called the *ordinary* ray. The other half veers off
by 6.22°, which earns it the name *extraordinary*. At the far face it straightens up, and the two
leave side by side, 14.2 mm apart.

Calcite has a grain, like wood, called its optic axis. Here it runs diagonally. Light that vibrates
across the grain finds an index of 1.6584, and light that vibrates along it finds 1.4864. The
ordinary ray vibrates upright, out of the board, so it is purely across the grain and notices
nothing odd. The other vibrates in the board, partly along and partly across. Its ripples spread as
ovals instead of circles, and its energy slides sideways, like a boat crabbing across a current.

The crystal has sorted the light into two beams, each perfectly polarized.

## Two ways to see single

- Make the source's **Polarization** Linear. It now vibrates only in the board, and it is the
  straight ray that disappears.
- With the lamp unpolarized again, set the crystal's **Optic axis** to 0°. Light that travels along
  the grain must vibrate across it, so both kinds behave alike.
`,
};
