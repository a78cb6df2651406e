import { nameAt } from "../marks.js";
import { detector, parameter, polarizer, preset } from "../parts.js";

const READING = ["intensity", "detector"];
const [ANGLE, MIDDLE_ANGLE] = ["analyser", "middle"].map((id) => parameter(id, "axis"));

const bench = (axisDeg, ...others) => ({
  elements: [
    preset("laser", "laser", { x: -70 }),
    polarizer("polarizer", { x: -35 }),
    polarizer("analyser", { x: 35, axisDeg }),
    detector("detector", { x: 70 }),
    ...others,
  ],
  overlays: { polarization: true },
});
const turning = (of, step, label) => ({ of, set: "axis", range: [0, 90], step, label });

export default {
  id: "practical-malus-law",
  syllabi: ["ap", "aLevel"],
  cover: bench(45),
  everyStep: {
    bounds: [[-92, -28], [92, 44]], // prettier-ignore
    marks: [nameAt([-35, 37], "polarizer"), nameAt([35, 37], "analyser")],
    figures: { angle: ANGLE, reading: READING },
  },
  steps: [
    {
      id: "cross",
      kind: "reach",
      phase: "explore",
      scheme: bench(0),
      controls: [{ ...turning("analyser", 10, "analyserAngle"), range: [0, 180] }],
      until: ["<", READING, 0.001],
      solution: [90],
      mistakes: [{ id: "lit", when: [">", READING, 0], example: [40] }],
    },
    {
      id: "readings",
      kind: "table",
      phase: "measure",
      scheme: bench(0),
      controls: [turning("analyser", 15, "analyserAngle")],
      rows: 6,
      columns: [
        { value: ANGLE, label: "theta" },
        { value: READING, label: "intensity" },
      ],
      plot: { x: 0, y: 1, forms: ["cosineSquared", "plain"] },
    },
    {
      id: "gradient",
      kind: "choose",
      phase: "explain",
      scheme: bench(0),
      right: "first",
      options: [
        { id: "first", holds: ["near", READING, 0.5, 0.001] },
        { id: "analyser" },
        { id: "shared" },
      ],
    },
    {
      id: "calculate",
      kind: "number",
      scheme: bench(35),
      light: "off",
      value: READING,
      label: "reading",
      mistakes: [
        { id: "notSquared", value: ["/", READING, ["cos", ANGLE]] },
        { id: "notHalved", value: ["*", 2, READING] },
      ],
    },
    {
      id: "third",
      kind: "reach",
      scheme: bench(90, polarizer("middle")),
      controls: [turning("middle", 5, "middleAngle")],
      figures: { middle: MIDDLE_ANGLE },
      until: [">", READING, 0.124],
      solution: [45],
      mistakes: [{ id: "more", when: ["<", READING, 0.124], example: [20] }],
    },
  ],
};
