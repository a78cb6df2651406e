import { amountBetween } from "../parts.js";
import { PROFILE, SLIT_WIDTH, slitBench, someWavelength } from "../waves/slitBench.js";
import { angleOfOrder, gratingBench } from "./bench.js";
import {
  centralWidth,
  GRATING_FIGURES,
  highestOrder,
  leastAperture,
  missingOrder,
  SLIT_FIGURES,
} from "./questions.js";

const someSlit = (random) => ({
  wavelengthNm: someWavelength(random),
  widthMm: random.pick([0.08, 0.1, 0.16, 0.2]),
  screenMm: random.pick([1000, 1500, 2000]),
  spanMm: 48,
});

// Wavelengths and lines per millimetre at which d/λ is well clear of a whole number.
// prettier-ignore
const GRATINGS = [[450, 600], [450, 500], [600, 600], [650, 400], [520, 400], [630, 1000], [590, 300], [480, 800]];

export default {
  "central-width": (random) => centralWidth(someSlit(random)),

  "grating-angle": (random) => {
    const second = angleOfOrder(2);
    return {
      kind: "number",
      ...gratingBench({
        wavelengthsNm: [someWavelength(random)],
        linesPerMm: random.pick([500, 625]),
      }),
      light: "incident",
      figures: { ...GRATING_FIGURES, sine: ["sin", second], angle: second },
      value: second,
      within: 0.51,
      mistakes: [
        { id: "first", value: angleOfOrder(1) },
        { id: "doubled", value: ["*", 2, angleOfOrder(1)] },
      ],
    };
  },

  "missing-order": (random) => {
    const widthMm = amountBetween(random, 0.04, 0.08, 0.01);
    return missingOrder({ widthMm, pitchMm: widthMm * amountBetween(random, 3, 6, 1) });
  },

  "slit-width": (random) => ({
    kind: "number",
    ...slitBench(someSlit(random)),
    instrument: PROFILE,
    figures: SLIT_FIGURES,
    value: SLIT_WIDTH,
    mistakes: [{ id: "whole", value: ["/", SLIT_WIDTH, 2] }],
  }),

  "highest-order": (random) => highestOrder(...random.pick(GRATINGS)),

  "least-aperture": (random) =>
    leastAperture(someWavelength(random), random.pick([0.008, 0.01, 0.02])),

  "minimum-angle": (random) => {
    const angle = angleOfOrder(1);
    const widthMm = random.pick([0.002, 0.0025, 0.004]);
    return {
      kind: "number",
      ...slitBench({ wavelengthNm: someWavelength(random), widthMm, screenMm: 200, spanMm: 160 }),
      light: "off",
      figures: { ...SLIT_FIGURES, sine: ["sin", angle], angle },
      value: angle,
      mistakes: [
        { id: "whole", value: ["*", 2, angle] },
        { id: "half", value: ["asin", ["/", ["sin", angle], 2]] },
      ],
    };
  },
};

export const taughtIn = {
  "single-slit": ["central-width", "slit-width", "minimum-angle"],
  "width-and-separation": ["missing-order"],
  "diffraction-grating": ["grating-angle", "highest-order"],
  resolution: ["least-aperture"],
};
