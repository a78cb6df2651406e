import { dashedLine, nameAt, rulerAlong } from "../marks.js";
import { aimedAt, parameter, preset, screen, YELLOW } from "../parts.js";
import {
  BARE_AXIS,
  F,
  idealLens,
  IMAGE_TIP,
  LENS_BOUNDS,
  LENS_SYLLABI,
  outOfFocus,
  SCREEN,
  slidingScreen,
} from "./bench.js";

const POWER = ["power", "lens"];
const LAMP_DISTANCE = ["abs", parameter("lamp", "x")];
const EDGE_MM = 27;

const bench = (elements, axis) => ({ upright: true, elements, overlays: { axis, arrows: true } });

const beamBench = ({ focalMm, tiltDeg = 0, axis = true, others = [] }) =>
  bench(
    [
      preset("beam", "beam", {
        ...aimedAt([0, 0], tiltDeg, 110),
        beamWidthMm: 2 * EDGE_MM,
        wavelengthsNm: YELLOW,
        rayCount: 5,
      }),
      idealLens(focalMm, 90),
      ...others,
    ],
    axis,
  );
const lampBench = (axis) =>
  bench([preset("lamp", "lamp", { x: -80, spreadDeg: 56, rayCount: 7 }), idealLens(45, 90)], axis);

const ONTO_SCREEN = { focalMm: 70, others: [screen("screen", { x: 30, lengthMm: 90 })] };
const DIVERGING = { focalMm: -50 };
const TILTED = beamBench({ focalMm: 70, tiltDeg: -18 });

const FOCAL_RULER = rulerAlong([F, -55], [0, -55]);
const BACK_TO_FOCUS = [EDGE_MM, -EDGE_MM].map((y) => dashedLine([0, y], [F, 0]));

export default {
  id: "principal-focus",
  syllabi: LENS_SYLLABI,
  cover: beamBench({ focalMm: 70 }),
  everyStep: { bounds: LENS_BOUNDS, figures: { f: parameter("lens", "focalLength") } },
  steps: [
    {
      id: "smallest-spot",
      kind: "reach",
      phase: "explore",
      scheme: beamBench({ ...ONTO_SCREEN, axis: false }),
      marks: [BARE_AXIS],
      reveal: { scheme: beamBench(ONTO_SCREEN), marks: [rulerAlong([F, 55], [0, 55])] },
      controls: [slidingScreen([20, 120], 2)],
      until: ["near", SCREEN, F, 2],
      solution: [70],
      mistakes: outOfFocus(F),
    },
    {
      id: "thin-middle",
      kind: "draw",
      phase: "predict",
      scheme: beamBench({ ...DIVERGING, axis: false }),
      marks: [BARE_AXIS],
      parts: [
        {
          id: "top",
          kind: "ray",
          of: "beam",
          through: [0, EDGE_MM],
          given: 1,
          // Nothing yet says how strong the lens is, so any clear turn outward is right.
          within: 22,
          // prettier-ignore
          mistakes: [{ id: "converges", points: [[60, 0]] }, { id: "straightOn", points: [[80, EDGE_MM]] }],
        },
      ],
    },
    {
      id: "virtual-focus",
      kind: "draw",
      phase: "measure",
      scheme: beamBench({ ...DIVERGING, axis: false }),
      reveal: { scheme: beamBench(DIVERGING), marks: [FOCAL_RULER] },
      parts: [
        { id: "top", kind: "extension", of: "beam", through: [0, EDGE_MM] },
        { id: "bottom", kind: "extension", of: "beam", through: [0, -EDGE_MM] },
        {
          id: "focus",
          kind: "point",
          at: [F, 0],
          mistakes: [{ id: "farSide", points: [[["-", F], 0]] }],
        },
      ],
    },
    {
      id: "power",
      kind: "number",
      phase: "measure",
      scheme: beamBench(DIVERGING),
      marks: [FOCAL_RULER, ...BACK_TO_FOCUS],
      figures: { metres: ["plain", ["/", F, 1000]], power: POWER },
      value: POWER,
      label: "power",
      mistakes: [
        { id: "sign", value: ["-", POWER] },
        { id: "notMetres", value: ["/", 1, F] },
      ],
    },
    {
      id: "tilt",
      kind: "draw",
      phase: "predict",
      scheme: TILTED,
      light: "incident",
      reveal: { marks: [dashedLine([F, -55], [F, 45], "focalPlane")] },
      parts: [
        {
          id: "meeting",
          kind: "point",
          at: IMAGE_TIP,
          within: 14,
          mistakes: [{ id: "atF", points: [[F, 0]] }],
        },
      ],
    },
    {
      id: "why",
      kind: "choose",
      phase: "explain",
      scheme: TILTED,
      reveal: {
        controls: [
          { of: "beam", set: "swing", fromDeg: 180, range: [-20, 20], step: 2, label: "tilt" },
        ],
      },
      bounds: [[-160, -70], [110, 75]], // prettier-ignore
      right: "parallel",
      options: [
        { id: "every", holds: ["near", IMAGE_TIP[1], 0, 1] },
        { id: "centre" },
        { id: "parallel" },
      ],
    },
    {
      id: "spotlight",
      kind: "reach",
      scheme: lampBench(false),
      light: "incident",
      marks: [BARE_AXIS, nameAt([parameter("lamp", "x"), 24], "lamp")],
      reveal: { scheme: lampBench(true), marks: [] },
      controls: [{ of: "lamp", set: "distance", range: [20, 80], step: 5, label: "lampDistance" }],
      until: ["near", LAMP_DISTANCE, F, 1],
      solution: [45],
      mistakes: [
        { id: "near", when: ["<", LAMP_DISTANCE, F] },
        { id: "far", when: [">", LAMP_DISTANCE, F] },
      ],
    },
  ],
};
