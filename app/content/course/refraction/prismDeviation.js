import { dashedLine, nameAt } from "../marks.js";
import { ALL_SYLLABI, along } from "../parts.js";
import {
  APEX,
  DEVIATION,
  DEVIATION_MARKS,
  EXIT,
  I,
  INDEX,
  indexOf,
  ofRay,
  onward,
  PRISM_BOUNDS,
  PRISM_ENTRY,
  PRISM_RAY_DEG,
  prismBench,
} from "./bench.js";

const N = indexOf("prism");
const EMERGENCE = ofRay("refraction", 2);
const CLOSE_UP = [[-96, -42], [62, 58]]; // prettier-ignore
const BASE = nameAt([0, -36], "base");

const turningPrism = (range, step) => ({
  of: "prism",
  set: "angle",
  range,
  step,
  label: "prismAngle",
});

export default {
  id: "prism-deviation",
  syllabi: ALL_SYLLABI,
  cover: prismBench({ normals: true }),
  everyStep: { bounds: PRISM_BOUNDS, figures: { apex: APEX, deviation: DEVIATION, n: N } },
  steps: [
    {
      id: "both-faces",
      kind: "draw",
      phase: "predict",
      bounds: CLOSE_UP,
      scheme: prismBench(),
      marks: [BASE, dashedLine(along(PRISM_ENTRY, -30, 28), along(PRISM_ENTRY, 150, 36), "normal")],
      reveal: { scheme: prismBench({ normals: true }), marks: [BASE] },
      parts: [
        {
          id: "path",
          kind: "ray",
          of: "ray",
          within: 12,
          mistakes: [{ id: "undone", points: [EXIT, onward(EXIT, PRISM_RAY_DEG, 50)] }],
        },
      ],
    },
    {
      id: "why",
      kind: "choose",
      phase: "explain",
      bounds: CLOSE_UP,
      scheme: prismBench({ normals: true }),
      right: "tilted",
      options: [
        { id: "towardsTwice", holds: ["<", EMERGENCE, ofRay("incidence", 2)] },
        { id: "tilted", holds: [">", DEVIATION, 1] },
        { id: "heavy" },
      ],
    },
    {
      id: "turn",
      kind: "choose",
      phase: "predict",
      scheme: prismBench({ turnDeg: 20 }),
      light: "on",
      marks: DEVIATION_MARKS,
      reveal: { scheme: prismBench({ turnDeg: -25 }), controls: [turningPrism([-25, 20], 1)] },
      figures: { i: I, last: ["deg", 75] },
      right: "dips",
      options: [
        { id: "dips" },
        { id: "grows", holds: [">", DEVIATION, ["before", DEVIATION]] },
        { id: "steady", holds: ["near", DEVIATION, ["before", DEVIATION], 0.1] },
      ],
    },
    {
      id: "plot",
      kind: "table",
      phase: "measure",
      scheme: prismBench({ turnDeg: 20 }),
      marks: DEVIATION_MARKS,
      controls: [turningPrism([-20, 20], 10)],
      rows: 5,
      columns: [
        { value: I, label: "i" },
        { value: DEVIATION, label: "d" },
      ],
      plot: { x: 0, y: 1, hasLine: false },
    },
    {
      id: "minimum",
      kind: "reach",
      phase: "observe",
      scheme: prismBench({ turnDeg: -20 }),
      marks: DEVIATION_MARKS,
      controls: [turningPrism([-25, 20], 1)],
      readouts: [
        { value: I, label: "incidence" },
        { value: EMERGENCE, label: "emergence" },
      ],
      until: ["near", I, EMERGENCE, 5],
      solution: [1],
      mistakes: [
        { id: "large", when: [">", I, EMERGENCE] },
        { id: "small", when: ["<", I, EMERGENCE] },
      ],
    },
    {
      id: "unknown-glass",
      kind: "number",
      scheme: prismBench({ turnDeg: 11, index: INDEX.flint }),
      marks: DEVIATION_MARKS,
      controls: [turningPrism([-25, 12], 1)],
      reveal: { scheme: prismBench({ turnDeg: -4, index: INDEX.flint }) },
      value: N,
      label: "index",
      mistakes: [
        {
          id: "notMinimum",
          value: [
            "/",
            ["sin", ["/", ["+", APEX, ["before", DEVIATION]], 2]],
            ["sin", ["/", APEX, 2]],
          ],
        },
        { id: "notHalved", value: ["/", ["sin", ["+", APEX, DEVIATION]], ["sin", APEX]] },
        { id: "angles", value: ["/", ["+", APEX, DEVIATION], APEX] },
      ],
      within: 0.021,
    },
  ],
};
