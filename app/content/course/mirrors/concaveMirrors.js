import {
  BARE_AXIS,
  imageIn,
  principalRay,
  slidingObject,
  unlitUntilAnswered,
  WITH_IMAGE,
} from "../lenses/bench.js";
import { dashedLine, ringAt, rulerAlong } from "../marks.js";
import { mirror } from "../parts.js";
import { CALCULATING_SYLLABI, MIRROR, mirrorBench, parallelBeam } from "./bench.js";

const { u: U, v: V, f: F, m: M } = MIRROR;
const IS_REAL = ["isReal", "mirror"];

const RADIUS_MM = 120;
const CENTRE = [-RADIUS_MM, 0];
const RAY_HEIGHT_MM = 32;

const sphereBench = (beam, overlays) => ({
  upright: true,
  elements: [beam, mirror("mirror", { curvatureMm: -RADIUS_MM, lengthMm: 120, opaqueBack: true })],
  overlays: { arrows: true, ...overlays },
});
const NARROW_BEAM = parallelBeam(-150, 44, 6);
const AXIS_AND_CENTRE = [BARE_AXIS, ringAt(CENTRE, "centre")];

const BEYOND_C = { objectMm: 150, focalMm: 50, heightMm: 40 };
const withImage = (layout) => mirrorBench({ ...BEYOND_C, overlays: WITH_IMAGE, ...layout });
const UNKNOWN = { focalMm: 42, heightMm: 42 };

const atRayHeight = { of: "beam", through: [-100, RAY_HEIGHT_MM], given: 1 };
const radiusTo = (y) =>
  dashedLine(CENTRE, [["landingX", "beam", { through: [-100, y], surface: 1 }], y]);

export default {
  id: "concave-mirrors",
  syllabi: CALCULATING_SYLLABI,
  cover: withImage(),
  everyStep: { bounds: [[-175, -72], [30, 68]] }, // prettier-ignore
  steps: [
    {
      id: "normal",
      kind: "draw",
      phase: "explore",
      scheme: sphereBench(parallelBeam(-150, 2 * RAY_HEIGHT_MM, 2)),
      light: "off",
      marks: AXIS_AND_CENTRE,
      reveal: { marks: [...AXIS_AND_CENTRE, ...[RAY_HEIGHT_MM, -RAY_HEIGHT_MM].map(radiusTo)] },
      parts: [
        {
          ...atRayHeight,
          id: "normal",
          kind: "normal",
          mistakes: [{ id: "level", points: [[-80, RAY_HEIGHT_MM]] }],
        },
        {
          ...atRayHeight,
          id: "reflected",
          kind: "ray",
          mistakes: [{ id: "throughC", points: [CENTRE] }],
        },
      ],
    },
    {
      id: "focus",
      kind: "draw",
      phase: "predict",
      scheme: sphereBench(NARROW_BEAM),
      light: "incident",
      marks: AXIS_AND_CENTRE,
      reveal: {
        scheme: sphereBench(NARROW_BEAM, { axis: true }),
        marks: [
          rulerAlong([0, 40], [["imageX", "mirror"], 40]),
          rulerAlong([-RADIUS_MM, -42], [0, -42]),
        ],
      },
      parts: [
        {
          id: "focus",
          kind: "point",
          at: [["imageX", "mirror"], 0],
          within: 12,
          mistakes: [{ id: "atC", points: [CENTRE] }],
        },
      ],
    },
    {
      id: "far-object",
      kind: "choose",
      phase: "predict",
      ...unlitUntilAnswered(BEYOND_C, mirrorBench),
      right: "diminished",
      options: [
        { id: "magnified", holds: [">", M, 1] },
        { id: "same", holds: ["near", M, 1, 0.05] },
        { id: "diminished", holds: ["near", M, -0.5, 0.45] },
      ],
    },
    {
      id: "past-c",
      kind: "draw",
      phase: "observe",
      ...unlitUntilAnswered({ ...BEYOND_C, objectMm: 80, heightMm: 27 }, mirrorBench),
      parts: [
        principalRay("parallel"),
        principalRay("focal"),
        imageIn("mirror", [{ id: "atF", points: [[["-", F], 0]] }]),
      ],
    },
    {
      id: "why",
      kind: "choose",
      phase: "explain",
      scheme: withImage({ objectMm: 120, heightMm: 27 }),
      controls: [slidingObject([75, 165], 5)],
      right: "meet",
      options: [
        { id: "atF", holds: ["near", V, F, 1] },
        { id: "meet", holds: IS_REAL },
        { id: "surface", holds: ["near", V, 0, 1] },
      ],
    },
    {
      id: "inside-f",
      kind: "choose",
      phase: "predict",
      bounds: [[-125, -65], [95, 72]], // prettier-ignore
      ...unlitUntilAnswered({ ...BEYOND_C, objectMm: 25, heightMm: 22 }, mirrorBench),
      right: "virtual",
      options: [
        { id: "virtual", holds: [">", M, 1] },
        { id: "real", holds: IS_REAL },
        { id: "none", holds: ["not", ["exists", V]] },
      ],
    },
    {
      id: "unknown-mirror",
      kind: "number",
      scheme: mirrorBench({ ...UNKNOWN, objectMm: 140, overlays: { ...WITH_IMAGE, axis: false } }),
      marks: [BARE_AXIS],
      controls: [slidingObject([60, 160], 2)],
      reveal: { scheme: withImage({ ...UNKNOWN, objectMm: 2 * UNKNOWN.focalMm }), marks: [] },
      figures: { radius: ["abs", U], f: ["abs", F] },
      value: ["abs", F],
      within: 1.5,
      mistakes: [
        { id: "radius", value: ["abs", U] },
        { id: "notMoved", value: ["/", ["abs", ["before", U]], 2] },
      ],
    },
  ],
};
