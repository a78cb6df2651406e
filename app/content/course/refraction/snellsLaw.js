import { angleAt, nameAt, ringAt } from "../marks.js";
import { ALL_SYLLABI, along, GIVEN_C, wall } from "../parts.js";
import {
  BOUNDS,
  ENTRY,
  I,
  INDEX,
  indexOf,
  layer,
  R,
  rayBox,
  semicircleBench,
  SINE_RATIO,
  SPEED_INSIDE,
  speedAt,
  swingingRay,
  withRays,
} from "./bench.js";

const N = indexOf("block");
const DOUBLED = ["*", 2, ["before", R]];

const liquids = (isOilLit) =>
  withRays([
    rayBox(60, { at: [-55, 0], distanceMm: 45 }),
    rayBox(60, { id: "second", at: [58, 0], distanceMm: 45, enabled: isOilLit }),
    layer("water", INDEX.water, { x: -54, widthMm: 104, depthMm: 55 }),
    layer("oil", INDEX.oil, { x: 54, widthMm: 104, depthMm: 55 }),
    wall("table", { y: -55, angleDeg: 90, lengthMm: 216 }),
  ]);
const R_IN_OIL = ["refraction", "second"];
const SPEED_IN_OIL = ["speed", "second", { surface: 2 }];
const SIDE_BY_SIDE = {
  bounds: [[-118, -75], [112, 50]], // prettier-ignore
  marks: [nameAt([-86, -44], "water"), nameAt([20, -44], "oil")],
};

const TARGET_DEG = 20;
const TARGET = along(ENTRY, TARGET_DEG - 90, 78);

export default {
  id: "snells-law",
  syllabi: ALL_SYLLABI,
  cover: semicircleBench({ incidenceDeg: 55 }),
  everyStep: { bounds: BOUNDS, figures: { i: I, r: R } },
  steps: [
    {
      id: "double",
      kind: "choose",
      phase: "predict",
      scheme: semicircleBench({ incidenceDeg: 40 }),
      light: "on",
      reveal: { scheme: semicircleBench({ incidenceDeg: 80 }) },
      figures: { next: ["deg", 80], doubled: DOUBLED },
      right: "less",
      options: [
        { id: "doubles", holds: ["near", R, DOUBLED, 1] },
        { id: "less", holds: ["<", R, ["-", DOUBLED, 1]] },
        { id: "more", holds: [">", R, ["+", DOUBLED, 1]] },
      ],
    },
    {
      id: "measure",
      kind: "table",
      phase: "measure",
      bounds: [[-115, -65], [105, 95]], // prettier-ignore
      scheme: semicircleBench({ incidenceDeg: 30 }),
      controls: [swingingRay([10, 80], 5)],
      rows: 5,
      columns: [
        { value: I, label: "i" },
        { value: R, label: "r" },
      ],
      plot: { x: 1, y: 0, forms: ["sine", "sine"] },
    },
    {
      id: "index",
      kind: "number",
      phase: "measure",
      scheme: semicircleBench({ incidenceDeg: 65, index: INDEX.ice }),
      figures: { n: N },
      value: SINE_RATIO,
      label: "index",
      mistakes: [
        { id: "angles", value: ["/", I, R] },
        { id: "inverted", value: ["/", 1, SINE_RATIO] },
      ],
    },
    {
      id: "speed",
      kind: "number",
      phase: "measure",
      scheme: semicircleBench({ incidenceDeg: 65, index: INDEX.ice }),
      figures: { n: N, c: GIVEN_C, v: speedAt(N) },
      value: speedAt(N),
      mistakes: [
        { id: "multiplied", value: ["*", GIVEN_C, N] },
        { id: "same", value: GIVEN_C },
      ],
    },
    {
      ...SIDE_BY_SIDE,
      id: "oil",
      kind: "choose",
      phase: "predict",
      scheme: liquids(false),
      light: "on",
      reveal: { scheme: liquids(true) },
      figures: { inOil: R_IN_OIL },
      right: "more",
      options: [
        { id: "less", holds: [">", R_IN_OIL, ["+", R, 1]] },
        { id: "same", holds: ["near", R_IN_OIL, R, 1] },
        { id: "more", holds: ["<", R_IN_OIL, ["-", R, 1]] },
      ],
    },
    {
      ...SIDE_BY_SIDE,
      id: "why",
      kind: "choose",
      phase: "explain",
      scheme: liquids(true),
      figures: { water: indexOf("water"), oil: indexOf("oil") },
      right: "slower",
      options: [
        { id: "slower", holds: ["<", SPEED_IN_OIL, SPEED_INSIDE] },
        { id: "heavier" },
        { id: "sticky" },
      ],
    },
    {
      id: "diamond",
      kind: "reach",
      scheme: semicircleBench({ incidenceDeg: 30, index: INDEX.diamond }),
      light: "incident",
      marks: [ringAt(TARGET), angleAt(ENTRY, [[0, -60], TARGET])],
      reveal: { marks: [ringAt(TARGET)] },
      controls: [swingingRay([5, 85], 1)],
      figures: {
        n: N,
        wanted: ["deg", TARGET_DEG],
        exact: ["asin", ["*", N, ["sin", TARGET_DEG]]],
      },
      until: ["near", R, TARGET_DEG, 0.25],
      solution: [56],
      mistakes: [
        { id: "angles", when: ["near", I, ["*", N, TARGET_DEG], 1] },
        { id: "small", when: ["<", R, TARGET_DEG] },
        { id: "large", when: [">", R, TARGET_DEG] },
      ],
    },
  ],
};
