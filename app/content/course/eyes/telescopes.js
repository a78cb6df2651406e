import { nameAt } from "../marks.js";
import { mirror, parameter, preset, YELLOW } from "../parts.js";
import {
  ANGULAR_SCALE,
  EYEPIECE_F,
  EYEPIECE_MISTAKES,
  LEAVES_PARALLEL,
  lensNames,
  OBJECTIVE_F,
  sideView,
  slidingEyepiece,
  telescope,
  thinLens,
} from "./bench.js";

const ANGLE_IN = parameter("object", "angularSize");
const ANGLE_OUT = ["atan", ["abs", ["/", ["imageHeight", "objective"], EYEPIECE_F]]];
const FOCAL_LENGTHS = { objective: OBJECTIVE_F, eyepiece: EYEPIECE_F };
const GAIN = ["/", ANGULAR_SCALE, ["before", ANGULAR_SCALE]];

// prettier-ignore
const UNDER_HANDLE = { bounds: [[-62, -66], [335, 92]], marks: lensNames(82) };

/** The mirror's focus lies 40 mm above the flat. */
const NEWTONIAN = sideView([
  preset("beam", "star", { wavelengthsNm: YELLOW, beamWidthMm: 64, rayCount: 6 }),
  preset("concave-mirror", "objective", { x: 200, curvatureMm: -300 }),
  mirror("flat", { x: 90, angleDeg: 225, lengthMm: 32, opaqueBack: true }),
  thinLens("eyepiece", 90, 30, 34, { y: 56, angleDeg: 90 }),
  preset("eye", "eye", { x: 90, y: 82, angleDeg: 90, lengthMm: 16 }),
]);

export default {
  id: "telescopes",
  syllabi: ["cbse12", "aLevel"],
  cover: telescope({ widthMm: 68 }),
  // prettier-ignore
  everyStep: { bounds: [[-62, -66], [335, 54]], marks: lensNames(46), showsReadings: false },
  steps: [
    {
      ...UNDER_HANDLE,
      id: "space-the-lenses",
      kind: "reach",
      phase: "explore",
      scheme: telescope({ apartMm: 175, widthMm: 68 }),
      controls: [slidingEyepiece([165, 225], 5)],
      figures: FOCAL_LENGTHS,
      until: LEAVES_PARALLEL,
      mistakes: EYEPIECE_MISTAKES,
    },
    {
      id: "angles",
      kind: "number",
      phase: "measure",
      scheme: telescope({}),
      readouts: [
        { value: ANGLE_IN, label: "angleIn" },
        { value: ANGLE_OUT, label: "angleAtEye" },
      ],
      value: ANGULAR_SCALE,
      within: 0.1,
      mistakes: [
        { id: "inverse", value: ["/", 1, ANGULAR_SCALE] },
        { id: "subtracted", value: ["-", ANGLE_OUT, ANGLE_IN] },
      ],
    },
    {
      id: "wider",
      kind: "choose",
      phase: "predict",
      scheme: telescope({}),
      light: "on",
      instrument: { kind: "picture", of: "eye", subject: "moon" },
      reveal: { scheme: telescope({ widthMm: 68 }) },
      right: "brighter",
      options: [
        { id: "larger", holds: [">", GAIN, 1.01] },
        { id: "brighter", holds: ["near", GAIN, 1, 0.01] },
        { id: "smaller", holds: ["<", GAIN, 0.99] },
      ],
    },
    {
      id: "why",
      kind: "choose",
      phase: "explain",
      scheme: telescope({ widthMm: 68 }),
      figures: { ...FOCAL_LENGTHS, scale: ANGULAR_SCALE },
      right: "angle",
      options: [
        { id: "rim" },
        { id: "eyepiece" },
        { id: "angle", holds: ["near", ANGULAR_SCALE, ["/", OBJECTIVE_F, EYEPIECE_F], 0.01] },
      ],
    },
    {
      ...UNDER_HANDLE,
      id: "five-times",
      kind: "reach",
      scheme: telescope({ widthMm: 68, angleDeg: 2 }),
      controls: [
        { of: "eyepiece", set: "focalLength", among: [25, 30, 50, 75], label: "eyepieceF" },
        slidingEyepiece([165, 225], 5),
      ],
      figures: { ...FOCAL_LENGTHS, apart: parameter("eyepiece", "x") },
      until: ["and", LEAVES_PARALLEL, ["near", ANGULAR_SCALE, 5, 0.01]],
      solution: [30, 180],
      mistakes: [
        { id: "ratio", when: ["not", ["near", ["/", OBJECTIVE_F, EYEPIECE_F], 5, 0.01]] },
        ...EYEPIECE_MISTAKES,
      ],
    },
    {
      id: "reflector",
      kind: "reach",
      scheme: NEWTONIAN,
      // prettier-ignore
      bounds: [[-30, -48], [235, 142]],
      marks: [
        nameAt([188, 52], "concaveMirror"),
        nameAt([40, parameter("eyepiece", "y")], "eyepiece"),
      ],
      controls: [
        { of: ["eyepiece", "eye"], set: "y", range: [50, 84], step: 2, label: "eyepieceHeight" },
      ],
      until: LEAVES_PARALLEL,
      solution: [70],
      mistakes: EYEPIECE_MISTAKES,
    },
  ],
};
