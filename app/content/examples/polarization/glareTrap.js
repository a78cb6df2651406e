import { aimedAt, detector, mirror, past, polarizer, source, wavePlate, YELLOW } from "../parts.js";

/** A lamp that looks at its own reflection through a polarizer. */
const row = (name, y) => [
  source(`${name}-lamp`, { ...aimedAt([0, y], -8, 120), wavelengthsNm: YELLOW }),
  polarizer(`${name}-polarizer`, { x: -62, y, lengthMm: 36 }),
  mirror(`${name}-mirror`, { y, lengthMm: 36, opaqueBack: true }),
  detector(`${name}-detector`, { ...past([0, y], -172, 120), lengthMm: 12 }),
];

export default {
  id: "glare-trap",
  title: "Glare trap",
  idea: "Circular light cannot get back out",
  topics: ["circular polarization", "quarter-wave plate"],
  elements: [
    ...row("trap", 32),
    wavePlate("plate", { x: -30, y: 32, axisDeg: 45, lengthMm: 30 }),
    ...row("plain", -32),
  ],
  overlays: { arrows: true, brightness: 0.3 },
  note: `
Each lamp shines through a polarizer at a mirror, and a detector waits for the reflection. Without
anything else in the way, light that fitted through the polarizer going in still fits coming out,
and 50% returns.

The other row has a quarter-wave plate in front of its mirror. The plate is perfectly clear and the
mirror is perfectly shiny, yet 0% comes back. The mirror looks black.

On the way in, the plate winds the light into a corkscrew. A mirror reverses front and back: the
vibration keeps turning the same way while the light travels the other way, so the corkscrew that
returns has the opposite twist. The plate unwinds it into a straight vibration again, but an
opposite twist unwinds to the opposite line, at right angles to the first. The polarizer that let it
in now refuses to let it out.

An OLED phone screen is backed by shiny metal, and would make a fair shaving mirror without this
sandwich on top. Daylight has to cross it twice and is trapped. The screen's own light crosses only
once, and gets out.

## Spring the trap

- Twist the plate, Filter 2, to an **Axis** of 20°. The corkscrew is squashed, and 29% escapes.
- Undo the twist, and double its **Retardance** to 180°. More is not better: there and back now
  makes a whole wave, which is the same as no plate at all.
`,
};
