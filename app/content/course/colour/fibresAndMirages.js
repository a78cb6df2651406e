import { nameAt } from "../marks.js";
import { CYAN, medium, ofIndex, parameter, preset, wall } from "../parts.js";
import { indexOf, onward, rayBox, withRays } from "../refraction/bench.js";
import {
  CRITICAL,
  FIBRE_BOUNDS,
  FIBRE_ENTRY,
  FIBRE_NAMES,
  fibreBench,
  FIRST_BOUNCE,
  INSIDE_I,
  intoFibre,
  IS_TRAPPED,
  pathInCore,
} from "./bench.js";

const [CORE, CLADDING] = ["core", "cladding"].map(indexOf);
const [ZIGZAG, STRAIGHT] = ["ray", "axial"].map(pathInCore);
const GUIDED = { entryDeg: 36, cladding: 1.35 };

const air = (id, [bottom, top], index, more) =>
  medium(id, {
    y: (bottom + top) / 2,
    thicknessMm: 2000,
    widthMm: top - bottom,
    ...ofIndex(index),
    ...more,
  });
const ROAD = wall("road", { angleDeg: 90, lengthMm: 2000 });

// Real air differs by a ten-thousandth, and needs tens of metres to turn a ray.
const LAYERS = withRays(
  [
    rayBox(52, { at: [-50, 44], distanceMm: 50 }),
    air("cool", [44, 900], 1.4),
    air("warm", [22, 44], 1.2),
    ROAD,
  ],
  false,
);
const MIRAGE = {
  upright: true,
  elements: [
    preset("lamp", "sky", {
      x: -110,
      y: 56,
      angleDeg: -24,
      wavelengthsNm: CYAN,
      rayCount: 4,
      spreadDeg: 10,
    }),
    air("cool", [0, 900], 1.25),
    air("hot", [0, 16], 1.13, { indexSlopePerMm: 0.015 }),
    ROAD,
    preset("eye", "eye", { x: 100, y: 80, angleDeg: 23, lengthMm: 8, nearPointMm: 50 }),
  ],
};

export default {
  id: "fibres-and-mirages",
  syllabi: ["gcse", "cbse12", "ap", "aLevel", "ib"],
  cover: fibreBench(GUIDED),
  everyStep: { bounds: FIBRE_BOUNDS, showsReadings: false },
  steps: [
    {
      id: "bare-glass",
      kind: "draw",
      phase: "predict",
      scheme: fibreBench({ entryDeg: 44 }),
      marks: [nameAt([90, 26], "air"), nameAt([-45, -7], "glass")],
      figures: { i: INSIDE_I, c: CRITICAL },
      parts: [
        {
          id: "path",
          kind: "ray",
          of: "ray",
          given: 2,
          legs: 1,
          within: 12,
          mistakes: [{ id: "leaves", points: [onward(FIRST_BOUNCE, 17, 60)] }],
        },
      ],
    },
    {
      id: "cladding",
      kind: "reach",
      phase: "observe",
      scheme: fibreBench({ ...GUIDED, cladding: 1.56 }),
      marks: FIBRE_NAMES,
      controls: [
        {
          of: "cladding",
          set: "refractiveIndex",
          range: [1.3, 1.6],
          step: 0.02,
          label: "claddingIndex",
        },
      ],
      readouts: [{ value: INSIDE_I }, { value: CRITICAL }],
      figures: { core: CORE, i: INSIDE_I },
      until: IS_TRAPPED,
      solution: [1.36],
      mistakes: [
        { id: "denser", when: [">", CLADDING, ["-", CORE, 0.001]] },
        { id: "notEnough", when: ["<", CLADDING, CORE] },
      ],
    },
    {
      id: "why",
      kind: "choose",
      phase: "explain",
      scheme: fibreBench(GUIDED),
      marks: FIBRE_NAMES,
      right: "total",
      options: [
        { id: "silver" },
        { id: "denser", holds: [">", CLADDING, CORE] },
        { id: "total", holds: IS_TRAPPED },
      ],
    },
    {
      id: "race",
      kind: "choose",
      phase: "predict",
      scheme: fibreBench({ ...GUIDED, entryDeg: 40, others: [intoFibre("axial", 0)] }),
      light: "incident",
      marks: [nameAt([-118, 17], "a"), nameAt([-96, -40], "b")],
      reveal: {
        readouts: [
          { value: STRAIGHT, label: "pathA" },
          { value: ZIGZAG, label: "pathB" },
        ],
      },
      right: "straight",
      options: [
        { id: "straight", holds: ["<", STRAIGHT, ZIGZAG] },
        { id: "zigzag", holds: [">", STRAIGHT, ZIGZAG] },
        { id: "together", holds: ["near", STRAIGHT, ZIGZAG, 0.1] },
      ],
    },
    {
      id: "longest",
      kind: "reach",
      phase: "measure",
      scheme: fibreBench({ ...GUIDED, entryDeg: 16 }),
      controls: [
        {
          of: "ray",
          set: "swing",
          about: FIBRE_ENTRY,
          fromDeg: 180,
          range: [8, 56],
          step: 2,
          label: "entryAngle",
        },
      ],
      readouts: [{ value: ZIGZAG, label: "path" }],
      figures: { c: ["asin", ["/", CLADDING, CORE]] },
      until: ["and", IS_TRAPPED, ["near", INSIDE_I, CRITICAL, 1]],
      solution: [40],
      mistakes: [
        { id: "leaks", when: ["not", IS_TRAPPED] },
        { id: "longer", when: IS_TRAPPED },
      ],
    },
    {
      id: "hot-road",
      kind: "draw",
      phase: "predict",
      bounds: [[-115, -20], [115, 100]], // prettier-ignore
      scheme: LAYERS,
      marks: [
        nameAt([0, 75], "coolAir"),
        nameAt([-85, 33], "warmAir"),
        nameAt([-85, 12], "hotAir"),
        nameAt([0, -11], "road"),
      ],
      parts: [
        {
          id: "path",
          kind: "ray",
          of: "ray",
          legs: 2,
          within: 10,
          // prettier-ignore
          mistakes: [{ id: "straightOn", points: [[-22, 22], [6, 0]] }, { id: "down", points: [[-34, 22], [-26, 0]] }],
        },
      ],
    },
    {
      id: "mirage",
      kind: "reach",
      bounds: [[-135, -25], [135, 105]], // prettier-ignore
      scheme: MIRAGE,
      light: "incident",
      marks: [nameAt([-112, 74], "sky"), nameAt([-95, 9], "hotAir"), nameAt([40, -11], "road")],
      reveal: { light: "sight" },
      controls: [{ of: "eye", set: "y", range: [30, 90], step: 5, label: "eyeHeight" }],
      until: ["sees", "eye", { element: "hot" }],
      solution: [40],
      mistakes: [{ id: "high", when: [">", parameter("eye", "y"), 40], example: [80] }],
    },
  ],
};
