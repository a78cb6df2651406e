import { dashedLine } from "../marks.js";
import {
  brightnessAt,
  FRINGE_SPACING,
  growthOf,
  PROFILE,
  SEPARATION,
  separationControl,
  SLIT_WIDTH,
  slitBench,
  widthControl,
} from "../waves/slitBench.js";
import { FIRST_MINIMUM } from "./bench.js";
import { missingOrder } from "./questions.js";

const SCREEN_MM = 500;

const slits = (widthMm, pitchMm, more) =>
  slitBench({ count: 2, widthMm, pitchMm, screenMm: SCREEN_MM, spanMm: 20, ...more });

const ENVELOPE = [FIRST_MINIMUM, ["-", FIRST_MINIMUM]].map((y) =>
  dashedLine([0, 0], [SCREEN_MM, y]),
);
const SPACING_GROWTH = growthOf(FRINGE_SPACING);
const KEEPS_ENVELOPE = ["near", growthOf(SLIT_WIDTH), 1, 0.01];
const RATIO = ["/", SEPARATION, SLIT_WIDTH];

export default {
  id: "width-and-separation",
  syllabi: ["ap", "aLevel", "ib"],
  cover: slits(0.05, 0.2).scheme,
  everyStep: { marks: ENVELOPE },
  steps: [
    {
      id: "second-slit",
      kind: "reach",
      phase: "explore",
      ...slits(0.06, 0.3, { count: 1 }),
      instrument: PROFILE,
      controls: [{ of: "slits", set: "slitCount", among: [1, 2] }],
      until: ["<", brightnessAt(0.5), 0.01],
      solution: [2],
      mistakes: [{ id: "one", when: [">", brightnessAt(0.5), 0.9], example: [1] }],
    },
    {
      id: "narrower",
      kind: "choose",
      phase: "predict",
      ...slits(0.08, 0.3),
      light: "on",
      reveal: { scheme: slits(0.04, 0.3).scheme, instrument: PROFILE },
      figures: { w: FRINGE_SPACING },
      right: "more",
      options: [
        { id: "apart", holds: [">", SPACING_GROWTH, 1.1] },
        { id: "more", holds: ["near", SPACING_GROWTH, 1, 0.01] },
        { id: "closer", holds: ["<", SPACING_GROWTH, 0.9] },
      ],
    },
    {
      id: "spread-the-fringes",
      kind: "reach",
      phase: "observe",
      ...slits(0.04, 0.3),
      controls: [
        widthControl({ range: [0.03, 0.08], step: 0.01 }),
        separationControl({ range: [0.1, 0.6], step: 0.05 }),
      ],
      readouts: [{ value: FRINGE_SPACING }],
      until: ["and", KEEPS_ENVELOPE, ["near", SPACING_GROWTH, 2, 0.05]],
      solution: [0.04, 0.15],
      mistakes: [
        { id: "envelope", when: ["not", KEEPS_ENVELOPE], example: [0.06, 0.3] },
        { id: "close", when: ["<", SPACING_GROWTH, 2], example: [0.04, 0.6] },
        { id: "apart", when: [">", SPACING_GROWTH, 2], example: [0.04, 0.1] },
      ],
    },
    { id: "missing", phase: "predict", ...missingOrder({ widthMm: 0.05, pitchMm: 0.2 }) },
    {
      id: "why",
      kind: "choose",
      phase: "explain",
      ...slits(0.05, 0.2),
      right: "noLight",
      options: [
        { id: "noLight", holds: ["near", FIRST_MINIMUM, ["*", 4, FRINGE_SPACING], 0.01] },
        {
          id: "cancel",
          holds: ["not", ["near", ["pathDifference", "screen", { atMm: 6 }], 2400, 10]],
        },
        { id: "bar" },
      ],
    },
    {
      id: "remove-the-third",
      kind: "reach",
      ...slits(0.03, 0.18, { wavelengthNm: 540 }),
      instrument: PROFILE,
      controls: [widthControl({ range: [0.03, 0.1], step: 0.01 })],
      figures: { s: SEPARATION, a: SLIT_WIDTH },
      until: ["<", brightnessAt(4.5), 0.001],
      solution: [0.06],
      mistakes: [
        { id: "narrow", when: [">", RATIO, 3], example: [0.04] },
        { id: "wide", when: ["<", RATIO, 3], example: [0.09] },
      ],
    },
  ],
};
