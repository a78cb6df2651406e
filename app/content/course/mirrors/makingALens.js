import { BARE_AXIS, F, outOfFocus, SCREEN } from "../lenses/bench.js";
import { nameAt, ringAt } from "../marks.js";
import { medium, ofIndex, parameter, preset, screen } from "../parts.js";
import { INDEX, indexOf } from "../refraction/bench.js";
import { glassLens, PAIR_FOCAL_LENGTH, PAIR_POWER, pairBench, parallelBeam } from "./bench.js";

const ROD = {
  elements: [
    preset("lamp", "lamp", { x: -120, spreadDeg: 14, rayCount: 7 }),
    // The conic makes rays that are wide enough to see meet where those near the axis do.
    glassLens("rod", {
      x: 300,
      thicknessMm: 600,
      widthMm: 56,
      r1Mm: 24,
      r2Mm: null,
      conic1: -0.96,
    }),
    screen("screen", { x: 60, lengthMm: 44 }),
  ],
  overlays: { arrows: true, stretch: 1 },
};
const nearAxisAt = (surface) => ["landingY", "lamp", { through: [0, 0.01], surface }];
/** Where a ray that is close to the axis crosses it, from its heights at the glass and the screen. */
const IMAGE_IN_ROD = ["*", SCREEN, ["/", nearAxisAt(1), ["-", nearAxisAt(1), nearAxisAt(2)]]];

const [GLASS, LIQUID] = ["lens", "tank"].map(indexOf);
const RADIUS = parameter("lens", "frontRadius");
const THIN_F = ["/", RADIUS, ["*", 2, ["-", GLASS, 1]]];

const lensIn = (index, axis = true) => ({
  elements: [
    parallelBeam(-35, 22),
    glassLens("lens", { widthMm: 35, thicknessMm: 5.4, r1Mm: 60, r2Mm: -60 }),
    ...(index > INDEX.air
      ? [medium("tank", { thicknessMm: 4000, widthMm: 4000, ...ofIndex(index) })]
      : []),
  ],
  overlays: { axis, brightness: -0.5, stretch: 1 },
});
const CLOSE_UP = [[-55, -35], [95, 35]]; // prettier-ignore
const IN_WATER = [nameAt([60, 32], "water")];

const [FIRST_POWER, SECOND_POWER] = ["first", "second"].map((id) => parameter(id, "lensPower"));
const EACH_F = parameter("first", "focalLength");
const secondPower = {
  of: "second",
  set: "lensPower",
  range: [1, 8],
  step: 1,
  label: "secondPower",
};
const WANTED_MM = 125;

export default {
  id: "making-a-lens",
  syllabi: ["cbse12"],
  cover: lensIn(INDEX.air),
  everyStep: { bounds: [[-75, -50], [255, 50]] }, // prettier-ignore
  steps: [
    {
      id: "one-surface",
      kind: "reach",
      phase: "explore",
      bounds: [[-140, -60], [170, 50]], // prettier-ignore
      scheme: ROD,
      marks: [nameAt([-60, 38], "airOutside"), nameAt([80, 38], "glassInside")],
      controls: [{ of: "screen", set: "x", range: [40, 160], step: 5, label: "depth" }],
      figures: { radius: parameter("rod", "frontRadius") },
      until: ["near", SCREEN, IMAGE_IN_ROD, 6],
      solution: [120],
      mistakes: outOfFocus(IMAGE_IN_ROD),
    },
    {
      id: "two-surfaces",
      kind: "number",
      phase: "measure",
      bounds: CLOSE_UP,
      scheme: lensIn(INDEX.air, false),
      light: "incident",
      reveal: { scheme: lensIn(INDEX.air) },
      figures: {
        n: GLASS,
        radius: RADIUS,
        back: parameter("lens", "backRadius"),
        thin: THIN_F,
        f: F,
      },
      value: THIN_F,
      label: "focalLength",
      mistakes: [
        { id: "oneSurface", value: ["*", 2, THIN_F] },
        { id: "wholeIndex", value: ["/", RADIUS, ["*", 2, GLASS]] },
        { id: "reciprocal", value: ["/", 1, THIN_F] },
      ],
    },
    {
      id: "in-water",
      kind: "choose",
      phase: "predict",
      scheme: lensIn(INDEX.air),
      light: "on",
      reveal: { scheme: lensIn(INDEX.water), marks: IN_WATER },
      figures: { f: F, inAir: ["before", F] },
      right: "longer",
      options: [
        { id: "same", holds: ["near", F, ["before", F], 1] },
        { id: "shorter", holds: ["<", F, ["before", F]] },
        { id: "longer", holds: [">", F, ["before", F]] },
      ],
    },
    {
      id: "no-power",
      kind: "reach",
      phase: "observe",
      scheme: lensIn(1.2, false),
      marks: [nameAt([60, 32], "liquid")],
      controls: [
        { of: "tank", set: "refractiveIndex", range: [1.2, 1.8], step: 0.1, label: "liquidIndex" },
      ],
      figures: { n: GLASS },
      until: [
        "near",
        ...[1, 3].map((surface) => ["landingY", "beam", { through: [0, 5], surface }]),
        0.01,
      ],
      solution: [1.5],
      mistakes: [
        { id: "converges", when: ["<", LIQUID, GLASS] },
        { id: "diverges", when: [">", LIQUID, GLASS] },
      ],
    },
    {
      id: "why",
      kind: "choose",
      phase: "explain",
      scheme: lensIn(INDEX.water),
      marks: IN_WATER,
      right: "contrast",
      options: [{ id: "shape" }, { id: "contrast" }, { id: "absorbs" }],
    },
    {
      id: "two-lenses",
      kind: "choose",
      phase: "predict",
      scheme: pairBench(5, 5),
      light: "incident",
      marks: [BARE_AXIS, ringAt([EACH_F, 0], "oneLens")],
      figures: { each: EACH_F, double: ["*", 2, EACH_F], half: ["/", EACH_F, 2] },
      right: "half",
      options: [
        { id: "half", holds: ["near", PAIR_FOCAL_LENGTH, ["/", EACH_F, 2], 1] },
        { id: "same", holds: ["near", PAIR_FOCAL_LENGTH, EACH_F, 1] },
        { id: "double", holds: ["near", PAIR_FOCAL_LENGTH, ["*", 2, EACH_F], 1] },
      ],
    },
    {
      id: "powers",
      kind: "table",
      phase: "measure",
      scheme: pairBench(5, 5),
      controls: [secondPower],
      rows: 3,
      columns: [
        { value: FIRST_POWER, label: "p1" },
        { value: SECOND_POWER, label: "p2" },
        { value: PAIR_POWER, label: "p" },
      ],
    },
    {
      id: "design",
      kind: "reach",
      scheme: pairBench(2, 1),
      light: "incident",
      controls: [secondPower],
      reveal: { readouts: [{ value: PAIR_FOCAL_LENGTH }] },
      figures: {
        first: FIRST_POWER,
        second: SECOND_POWER,
        wanted: ["mm", WANTED_MM],
        total: ["D", 1000 / WANTED_MM],
      },
      until: ["near", PAIR_FOCAL_LENGTH, WANTED_MM, 1],
      solution: [6],
      mistakes: [
        { id: "alone", when: ["near", SECOND_POWER, 1000 / WANTED_MM, 0.1], example: [8] },
        { id: "weak", when: [">", PAIR_FOCAL_LENGTH, WANTED_MM], example: [3] },
        { id: "strong", when: ["<", PAIR_FOCAL_LENGTH, WANTED_MM], example: [7] },
      ],
    },
  ],
};
