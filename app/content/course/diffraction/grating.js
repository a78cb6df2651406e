import { angleAt, nameAt } from "../marks.js";
import { along, detector, parameter, past } from "../parts.js";
import { READING } from "../waves/bench.js";
import { brightnessAt, growthOf, PROFILE, slitBench, WAVELENGTH } from "../waves/slitBench.js";
import { angleOfOrder, CENTRAL_WIDTH, gratingBench } from "./bench.js";
import { GRATING_FIGURES, highestOrder } from "./questions.js";

const MIDDLE = [0, 0];
const FIRST = angleOfOrder(1);

// So fine that the screen is in the far field of ten of them.
const fewSlits = (count) => slitBench({ count, widthMm: 0.002, pitchMm: 0.02, screenMm: 100 });
const STAYS_BRIGHT = [">", brightnessAt(3), 0.8];

const UNKNOWN = { wavelengthsNm: [651], linesPerMm: 500 };
const TWO_COLOURS = gratingBench({ wavelengthsNm: [410, 660], linesPerMm: 800 });
const [VIOLET, RED] = [410, 660].map((wavelengthNm) => angleOfOrder(1, { wavelengthNm }));

const detectorAt = (angleDeg) =>
  detector("detector", { ...past(MIDDLE, angleDeg, 115), lengthMm: 3 });
const angleMark = (angleDeg) => angleAt(MIDDLE, [[62, 0], along(MIDDLE, angleDeg, 62)]);
const IS_LIT = [">", READING, 0.005];

export default {
  id: "diffraction-grating",
  syllabi: ["ap", "aLevel", "ib"],
  cover: TWO_COLOURS.scheme,
  steps: [
    {
      id: "more-slits",
      kind: "choose",
      phase: "predict",
      ...fewSlits(2),
      light: "on",
      instrument: PROFILE,
      reveal: { scheme: fewSlits(5).scheme },
      right: "sharper",
      options: [
        { id: "apart", holds: ["not", STAYS_BRIGHT] },
        { id: "closer", holds: [">", brightnessAt(1.2), 0.5] },
        { id: "sharper", holds: ["and", STAYS_BRIGHT, ["<", growthOf(CENTRAL_WIDTH), 0.5]] },
      ],
    },
    {
      id: "sharpen",
      kind: "reach",
      phase: "observe",
      ...fewSlits(3),
      instrument: PROFILE,
      controls: [{ of: "slits", set: "slitCount", range: [2, 10], step: 1 }],
      readouts: [{ value: CENTRAL_WIDTH }],
      figures: { width: ["fineMm", 0.8] },
      until: ["<", CENTRAL_WIDTH, 0.8],
      solution: [8],
      mistakes: [{ id: "few", when: [">", CENTRAL_WIDTH, 0.8], example: [4] }],
    },
    {
      id: "why",
      kind: "choose",
      phase: "explain",
      ...fewSlits(8),
      right: "neighbours",
      options: [{ id: "neighbours", holds: STAYS_BRIGHT }, { id: "ownLine" }, { id: "outer" }],
    },
    {
      id: "first-order",
      kind: "reach",
      phase: "measure",
      ...gratingBench({ ...UNKNOWN, others: [detectorAt(8)] }),
      controls: [{ of: "detector", set: "swing", range: [0, 45], label: "detectorAngle" }],
      showsReadings: false,
      readouts: [{ value: READING }],
      figures: { ...GRATING_FIGURES, angle: FIRST },
      until: ["near", parameter("detector", "angle"), FIRST, 0.6],
      solution: [19],
      mistakes: [
        { id: "otherOrder", when: IS_LIT, example: [0] },
        { id: "dark", when: ["not", IS_LIT], example: [10] },
      ],
    },
    {
      id: "wavelength",
      kind: "number",
      ...gratingBench(UNKNOWN),
      marks: [angleMark(19)],
      figures: { ...GRATING_FIGURES, angle: FIRST },
      value: WAVELENGTH,
      mistakes: [{ id: "tangent", value: ["*", GRATING_FIGURES.d, ["tan", FIRST]] }],
    },
    {
      id: "colours",
      kind: "choose",
      phase: "predict",
      ...TWO_COLOURS,
      figures: { red: RED, violet: VIOLET },
      right: "red",
      options: [
        { id: "violet", holds: [">", VIOLET, RED] },
        { id: "red", holds: [">", RED, VIOLET] },
        { id: "same", holds: ["near", RED, VIOLET, 0.5] },
      ],
    },
    { id: "highest-order", phase: "predict", ...highestOrder(532, 500) },
    {
      id: "design",
      kind: "reach",
      ...gratingBench({ wavelengthsNm: [625], linesPerMm: 500, others: [detectorAt(30)] }),
      light: "incident",
      marks: [angleMark(30), nameAt(along(MIDDLE, 36, 128), "target")],
      controls: [{ of: "slits", set: "linesPerMm", range: [500, 1200], step: 50 }],
      figures: { ...GRATING_FIGURES, angle: FIRST },
      until: IS_LIT,
      solution: [800],
      mistakes: [
        { id: "coarse", when: ["<", FIRST, 30], example: [600] },
        { id: "fine", when: [">", FIRST, 30], example: [1000] },
      ],
    },
  ],
};
