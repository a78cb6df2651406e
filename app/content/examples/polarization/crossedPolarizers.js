import { detector, label, polarizer, source, YELLOW } from "../parts.js";

const row = (name, y, axisDeg) => [
  source(`${name}-lamp`, { x: -42, y, wavelengthsNm: YELLOW, rayCount: 4, beamWidthMm: 15 }),
  polarizer(`${name}-polarizer`, { y, lengthMm: 24 }),
  polarizer(`${name}-analyzer`, { x: 42, y, axisDeg, lengthMm: 24 }),
  detector(`${name}-detector`, { x: 96, y }),
];

export default {
  id: "crossed-polarizers",
  title: "Crossed polarizers",
  idea: "What gets through depends on the angle",
  topics: ["Malus's law", "polarizer and analyzer"],
  elements: [...row("crossed", 40, 90), ...row("slanted", 0, 60), ...row("parallel", -40, 0)],
  annotations: [
    label("Crossed", [68, 54]),
    label("Slanted", [68, 14]),
    label("Parallel", [68, -26]),
  ],
  note: `
Light is a wave that shakes from side to side, and an ordinary lamp shakes in every sideways
direction at random. A *polarizer* keeps only the part of the shaking that lies along its axis. The
first sheet in each of these rows does that, and half of the beam survives.

Each beam then meets a second polarizer, set at its own angle. The parallel one has nothing left to
remove, so its detector reads 50%. The crossed one, at 90°, wants exactly the part that has already
gone, and reads 0%. Two sheets that you can see through have made a wall.

In between, the wave's *amplitude* is multiplied by the cosine of the angle between the axes.
Intensity is proportional to the square of the amplitude, so the slanted sheet, at 60°, passes a
half times a half: 0.25 of what reaches it, and its detector reads 12.5%. This is *Malus's law*.

If you are reading on a liquid-crystal screen, you are looking through such a pair. Each pixel
brightens or darkens by twisting the light between them. Put on polarizing sunglasses and tilt your
head, and you may be able to black it out.

## Turn the dial

- Ease the **Axis** of Filter 2 from crossed to 80°. Just 1.5% of the lamp's light creeps through.
- Now set the **Axis** of Filter 1, in front of it, to 80° as well. The darkest row is suddenly as
  bright as any. Only the angle *between* the two sheets matters.
`,
};
