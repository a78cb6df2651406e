import { glass, medium, screen, source } from "../parts.js";

// prettier-ignore
const FLASK = [[-26, -34], [26, -34], [26, 20], [8, 34], [8, 48], [-8, 48], [-8, 34], [-26, 20]];

export default {
  id: "leaf",
  title: "Red glow of a leaf",
  idea: "Chlorophyll takes in blue and gives out red",
  topics: ["absorption", "chlorophyll fluorescence"],
  elements: [
    source("violet-blue", { x: -64, y: 6, wavelengthsNm: [429] }),
    source("green", { x: -64, y: -14, wavelengthsNm: [545] }),
    medium("extract", {
      shape: "polygon",
      vertices: FLASK,
      glass: glass("ethanol"),
      absorptionPerMm: 0.06,
      absorbBandNm: [369, 464],
      fluorescent: true,
      emissionNm: 666,
      quantumYield: 0.32,
    }),
    screen("screen", { x: 64 }),
  ],
  overlays: { brightness: 0.5 },
  note: `
Crush some spinach in alcohol, strain it, and you have a bottle of clear green liquid. Shine a
violet torch into it in the dark, and the beam's path turns blood red.

The liquid is chlorophyll. It absorbs green light only weakly, and in this model the green beam goes
straight through. A whole leaf absorbs most of the green light too. It looks green because it
absorbs even more of the red and the blue.

Light at 429 nm is absorbed strongly. In a living leaf, that energy would be passed along to make
sugar. In a bottle it has nowhere to go, so about a third of the molecules give it back as light, at
666 nm. Each red photon is worth much less than the violet one that paid for it, and the glow comes
to 0.21 of the absorbed power.

Healthy plants leak a little of this red too, far too faintly to notice by day. Satellites can pick
it out, and use it to map how hard the world's forests and crops are working. Real chlorophyll also
absorbs red light, which this model leaves out.

## From bottle to leaf

- Change the **Colour** of Source 2 to Blue. It is absorbed too, and a second red streak appears.
- Undo that, and put the chlorophyll back to work with a **Quantum yield** of 0.02, which is more
  like a living leaf. The glow sinks to 1% of what is absorbed.

> Dye figures: PhotochemCAD, for chlorophyll a in ether.
`,
};
