import { dashedLine, nameAt } from "../marks.js";
import { along, ofIndex, preset, prism } from "../parts.js";
import {
  BOUNDS,
  ENTRY,
  I,
  INDEX,
  indexOf,
  normalAt,
  ofRay,
  onward,
  R,
  semicircleBench,
  swingingRay,
  withRays,
} from "../refraction/bench.js";
import {
  BLOCK_BOUNDS,
  blockBench,
  CRITICAL,
  FIRST_BOUNCE,
  INSIDE_I,
  INSIDE_R,
  IS_TRAPPED,
  reflectedAt,
} from "./bench.js";

const GLASS = nameAt([20, 42], "glass");
const NAMES = [GLASS, nameAt([-45, -16], "air")];

const FROM_AIR = { bounds: BOUNDS, marks: [nameAt([-35, -30], "glass"), nameAt([45, 60], "air")] };

export default {
  id: "critical-angle",
  syllabi: ["gcse", "cbse12", "ap", "aLevel", "ib"],
  cover: blockBench({ incidenceDeg: 50 }),
  everyStep: {
    bounds: BLOCK_BOUNDS,
    figures: { i: INSIDE_I, c: CRITICAL, right: ["deg", 90] },
  },
  steps: [
    {
      id: "way-out",
      kind: "draw",
      phase: "predict",
      scheme: blockBench({ incidenceDeg: 55 }),
      marks: [...NAMES, normalAt(ENTRY)],
      reveal: { marks: NAMES },
      parts: [
        {
          id: "onward",
          kind: "ray",
          of: "ray",
          given: 2,
          legs: 1,
          within: 10,
          mistakes: [
            { id: "refracts", points: [along(ENTRY, -14, 60)] },
            { id: "straightOn", points: [along(ENTRY, -35, 60)] },
          ],
        },
      ],
    },
    {
      id: "find-it",
      kind: "reach",
      phase: "observe",
      scheme: blockBench({ incidenceDeg: 25 }),
      controls: [swingingRay([20, 80], 1)],
      readouts: [{ value: INSIDE_R }, { value: reflectedAt(2), label: "reflected" }],
      until: ["near", INSIDE_I, CRITICAL, 1],
      solution: [41],
      mistakes: [
        { id: "small", when: ["not", IS_TRAPPED] },
        { id: "large", when: IS_TRAPPED },
      ],
    },
    {
      ...FROM_AIR,
      id: "from-air",
      kind: "choose",
      phase: "predict",
      scheme: semicircleBench({ incidenceDeg: 55 }),
      light: "incident",
      reveal: { controls: [swingingRay([20, 80], 1)] },
      figures: { i: I, reflected: reflectedAt(1) },
      right: "enters",
      options: [
        { id: "reflects", holds: ofRay("isTotallyReflected") },
        { id: "skims", holds: [">", R, 85] },
        { id: "enters", holds: ["<", reflectedAt(1), 0.5] },
      ],
    },
    {
      ...FROM_AIR,
      id: "why",
      kind: "choose",
      phase: "explain",
      scheme: semicircleBench({ incidenceDeg: 80 }),
      figures: { i: I, r: R },
      right: "towards",
      options: [
        { id: "towards", holds: ["<", R, I] },
        { id: "larger", holds: ["exists", ofRay("criticalAngle")] },
        { id: "shiny", holds: ["near", reflectedAt(1), 0, 0.001] },
      ],
    },
    {
      id: "diamond",
      kind: "number",
      phase: "measure",
      scheme: blockBench({ incidenceDeg: 50, index: INDEX.diamond }),
      light: "off",
      marks: [nameAt([26, 12], "diamond"), NAMES[1]],
      reveal: { scheme: blockBench({ incidenceDeg: 24.4, index: INDEX.diamond }) },
      figures: { n: indexOf("block") },
      value: CRITICAL,
      label: "critical",
      mistakes: [
        { id: "divided", value: ["/", ["deg", 90], indexOf("block")] },
        { id: "fromSurface", value: ["-", 90, CRITICAL] },
      ],
    },
    {
      id: "under-water",
      kind: "choose",
      phase: "predict",
      scheme: blockBench({ incidenceDeg: 50 }),
      light: "on",
      marks: NAMES,
      reveal: {
        scheme: blockBench({ incidenceDeg: 50, isInWater: true }),
        marks: [GLASS, nameAt([-45, -16], "water")],
        controls: [swingingRay([20, 80], 1)],
      },
      right: "leaves",
      options: [
        { id: "trapped", holds: IS_TRAPPED },
        { id: "leaves", holds: [">", INSIDE_R, INSIDE_I] },
        { id: "towards", holds: ["<", INSIDE_R, INSIDE_I] },
      ],
    },
    {
      id: "binoculars",
      kind: "draw",
      bounds: [[-110, -80], [90, 80]], // prettier-ignore
      scheme: withRays([
        preset("ray-box", "ray", { x: -80, y: 35 }),
        prism("prism", {
          angleDeg: -90,
          apexDeg: 90,
          sideMm: 100,
          coated: true,
          ...ofIndex(INDEX.glass),
        }),
      ]),
      light: "off",
      marks: [dashedLine(...[45, 225].map((headingDeg) => onward(FIRST_BOUNCE, headingDeg, 30)))],
      reveal: { marks: [] },
      parts: [
        {
          id: "path",
          kind: "ray",
          of: "ray",
          given: 2,
          within: 8,
          // prettier-ignore
          mistakes: [{ id: "straightOn", points: [[70, 35]] }, { id: "refracts", points: [[70, 8]] }],
        },
      ],
    },
  ],
};
