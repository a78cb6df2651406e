import { detector, glass, GREEN, medium, RED, source } from "../parts.js";

/** A lamp in the liquid, so that no surface takes a share, and a detector `depthMm` from it. */
const row = (name, y, depthMm, wavelengthsNm = GREEN) => [
  source(`${name}-lamp`, { y, wavelengthsNm, rayCount: 7, beamWidthMm: 3.6 }),
  detector(name, { x: depthMm, y, lengthMm: 4.4 }),
];

export default {
  id: "tinted-liquid",
  title: "Tinted liquid",
  idea: "Equal layers take equal fractions",
  topics: ["absorption", "Beer–Lambert law"],
  elements: [
    ...row("near", 12, 10),
    ...row("middle", 4, 20),
    ...row("far", -4, 30),
    ...row("red", -12, 30, RED),
    medium("cordial", {
      x: 15,
      thicknessMm: 44,
      widthMm: 36,
      glass: glass("water"),
      absorptionPerMm: 0.1,
      absorbBandNm: [380, 590],
    }),
  ],
  note: `
Three green lamps and a red one are sunk in a tank of red cordial. After 10 mm, 36.8% of the green
light is left. If the first stretch took nearly two thirds, you might expect the second to finish it
off.

It does not. After 20 mm there is 13.5%, and after 30 mm there is 5.0%. Each layer takes the same
*fraction* of whatever reaches it, because a photon that has got this far is no more tired than when
it set out. It simply runs the same risk again. The light dwindles for ever without quite ending,
just as a radioactive sample does. This is the *Beer–Lambert law*.

The dye ignores red, which arrives with 100% of its strength. A red drink does not add any red to
the light. It removes the rest, and the deeper the glass, the purer the colour.

Chemists run the law backwards, finding how much dye is present from how much light is missing. So
does the clip that a nurse puts on your finger, which reads the oxygen in your blood from its
colour.

## Depth or strength?

- Find the half-way mark, by moving Detector 1 to an **X** of 6.9 mm. It reads 50%, and each further
  stretch of that length will halve the light again.
- Double the medium's **Absorption** to 0.2 per mm. The middle green beam ends on 1.8%, exactly as
  if it had gone twice as far.
`,
};
