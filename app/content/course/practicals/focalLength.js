import {
  BARE_AXIS,
  F,
  IMAGE_TIP,
  LENS_SYLLABI,
  lensBench,
  outOfFocus,
  PICTURE,
  SCREEN,
  slidingObject,
  slidingScreen,
  U,
  V,
  WITH_IMAGE,
} from "../lenses/bench.js";
import { rulerAlong } from "../marks.js";
import { focalLengthMistakes, glassLens, termsOf } from "../mirrors/bench.js";
import { parameter } from "../parts.js";

const LAYOUT = {
  objectMm: 90,
  focalMm: 60,
  heightMm: 15,
  lensMm: 60,
  objectRays: "fan",
  overlays: { axis: false },
};
const IMAGED = lensBench({ ...LAYOUT, overlays: { ...WITH_IMAGE, axis: false } });

const RULERS = [
  BARE_AXIS,
  rulerAlong([0, 52], [parameter("object", "x"), 52]),
  rulerAlong([IMAGE_TIP[0], 52], [0, 52]),
];

const IN_GLASS = lensBench({
  ...LAYOUT,
  hasLens: false,
  screenMm: 160,
  others: [glassLens("lens", { widthMm: 44, thicknessMm: 9, r1Mm: 58.5, r2Mm: -58.5 })],
});
const [UPPER_RAY, LOWER_RAY] = [20, -20].map((y) => ["landingY", "object", { through: [0, y] }]);

export default {
  id: "practical-focal-length",
  syllabi: LENS_SYLLABI,
  cover: IMAGED,
  everyStep: { bounds: [[-165, -50], [200, 80]], marks: RULERS, figures: termsOf("lens") }, // prettier-ignore
  steps: [
    {
      id: "focus",
      kind: "reach",
      phase: "measure",
      bounds: [[-105, -100], [230, 75]], // prettier-ignore
      scheme: lensBench({ ...LAYOUT, screenMm: 130 }),
      marks: [BARE_AXIS],
      instrument: PICTURE,
      controls: [slidingScreen([80, 220], 5)],
      until: ["near", SCREEN, V, 1],
      solution: [180],
      mistakes: outOfFocus(V),
    },
    {
      id: "readings",
      kind: "table",
      phase: "measure",
      scheme: IMAGED,
      controls: [slidingObject([90, 150], 10)],
      rows: 5,
      columns: [
        { value: U, label: "u" },
        { value: V, label: "v" },
      ],
      plot: { x: 0, y: 1, forms: ["reciprocal", "reciprocal"] },
    },
    {
      id: "calculate",
      kind: "number",
      scheme: IMAGED,
      value: F,
      label: "focalLength",
      mistakes: focalLengthMistakes(termsOf("lens")),
    },
    {
      id: "real-glass",
      kind: "choose",
      phase: "explain",
      bounds: [[-105, -60], [200, 45]], // prettier-ignore
      scheme: IN_GLASS,
      marks: [BARE_AXIS],
      right: "outer",
      options: [
        { id: "screen", holds: ["<", ["litWidth", "screen"], 1] },
        { id: "outer", holds: ["<", UPPER_RAY, LOWER_RAY] },
        { id: "colours" },
      ],
    },
  ],
};
