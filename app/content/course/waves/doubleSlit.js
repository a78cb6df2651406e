import { ringAt } from "../marks.js";
import { aimedAt, detector, preset, screen, slit, wall } from "../parts.js";
import { READING } from "./bench.js";
import { fringeSpacing, wavelengthFromFringes, youngBench } from "./questions.js";
import {
  brightnessAt,
  FRINGE_SPACING,
  laser,
  SEPARATION,
  separationControl,
  WAVELENGTH,
} from "./slitBench.js";

// So close together, on so long a plate, that Waves enlarges them as much as the wavelength.
const closeSlits = (pitchMm) =>
  slit("slits", { count: 2, widthMm: 0.0005, pitchMm, lengthMm: 400 });

const PATH_DIFFERENCE = ["pathDifference", "detector"];
const WAVES_APART = ["/", PATH_DIFFERENCE, WAVELENGTH];
const HAS_FRINGES = ["exists", FRINGE_SPACING];
const FIRST_DARK_MM = 9;

// prettier-ignore
const BOUNDS = [[-75, -72], [145, 72]];

/** The learner slides a detector from `y` to where the paths differ by so many `waves`. */
const searchFor = (waves, y) => ({
  kind: "reach",
  scheme: {
    elements: [
      laser(600, { x: -45 }),
      closeSlits(0.002),
      detector("detector", { x: 120, y, lengthMm: 5 }),
    ],
    overlays: { light: "waves", stretch: 1 },
  },
  bounds: BOUNDS,
  controls: [{ of: "detector", set: "y", range: [0, 50], label: "detectorHeight" }],
  readouts: [{ value: READING }, { value: PATH_DIFFERENCE }],
  showsReadings: false,
  figures: { wavelength: WAVELENGTH },
  until: ["near", WAVES_APART, waves, 0.07],
  mistakes: [
    { id: "low", when: ["<", WAVES_APART, waves], example: [5] },
    { id: "high", when: [">", WAVES_APART, waves], example: [48] },
  ],
});

const glowing = (...before) => ({
  elements: [...before, closeSlits(0.004), screen("screen", { x: 120, lengthMm: 136 })],
  overlays: { light: "glow", stretch: 1 },
});
const BEAM = laser(600, { x: -45, beamWidthMm: 6 });
const BOTH_OPEN = { scheme: glowing(BEAM), bounds: BOUNDS, light: "on" };
const ONE_COVERED = glowing(BEAM, wall("cover", { x: -5, y: 15, lengthMm: 30 }));
const TWO_LAMPS = glowing(
  ...[-12, 12].map((angleDeg, i) =>
    preset("beam", `lamp-${i}`, {
      ...aimedAt([0, 0], angleDeg, 48),
      wavelengthsNm: [600],
      beamWidthMm: 6,
    }),
  ),
  wall("divider", { x: -35, angleDeg: 90, lengthMm: 70 }),
);
const ON_DARK_FRINGE = [ringAt([120, FIRST_DARK_MM])];

export default {
  id: "double-slit",
  syllabi: ["cbse12", "ap", "aLevel", "ib"],
  cover: BOTH_OPEN.scheme,
  steps: [
    { id: "dark", phase: "explore", ...searchFor(0.5, 0), solution: [18] },
    { id: "bright", phase: "measure", ...searchFor(1, 18), solution: [38] },
    {
      ...BOTH_OPEN,
      id: "cover-one",
      kind: "choose",
      phase: "predict",
      marks: ON_DARK_FRINGE,
      reveal: { scheme: ONE_COVERED },
      right: "none",
      options: [
        { id: "half", holds: HAS_FRINGES },
        { id: "dimmer", holds: HAS_FRINGES },
        { id: "none", holds: [">", brightnessAt(FIRST_DARK_MM), 0.9] },
      ],
    },
    {
      ...BOTH_OPEN,
      id: "why",
      kind: "choose",
      phase: "explain",
      marks: ON_DARK_FRINGE,
      right: "cancel",
      options: [
        {
          id: "cancel",
          holds: ["near", ["pathDifference", "screen", { atMm: FIRST_DARK_MM }], 300, 5],
        },
        { id: "shadow" },
        { id: "collide" },
      ],
    },
    {
      id: "two-lamps",
      kind: "choose",
      phase: "predict",
      scheme: TWO_LAMPS,
      bounds: BOUNDS,
      right: "none",
      options: [
        { id: "same", holds: HAS_FRINGES },
        { id: "none", holds: [">", brightnessAt(FIRST_DARK_MM), 0.9] },
        { id: "twice", holds: HAS_FRINGES },
      ],
    },
    {
      id: "measure",
      kind: "table",
      phase: "measure",
      ...youngBench({ pitchMm: 0.2 }),
      controls: [separationControl({ range: [0.15, 0.5], step: 0.05 })],
      rows: 3,
      columns: [
        { value: SEPARATION, label: "s" },
        { value: FRINGE_SPACING, label: "w" },
      ],
      plot: { x: 0, y: 1, forms: ["reciprocal", "plain"] },
    },
    {
      id: "spacing",
      phase: "predict",
      ...fringeSpacing({ wavelengthNm: 450, pitchMm: 0.3, screenMm: 2000 }),
    },
    { id: "wavelength", ...wavelengthFromFringes({ wavelengthNm: 650, pitchMm: 0.26 }) },
  ],
};
