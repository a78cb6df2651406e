import { WITH_IMAGE } from "../lenses/bench.js";
import { ringAt } from "../marks.js";
import { parameter, preset } from "../parts.js";
import {
  ANGULAR_SCALE,
  EYEPIECE_F,
  EYEPIECE_MISTAKES,
  LEAVES_PARALLEL,
  lensNames,
  microscope,
  NEAR_POINT,
  objectAt,
  OBJECTIVE_SCALE,
  sideView,
  slidingEyepiece,
  thinLens,
} from "./bench.js";

const LAYOUT = { objectMm: 24, heightMm: 5, objectiveMm: 18, eyepieceMm: 50, apartMm: 112 };
const STRONGER = { objectMm: 20, heightMm: 2, objectiveMm: 16, eyepieceMm: 50, apartMm: 130 };

const HEIGHT = parameter("object", "height");
const EYEPIECE_SCALE = ["magnification", "eyepiece"];
const TOTAL = ["totalMagnification", "object"];
const IS_SHARP = ["seesSharply", "eye"];
const angleOf = (height, distance) => ["atan", ["abs", ["/", height, distance]]];
const UNAIDED_ANGLE = angleOf(HEIGHT, NEAR_POINT);

const FIRST_IMAGE = ["imageX", "imageY"].map((name) => [name, "objective"]);

const LETTER = { kind: "picture", of: "eye", subject: "letter", isHeld: false };
// prettier-ignore
const WHOLE = { bounds: [[-110, -92], [245, 62]], marks: lensNames(54) };
// prettier-ignore
const CLOSE = { ...WHOLE, bounds: [[-50, -74], [265, 62]] };

const objectiveAlone = (overlays) =>
  sideView(
    [objectAt(-24, { heightMm: 5, objectRays: "principal" }), thinLens("objective", 0, 18, 36)],
    { axis: true, ...overlays },
  );

export default {
  id: "microscope",
  syllabi: ["cbse12", "aLevel"],
  cover: microscope({ ...LAYOUT, apartMm: 122 }),
  everyStep: { showsReadings: false },
  steps: [
    {
      id: "eye-alone",
      kind: "reach",
      phase: "explore",
      scheme: sideView([objectAt(-350, { heightMm: 5 }), preset("eye", "eye")]),
      // prettier-ignore
      bounds: [[-370, -60], [70, 40]],
      controls: [{ of: "object", set: "distance", range: [50, 350], step: 25, label: "fromEye" }],
      readouts: [{ value: angleOf(HEIGHT, parameter("object", "x")), label: "angleAtEye" }],
      figures: { near: NEAR_POINT, angle: UNAIDED_ANGLE },
      until: ["near", ["apparentDistance", "eye"], NEAR_POINT, 5],
      mistakes: [
        { id: "blurred", when: ["not", IS_SHARP] },
        { id: "closer", when: IS_SHARP },
      ],
    },
    {
      id: "first-image",
      kind: "draw",
      phase: "explore",
      scheme: objectiveAlone(),
      // prettier-ignore
      bounds: [[-40, -30], [86, 24]],
      light: "off",
      reveal: { scheme: objectiveAlone(WITH_IMAGE) },
      figures: { first: OBJECTIVE_SCALE },
      parts: [
        { id: "parallel", kind: "ray", of: "object", aim: "parallel" },
        { id: "centre", kind: "ray", of: "object", aim: "centre" },
        { id: "image", kind: "image", of: "objective" },
      ],
    },
    {
      ...WHOLE,
      id: "add-an-eyepiece",
      kind: "choose",
      phase: "predict",
      scheme: microscope(LAYOUT),
      // The images have no captions yet, since those would answer the next step.
      reveal: { instrument: LETTER, marks: [...WHOLE.marks, ringAt(FIRST_IMAGE)] },
      figures: { f: EYEPIECE_F, away: ["-", parameter("eyepiece", "x"), parameter("object", "x")] },
      right: "inverted",
      options: [
        { id: "blur", holds: ["not", IS_SHARP] },
        { id: "upright", holds: [">", TOTAL, 1] },
        { id: "inverted", holds: ["and", IS_SHARP, ["<", TOTAL, -1]] },
      ],
    },
    {
      ...WHOLE,
      id: "total",
      kind: "number",
      phase: "predict",
      scheme: microscope(LAYOUT, WITH_IMAGE),
      figures: { first: OBJECTIVE_SCALE, second: EYEPIECE_SCALE, total: ["abs", TOTAL] },
      value: ["abs", TOTAL],
      mistakes: [
        { id: "added", value: ["+", OBJECTIVE_SCALE, EYEPIECE_SCALE] },
        { id: "eyepiece", value: EYEPIECE_SCALE },
      ],
    },
    {
      ...WHOLE,
      id: "why",
      kind: "choose",
      phase: "explain",
      scheme: microscope(LAYOUT, WITH_IMAGE),
      figures: {
        height: HEIGHT,
        middle: ["abs", ["imageHeight", "objective"]],
        last: ["abs", ["imageHeight", "eyepiece"]],
      },
      right: "image",
      options: [
        { id: "image", holds: ["<", ["objectDistance", "eyepiece"], EYEPIECE_F] },
        { id: "object" },
        { id: "light" },
      ],
    },
    {
      ...CLOSE,
      id: "place-the-eyepiece",
      kind: "reach",
      scheme: microscope({ ...STRONGER, apartMm: 110 }),
      controls: [slidingEyepiece([100, 140], 2)],
      figures: { f: EYEPIECE_F },
      until: LEAVES_PARALLEL,
      mistakes: EYEPIECE_MISTAKES,
    },
    {
      ...CLOSE,
      id: "angles",
      kind: "number",
      scheme: microscope(STRONGER),
      figures: {
        alone: UNAIDED_ANGLE,
        aided: angleOf(["imageHeight", "objective"], EYEPIECE_F),
        first: OBJECTIVE_SCALE,
        near: NEAR_POINT,
        f: EYEPIECE_F,
        answer: ANGULAR_SCALE,
      },
      value: ANGULAR_SCALE,
      mistakes: [{ id: "inverse", value: ["/", 1, ANGULAR_SCALE] }],
    },
  ],
};
