import {
  BARE_AXIS,
  F,
  HEIGHT,
  IMAGE_TIP,
  LENS_BOUNDS,
  lensBench,
  outOfFocus,
  SCREEN,
  slidingObject,
  slidingScreen,
  U,
  unlitUntilAnswered,
  V,
  WITH_IMAGE,
} from "../lenses/bench.js";
import { rulerAlong } from "../marks.js";
import { byReciprocals, CALCULATING_SYLLABI, focalLengthMistakes, termsOf } from "./bench.js";

const LENS = { focalMm: 40, heightMm: 20, lensMm: 90 };
const objectAt = (objectMm, overlays, lens = LENS) =>
  lensBench({ ...lens, objectMm, overlays: { ...WITH_IMAGE, ...overlays } });
const otherLens = (overlays) => objectAt(90, overlays, { ...LENS, focalMm: 36 });

const [U_COLUMN, V_COLUMN] = [{ value: U, label: "u" }, { value: V, label: "v" }]; // prettier-ignore
const RULER_X = 130;
const HEIGHT_RULER = rulerAlong([RULER_X, IMAGE_TIP[1]], [RULER_X, 0]);

const grows = (length) => [">", length, ["+", ["before", length], 1]];

export default {
  id: "lens-equation",
  syllabi: CALCULATING_SYLLABI,
  cover: objectAt(60),
  everyStep: { bounds: LENS_BOUNDS, figures: termsOf("lens") },
  steps: [
    {
      id: "closer",
      kind: "choose",
      phase: "predict",
      scheme: objectAt(120),
      light: "on",
      reveal: { scheme: objectAt(65), controls: [slidingObject([60, 120], 5)] },
      right: "image",
      options: [
        { id: "both", holds: grows(F) },
        { id: "image", holds: ["and", grows(V), ["near", F, ["before", F], 0.01]] },
        { id: "neither", holds: ["not", grows(V)] },
      ],
    },
    {
      id: "distances",
      kind: "table",
      phase: "measure",
      bounds: [[-135, -48], [135, 45]], // prettier-ignore
      scheme: objectAt(120),
      controls: [slidingObject([60, 120], 10)],
      rows: 4,
      columns: [U_COLUMN, V_COLUMN],
      plot: { x: 0, y: 1, forms: ["reciprocal", "reciprocal"] },
    },
    {
      id: "find-f",
      kind: "number",
      phase: "measure",
      scheme: otherLens({ axis: false }),
      marks: [BARE_AXIS],
      reveal: {
        scheme: otherLens({ equation: true }),
        marks: [],
        controls: [slidingObject([55, 120], 5)],
      },
      value: F,
      label: "focalLength",
      mistakes: focalLengthMistakes(termsOf("lens")),
    },
    {
      id: "why",
      kind: "choose",
      phase: "explain",
      scheme: objectAt(70),
      right: "lens",
      options: [{ id: "sum" }, { id: "image", holds: ["near", V, F, 1] }, { id: "lens" }],
    },
    {
      id: "heights",
      kind: "table",
      phase: "measure",
      bounds: [[-130, -85], [190, 80]], // prettier-ignore
      scheme: objectAt(60, { objectArrows: false }, { ...LENS, heightMm: 36, lensMm: 150 }),
      marks: [HEIGHT_RULER],
      controls: [slidingObject([60, 120], 10)],
      figures: { h: HEIGHT },
      rows: [[60], [80], [120]],
      columns: [
        U_COLUMN,
        V_COLUMN,
        { value: ["abs", ["imageHeight", "lens"]], label: "height", isAsked: true },
      ],
    },
    {
      id: "sign",
      kind: "choose",
      phase: "predict",
      scheme: lensBench({ ...LENS, objectMm: 24 }),
      reveal: { scheme: objectAt(24, { equation: true }) },
      right: "negative",
      options: [
        { id: "negative", holds: ["<", V, 0] },
        { id: "positive", holds: [">", V, 0] },
        { id: "none", holds: ["not", ["exists", V]] },
      ],
    },
    {
      id: "diverging",
      kind: "number",
      ...unlitUntilAnswered({ objectMm: 90, focalMm: -60, heightMm: 40 }),
      value: V,
      label: "imageDistance",
      mistakes: [
        { id: "sign", value: ["-", V] },
        { id: "converging", value: byReciprocals(F, "-", U) },
        { id: "reciprocal", value: ["/", 1, V] },
      ],
    },
    {
      id: "projector",
      kind: "reach",
      ...unlitUntilAnswered({ objectMm: 42, focalMm: 30, heightMm: 16, screenMm: 50 }),
      bounds: [[-85, -98], [140, 75]], // prettier-ignore
      controls: [slidingScreen([20, 130], 5)],
      until: ["near", SCREEN, V, 1],
      solution: [105],
      mistakes: [{ id: "atFocus", when: ["near", SCREEN, F, 1] }, ...outOfFocus(V)],
    },
  ],
};
