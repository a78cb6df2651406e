import { BLUE, glass, medium, screen, source, wall } from "../parts.js";

const DYE = {
  thicknessMm: 64,
  widthMm: 36,
  glass: glass("water"),
  absorptionPerMm: 0.06,
  absorbBandNm: [430, 510],
  fluorescent: true,
};

const row = (name, y, wavelengthsNm) => [
  source(`${name}-laser`, { x: -62, y, wavelengthsNm }),
  medium(`${name}-tank`, { ...DYE, y, emissionNm: 520 }),
  screen(`${name}-screen`, { x: 62, y, lengthMm: 24 }),
];

export default {
  id: "red-cannot-make-green",
  title: "Red cannot make green",
  idea: "Only energetic photons can light a dye",
  topics: ["photon energy", "absorption band"],
  elements: [
    ...row("blue", 30, BLUE),
    wall("divider", { angleDeg: 90, lengthMm: 150 }),
    ...row("red", -30, [633]),
  ],
  note: `
Both tanks hold the same dye, the sort that makes a highlighter pen look lit from within. Both
lasers have the same power. The blue one sets its tank blazing green, and the red one sails through
as if the dye were plain water.

Would a brighter red laser do it? Not in any ordinary lab. Light is delivered in packets, *photons*,
and a molecule takes them one at a time. The energy of a packet depends only on its colour. At 470
nm, a blue one holds 2.6 electronvolts. A green one, at 520 nm, costs 2.4 to make. A red one, at 633
nm, brings just 2.0, and a million coins that are each too small will not work the machine. The glow
from the red beam is 0.

That a dye absorbs some colours and not others is no evidence for photons, since waves can be
absorbed selectively too. What photons explain is why red light makes no green even when it is
absorbed. Their low energy is also why a red lamp is safe in a darkroom, and why you will never get
a tan from a radiator.

## Try to cheat

1. Force the dye to swallow the red, by raising **Absorption to** on Medium 2 to 700 nm. The beam
   now fades away, but there is still no green.
2. Give up, and change the **Colour** of Source 2 to Blue. The second tank was perfectly good all
   along.
`,
};
