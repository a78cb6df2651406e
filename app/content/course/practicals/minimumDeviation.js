import { madeOf, parameter } from "../parts.js";
import {
  APEX,
  DEVIATION,
  DEVIATION_MARKS,
  I,
  ofRay,
  PRISM_BOUNDS,
  prismBench,
  SINE_RATIO,
} from "../refraction/bench.js";

const AT_MINIMUM_DEG = 1;
const EMERGENCE = ofRay("refraction", 2);

function crownPrism(turnDeg) {
  const {
    elements: [ray, prism],
    overlays,
  } = prismBench({ turnDeg });
  return { elements: [ray, { ...prism, props: { ...prism.props, ...madeOf("n-bk7") } }], overlays };
}

const turning = (step) => ({
  of: "prism",
  set: "angle",
  range: [-20, 15],
  step,
  label: "prismAngle",
});

export default {
  id: "practical-minimum-deviation",
  syllabi: ["cbse12", "ap", "aLevel", "ib"],
  cover: crownPrism(AT_MINIMUM_DEG),
  everyStep: {
    bounds: PRISM_BOUNDS,
    marks: DEVIATION_MARKS,
    figures: { apex: APEX, deviation: DEVIATION, n: SINE_RATIO },
  },
  steps: [
    {
      id: "curve",
      kind: "table",
      phase: "measure",
      scheme: crownPrism(15),
      controls: [turning(5)],
      rows: 6,
      columns: [
        { value: I, label: "i" },
        { value: DEVIATION, label: "d" },
      ],
      plot: { x: 0, y: 1, hasLine: false },
    },
    {
      id: "minimum",
      kind: "reach",
      phase: "measure",
      scheme: crownPrism(-15),
      controls: [turning(1)],
      readouts: [{ value: I }, { value: DEVIATION }],
      until: ["near", I, EMERGENCE, 5],
      solution: [AT_MINIMUM_DEG],
      mistakes: [
        { id: "small", when: ["<", I, EMERGENCE] },
        { id: "large", when: [">", I, EMERGENCE] },
      ],
    },
    {
      id: "index",
      kind: "number",
      scheme: crownPrism(AT_MINIMUM_DEG),
      value: SINE_RATIO,
      within: 0.006,
      label: "index",
      mistakes: [{ id: "angles", value: ["/", ["+", APEX, DEVIATION], APEX] }],
    },
    {
      id: "colours",
      kind: "table",
      scheme: crownPrism(AT_MINIMUM_DEG),
      controls: [{ of: "ray", set: "wavelengths.0", range: [400, 700] }],
      rows: [[400], [500], [700]],
      columns: [
        { value: parameter("ray", "wavelengths.0"), label: "wavelength" },
        { value: DEVIATION, label: "d" },
        { value: SINE_RATIO, label: "n", isAsked: true, within: 0.004 },
      ],
    },
  ],
};
