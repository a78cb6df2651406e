import { parameter } from "../parts.js";
import { glareBench, INDEX, polarizerBench, READING } from "./bench.js";
import { brewsterAngle } from "./questions.js";

const THREE = polarizerBench({ middle: 45, analyser: 90 });

const ANALYSER = parameter("analyser", "axis");
const MIDDLE = parameter("middle", "axis");
const REST = ["-", ANALYSER, MIDDLE];
const IS_DARK = ["<", READING, 0.001];
const INCIDENCE = ["incidence", "lamp"];

const turningAnalyser = (most) => ({
  of: "analyser",
  set: "axis",
  range: [0, most],
  step: 15,
  label: "analyserAngle",
});

export default {
  id: "polarization",
  syllabi: ["ap", "aLevel"],
  cover: THREE.scheme,
  steps: [
    {
      id: "cross",
      kind: "reach",
      phase: "explore",
      ...polarizerBench({ analyser: 0 }),
      controls: [turningAnalyser(180)],
      until: IS_DARK,
      solution: [90],
      mistakes: [{ id: "lit", when: ["not", IS_DARK], example: [45] }],
    },
    {
      id: "malus",
      kind: "table",
      phase: "measure",
      ...polarizerBench({ analyser: 0 }),
      controls: [turningAnalyser(90)],
      rows: 4,
      columns: [{ value: ANALYSER, label: "theta" }, { value: READING }],
      plot: { x: 0, y: 1, forms: ["cosineSquared", "plain"] },
    },
    {
      id: "third",
      kind: "choose",
      phase: "predict",
      ...polarizerBench({ analyser: 90 }),
      light: "on",
      reveal: { scheme: THREE.scheme },
      figures: { angle: ["deg", 45], reading: READING },
      right: "some",
      options: [
        { id: "none", holds: IS_DARK },
        { id: "some", holds: ["near", READING, 1 / 8, 0.001] },
        { id: "all", holds: ["near", READING, 1 / 2, 0.001] },
      ],
    },
    {
      id: "why",
      kind: "choose",
      phase: "explain",
      ...THREE,
      figures: { angle: MIDDLE, reading: READING },
      right: "changes",
      options: [{ id: "sieve", holds: IS_DARK }, { id: "unpolarizes" }, { id: "changes" }],
    },
    {
      id: "another-angle",
      kind: "number",
      ...polarizerBench({ middle: 30, analyser: 90 }),
      light: "off",
      figures: { middle: MIDDLE, last: ANALYSER, rest: REST, reading: READING },
      value: READING,
      mistakes: [
        { id: "notSquared", value: ["*", 0.5, ["cos", MIDDLE], ["cos", REST]] },
        { id: "noHalf", value: ["*", 2, READING] },
        { id: "crossed", value: 0 },
      ],
    },
    {
      id: "brewster",
      kind: "reach",
      phase: "explore",
      ...glareBench(1.5, 30),
      controls: [{ of: "lamp", set: "swing", fromDeg: 90, range: [20, 80], label: "incidence" }],
      readouts: [
        { value: ["reflectanceP", "lamp"], label: "inBoard" },
        { value: ["reflectanceS", "lamp"], label: "outOfBoard" },
      ],
      figures: { n: INDEX, angle: ["atan", INDEX] },
      until: ["<", ["reflectanceP", "lamp"], 0.0002],
      solution: [56],
      mistakes: [
        { id: "small", when: ["<", INCIDENCE, ["atan", INDEX]] },
        { id: "large", when: [">", INCIDENCE, ["atan", INDEX]] },
      ],
    },
    { id: "lake", ...brewsterAngle(1.33) },
  ],
};
