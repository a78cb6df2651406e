import { along, detector, past } from "../parts.js";
import { angleFromMirror, BOUNDS, INCIDENCE, MIDDLE, mirrorBench, REFLECTION } from "./bench.js";

const targetAt = (headingDeg) =>
  detector("target", { ...past(MIDDLE, headingDeg, 85), lengthMm: 16 });
const nameOfTarget = (headingDeg) => ({
  kind: "label",
  points: [along(MIDDLE, headingDeg, 102)],
  label: "target",
});
const toward = (headingDeg) => [along(MIDDLE, headingDeg, 60)];

const HITS_TARGET = ["meets", "laser", { element: "target" }];
const TILTED = { incidenceDeg: 35, tiltDeg: 20 };
const GLANCING = { incidenceDeg: 65 };

export default {
  id: "law-of-reflection",
  syllabi: ["gcse", "cbse10", "ap"],
  cover: mirrorBench({ incidenceDeg: 45, normals: true }),
  everyStep: {
    bounds: BOUNDS,
    showsReadings: false,
    figures: {
      i: INCIDENCE,
      r: REFLECTION,
      fromMirror: ["-", 90, INCIDENCE],
      rightAngle: ["deg", 90],
    },
  },
  steps: [
    {
      id: "aim",
      kind: "reach",
      phase: "explore",
      scheme: mirrorBench({ incidenceDeg: 15, others: [targetAt(45)] }),
      marks: [nameOfTarget(48)],
      controls: [{ of: "laser", set: "swing", fromDeg: 90, range: [5, 80], label: "laser" }],
      until: HITS_TARGET,
      solution: [45],
      mistakes: [
        { id: "high", when: ["<", REFLECTION, 45] },
        { id: "low", when: [">", REFLECTION, 45] },
      ],
    },
    {
      id: "normal",
      kind: "draw",
      phase: "explore",
      scheme: mirrorBench(TILTED),
      light: "incident",
      reveal: { light: "incident" },
      parts: [
        {
          id: "normal",
          kind: "normal",
          of: "laser",
          mistakes: [
            { id: "vertical", points: toward(90) },
            { id: "alongMirror", points: toward(20) },
          ],
        },
      ],
    },
    {
      id: "reflected-ray",
      kind: "draw",
      phase: "predict",
      scheme: mirrorBench(TILTED),
      marks: [{ kind: "line", points: [MIDDLE, along(MIDDLE, 110, 80)], label: "normal" }],
      reveal: { scheme: mirrorBench({ ...TILTED, normals: true }), marks: [] },
      parts: [
        {
          id: "reflected",
          kind: "ray",
          of: "laser",
          mistakes: [
            { id: "level", points: toward(35) },
            { id: "back", points: toward(145) },
          ],
        },
      ],
    },
    {
      id: "measure",
      kind: "table",
      phase: "measure",
      scheme: mirrorBench({ incidenceDeg: 30, normals: true }),
      controls: [
        { of: "laser", set: "swing", fromDeg: 90, range: [20, 75], step: 5, label: "incidence" },
      ],
      rows: 3,
      columns: [
        { value: INCIDENCE, label: "i" },
        {
          value: REFLECTION,
          label: "r",
          isAsked: true,
          mistakes: [{ id: "fromMirror", value: ["-", 90, REFLECTION] }],
        },
      ],
    },
    {
      id: "from-the-mirror",
      kind: "number",
      phase: "predict",
      scheme: mirrorBench(GLANCING),
      light: "incident",
      marks: [angleFromMirror(GLANCING.incidenceDeg)],
      reveal: { scheme: mirrorBench({ ...GLANCING, normals: true }) },
      value: REFLECTION,
      mistakes: [
        { id: "fromMirror", value: ["-", 90, INCIDENCE] },
        { id: "betweenRays", value: ["+", INCIDENCE, REFLECTION] },
      ],
    },
    {
      id: "why",
      kind: "choose",
      phase: "explain",
      scheme: mirrorBench({ ...GLANCING, normals: true }),
      marks: [angleFromMirror(GLANCING.incidenceDeg)],
      right: "fromNormal",
      options: [
        { id: "larger", holds: [">", REFLECTION, ["+", INCIDENCE, 1]] },
        { id: "fromNormal", holds: ["near", REFLECTION, INCIDENCE, 0.01] },
        { id: "fails", holds: ["not", ["near", REFLECTION, INCIDENCE, 0.01]] },
      ],
    },
    {
      id: "turn-the-mirror",
      kind: "reach",
      scheme: mirrorBench({ incidenceDeg: 60, others: [targetAt(70)] }),
      light: "incident",
      marks: [
        { kind: "protractor", points: [along(MIDDLE, 150, 30), MIDDLE, along(MIDDLE, 70, 82)] },
        nameOfTarget(70),
      ],
      readouts: [{ value: INCIDENCE }],
      controls: [{ of: "mirror", set: "angle", fromDeg: -90, range: [-20, 45], label: "tilt" }],
      figures: { between: ["deg", 80] },
      until: HITS_TARGET,
      solution: [20],
      mistakes: [
        { id: "short", when: [">", INCIDENCE, 40] },
        { id: "past", when: ["<", INCIDENCE, 40] },
      ],
    },
  ],
};
