import { nameAt, ringAt } from "../marks.js";
import { slit } from "../parts.js";
import { brightnessAt, PROFILE, SLIT_WIDTH, slitBench, widthControl } from "../waves/slitBench.js";
import { CENTRAL_WIDTH, FIRST_MINIMUM } from "./bench.js";
import { centralWidth } from "./questions.js";

const SCREEN_MM = 500;
const NARROW_MM = 0.05;
const FIRST_MINIMUM_MM = 5;

const inBeam = (widthMm) => slitBench({ widthMm, screenMm: SCREEN_MM, beamWidthMm: 9 });
const inRay = (widthMm) => slitBench({ widthMm, screenMm: SCREEN_MM });

const PATCH = ["litWidth", "screen"];
const SPREAD = ["*", 2, FIRST_MINIMUM];
const AT_RING = brightnessAt(FIRST_MINIMUM_MM);

/** A ring for a point of the opening, and the wavelet that it sends. */
// prettier-ignore
const waveletAt = (y) => [ringAt([0, y]), { kind: "arc", points: [[0, y + 26], [26, y], [0, y - 26]] }];

export default {
  id: "single-slit",
  syllabi: ["cbse12", "ap", "aLevel", "ib"],
  cover: inRay(0.1).scheme,
  steps: [
    {
      id: "wide",
      kind: "reach",
      phase: "explore",
      ...inBeam(8),
      controls: [widthControl({ range: [2, 8], step: 1 })],
      readouts: [{ value: ["fineMm", PATCH], label: "patch" }],
      until: ["near", PATCH, 4, 0.3],
      solution: [4],
      mistakes: [
        { id: "wide", when: [">", PATCH, 4], example: [6] },
        { id: "narrow", when: ["<", PATCH, 4], example: [3] },
      ],
    },
    {
      id: "narrow",
      kind: "choose",
      phase: "predict",
      ...inBeam(4),
      reveal: { scheme: inRay(NARROW_MM).scheme, instrument: PROFILE },
      figures: { a: SLIT_WIDTH, narrow: ["fineMm", NARROW_MM], width: SPREAD },
      right: "wider",
      options: [
        { id: "line", holds: ["<", CENTRAL_WIDTH, 1] },
        { id: "same", holds: ["near", CENTRAL_WIDTH, 4, 1] },
        { id: "wider", holds: [">", CENTRAL_WIDTH, 8] },
      ],
    },
    {
      id: "minima",
      kind: "table",
      phase: "measure",
      ...inRay(0.15),
      instrument: PROFILE,
      controls: [widthControl({ among: [0.15, 0.075, NARROW_MM] })],
      rows: [[0.15], [0.075], [NARROW_MM]],
      columns: [
        { value: SLIT_WIDTH, label: "a" },
        {
          value: ["mm", FIRST_MINIMUM],
          label: "y",
          isAsked: true,
          within: 0.5,
          mistakes: [{ id: "whole", value: CENTRAL_WIDTH }],
        },
      ],
    },
    {
      id: "edges",
      kind: "choose",
      phase: "predict",
      ...inRay(0.06),
      marks: [ringAt([SCREEN_MM, FIRST_MINIMUM_MM])],
      reveal: { instrument: PROFILE },
      right: "dark",
      options: [
        { id: "bright", holds: [">", AT_RING, 0.01] },
        {
          id: "dark",
          holds: [
            "and",
            ["<", AT_RING, 0.001],
            ["near", ["pathDifference", "screen", { atMm: FIRST_MINIMUM_MM }], 600, 3],
          ],
        },
      ],
    },
    {
      id: "why",
      kind: "choose",
      phase: "explain",
      scheme: { elements: [slit("slits", { widthMm: 68, lengthMm: 130 })] },
      // prettier-ignore
      bounds: [[-60, -66], [70, 66]],
      marks: [
        ...[-30, -18, -6, 6, 18, 30].flatMap(waveletAt),
        nameAt([-36, 18], "upperHalf"),
        nameAt([-36, -18], "lowerHalf"),
      ],
      right: "pairs",
      options: [{ id: "edges" }, { id: "shadow" }, { id: "pairs" }],
    },
    {
      id: "limit-of-rays",
      kind: "reach",
      ...slitBench({
        widthMm: 2,
        screenMm: SCREEN_MM,
        beamWidthMm: 3,
        spanMm: 6,
        wavelengthNm: 640,
      }),
      instrument: PROFILE,
      controls: [widthControl({ range: [0.4, 2.4], step: 0.2 })],
      readouts: [{ value: SPREAD, label: "spread" }],
      figures: { a: SLIT_WIDTH },
      until: ["near", SPREAD, SLIT_WIDTH, 0.05],
      solution: [0.8],
      mistakes: [
        { id: "wide", when: ["<", SPREAD, SLIT_WIDTH] },
        { id: "narrow", when: [">", SPREAD, SLIT_WIDTH] },
      ],
    },
    {
      id: "calculate",
      ...centralWidth({ wavelengthNm: 450, widthMm: 0.1, screenMm: 2000, spanMm: 48 }),
    },
  ],
};
