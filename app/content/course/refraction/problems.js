import { asinDeg } from "../../../../modules/basics/index.js";
import { angleAt, nameAt } from "../marks.js";
import { aimedAt, along, amountBetween, GIVEN_C, preset } from "../parts.js";
import {
  APEX,
  APPARENT_DEPTH,
  BOUNDS,
  depthRulers,
  DEVIATION,
  DEVIATION_MARKS,
  ENTRY,
  I,
  INDEX,
  indexOf,
  layer,
  poolBench,
  PRISM_BOUNDS,
  PRISM_RAY_DEG,
  prismBench,
  R,
  REAL_DEPTH,
  semicircleBench,
  SINE_RATIO,
  speedAt,
  withRays,
} from "./bench.js";

const N = indexOf("block");
const SINES = { i: I, r: R, n: N, sinI: ["sin", I], sinR: ["sin", R] };

const anyBlock = (random) => ({
  incidenceDeg: amountBetween(random, 45, 75, 1),
  index: random.pick(Object.values(INDEX).filter((index) => index > INDEX.air)),
});

export default {
  "angle-of-refraction": (random) => {
    const layout = anyBlock(random);
    return {
      kind: "number",
      scheme: semicircleBench(layout),
      bounds: BOUNDS,
      light: "incident",
      marks: [angleAt(ENTRY, [[0, 45], along(ENTRY, 90 + layout.incidenceDeg, 40)])],
      reveal: { marks: [] },
      figures: SINES,
      value: R,
      mistakes: [{ id: "angles", value: ["/", I, N] }],
    };
  },

  "find-the-index": (random) => ({
    kind: "number",
    scheme: semicircleBench(anyBlock(random)),
    bounds: BOUNDS,
    figures: SINES,
    value: SINE_RATIO,
    label: "index",
    mistakes: [
      { id: "angles", value: ["/", I, R] },
      { id: "inverted", value: ["/", 1, SINE_RATIO] },
    ],
  }),

  "apparent-depth": (random) => {
    const index = random.pick([INDEX.water, INDEX.oil, INDEX.flint]);
    const n = indexOf("pool");
    return {
      kind: "number",
      scheme: poolBench({ depthMm: amountBetween(random, 120, 200, 10), index }),
      bounds: [[-160, -235], [160, 65]], // prettier-ignore
      light: "off",
      marks: depthRulers(50).slice(0, 1),
      reveal: { light: "sight", marks: depthRulers(50) },
      figures: { n, real: REAL_DEPTH, apparent: APPARENT_DEPTH },
      value: APPARENT_DEPTH,
      mistakes: [
        { id: "multiplied", value: ["*", REAL_DEPTH, n] },
        { id: "rise", value: ["-", REAL_DEPTH, APPARENT_DEPTH] },
      ],
    };
  },

  "speed-of-light": (random) => ({
    kind: "number",
    scheme: semicircleBench({ ...anyBlock(random), normals: false }),
    bounds: BOUNDS,
    figures: { n: N, c: GIVEN_C, v: speedAt(N) },
    value: speedAt(N),
    mistakes: [{ id: "multiplied", value: ["*", GIVEN_C, N] }],
  }),

  "into-the-air": (random) => {
    const incidenceDeg = amountBetween(random, 28, 36, 1);
    const index = random.pick([INDEX.water, INDEX.oil, INDEX.glass, INDEX.flint]);
    const air = nameAt([-80, 10], "air");
    return {
      kind: "number",
      scheme: withRays([
        preset("ray-box", "ray", aimedAt(ENTRY, 90 - incidenceDeg, 60)),
        layer("block", index, { widthMm: 2000, depthMm: 600 }),
      ]),
      bounds: BOUNDS,
      light: "incident",
      marks: [air, angleAt(ENTRY, [[0, -50], along(ENTRY, 270 - incidenceDeg, 45)])],
      reveal: { marks: [air] },
      figures: SINES,
      value: R,
      mistakes: [
        { id: "entering", value: ["asin", ["/", ["sin", I], N]] },
        { id: "angles", value: ["*", I, N] },
      ],
    };
  },

  "prism-index": (random) => {
    const index = amountBetween(random, 1.4, 1.7, 0.02);
    // At the minimum, the ray inside makes half of the 60° apex with each normal.
    const incidenceDeg = asinDeg(index / 2);
    return {
      kind: "number",
      scheme: prismBench({ index, turnDeg: PRISM_RAY_DEG + 30 - incidenceDeg }),
      bounds: PRISM_BOUNDS,
      marks: DEVIATION_MARKS,
      figures: { apex: APEX, deviation: DEVIATION, i: I, r: R, n: SINE_RATIO },
      value: SINE_RATIO,
      label: "index",
      mistakes: [
        { id: "notHalved", value: ["/", ["sin", ["+", APEX, DEVIATION]], ["sin", APEX]] },
        { id: "angles", value: ["/", I, R] },
      ],
    };
  },
};
