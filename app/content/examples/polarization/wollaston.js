import { crystal, detector, label, source, YELLOW } from "../parts.js";

// The joint leans 20° from square.
// prettier-ignore
const WEDGE = { shape: "polygon", vertices: [[-12, -36], [23.103, -36], [-3.103, 36], [-12, 36]] };

export default {
  id: "wollaston",
  title: "Wollaston prism",
  idea: "Crossed wedges part the polarizations",
  topics: ["birefringence", "polarizing beam splitter"],
  elements: [
    source("lamp", { x: -46, wavelengthsNm: YELLOW }),
    crystal("front-wedge", { ...WEDGE, x: -10, axisDeg: 90 }),
    crystal("back-wedge", { ...WEDGE, x: 10, angleDeg: 180, axisDeg: 90, axisOutOfPlane: true }),
    detector("level", { x: 130, y: 8, lengthMm: 10 }),
    detector("upright", { x: 130, y: -8, lengthMm: 10 }),
  ],
  annotations: [label("Level", [112, 24]), label("Upright", [112, -24])],
  note: `
Most polarizers keep one half of the light and discard the other. Sometimes you want both halves, so
that you can compare them.

This block is two wedges of calcite, cemented along a joint that leans by 20°. They are the same
material, but their optic axes are at right angles: one lies level, in the board, and the other
stands upright. Light that is fast in the first wedge is therefore slow in the second, and the other
way about.

At the joint, the refractive index of the calcite rises for one polarization, which refracts towards
the normal. It falls for the other, which refracts away from the normal. They leave as a tidy fork,
7.2° wide, with 45% of the lamp's light in each prong. One prong vibrates level, and the other
upright.

Astronomers use the fork to measure how polarized a star's light is. A passing wisp of cloud dims
both beams together, so their ratio can be trusted even when their brightness cannot. Some
microscopes use it too, to make transparent cells look embossed.

## Use it as a meter

- Set the source's **Polarization** to Linear and its **Polarization angle** to 30°. The level beam
  is now 3 times as bright as the upright one, and from that ratio you could work out the angle.
- Make the **Crystal** of both wedges Crystal quartz. The same cut in this much milder material
  opens the fork by only 0.4°.
`,
};
