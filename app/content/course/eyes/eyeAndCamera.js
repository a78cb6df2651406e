import { nameAt, ringAt, rulerAlong } from "../marks.js";
import { parameter, screen } from "../parts.js";
import { distant, MODEL_EYE_MARKS, modelEye, objectAt, sideView, thinLens } from "./bench.js";

// The sensor and the retina both stand at the origin.
const IMAGE_X = ["imageX", "lens"];
const IS_SHARP = ["near", IMAGE_X, 0, 1.2];
const IS_IN_FRONT = ["<", IMAGE_X, -1.2];
const IS_BEHIND = [">", IMAGE_X, 1.2];
const BLURS = [
  { id: "inFront", when: IS_IN_FRONT },
  { id: "behind", when: IS_BEHIND },
];

const FOCAL_LENGTH = parameter("lens", "focalLength");
const PUPIL = parameter("pupil", "slitWidth");
const hasFallen = (value) => ["<", value, ["before", value]];

const camera = (objectX, lensX) =>
  sideView([
    objectAt(objectX),
    thinLens("lens", lensX, 36, 44),
    screen("sensor", { lengthMm: 44 }),
  ]);
const candle = (x) => objectAt(x, { heightMm: 12, rayCount: 7 });
const pictureOn = (of) => ({ kind: "picture", of, subject: "candle" });

const CAMERA_MARKS = [nameAt([-4, 32], "sensor")];
// prettier-ignore
const CAMERA = { bounds: [[-235, -44], [20, 42]], marks: CAMERA_MARKS };
// prettier-ignore
const EYE = { bounds: [[-135, -38], [20, 46]], marks: MODEL_EYE_MARKS };

const FOCUSING_THE_CAMERA = {
  ...CAMERA,
  kind: "reach",
  instrument: pictureOn("sensor"),
  controls: [{ of: "lens", set: "distance", range: [36, 64], label: "lensToSensor" }],
  until: IS_SHARP,
  mistakes: BLURS,
};

const reshaping = (range) => ({ of: "lens", set: "focalLength", range, step: 1 });

export default {
  id: "eye-and-camera",
  syllabi: ["gcse", "cbse10"],
  cover: modelEye(30, candle(-120)),
  everyStep: { showsReadings: false },
  steps: [
    {
      ...FOCUSING_THE_CAMERA,
      id: "focus",
      phase: "explore",
      scheme: camera(-225, -56),
      solution: [45],
    },
    {
      ...CAMERA,
      id: "come-closer",
      kind: "choose",
      phase: "predict",
      scheme: camera(-225, -45),
      marks: [...CAMERA_MARKS, ringAt([-162, 0])],
      reveal: { scheme: camera(-162, -45), instrument: { ...pictureOn("sensor"), isHeld: false } },
      options: [
        { id: "inFront", holds: IS_IN_FRONT },
        { id: "on", holds: IS_SHARP },
        { id: "behind", holds: IS_BEHIND },
      ],
    },
    {
      ...FOCUSING_THE_CAMERA,
      id: "refocus",
      phase: "observe",
      scheme: camera(-162, -45),
      solution: [54],
    },
    {
      ...EYE,
      id: "in-the-eye",
      kind: "choose",
      phase: "predict",
      // prettier-ignore
      bounds: [[-250, -44], [20, 46]],
      scheme: modelEye(45, candle(-240)),
      light: "on",
      marks: [...MODEL_EYE_MARKS, ringAt([-120, 0])],
      reveal: { scheme: modelEye(30, candle(-120)) },
      right: "shape",
      options: [
        { id: "moves", holds: hasFallen(parameter("lens", "x")) },
        { id: "shape", holds: ["and", IS_SHARP, hasFallen(FOCAL_LENGTH)] },
        { id: "pupil", holds: hasFallen(PUPIL) },
      ],
    },
    {
      ...EYE,
      id: "accommodate",
      kind: "reach",
      phase: "observe",
      scheme: modelEye(38, candle(-120)),
      controls: [
        { of: "pupil", set: "slitWidth", range: [12, 30], step: 2, label: "pupilWidth" },
        reshaping([27, 45]),
      ],
      until: IS_SHARP,
      solution: [30, 30],
      mistakes: [
        { id: "pupil", when: ["and", hasFallen(PUPIL), ["not", hasFallen(FOCAL_LENGTH)]] },
        ...BLURS,
      ],
    },
    {
      ...EYE,
      id: "why",
      kind: "choose",
      phase: "explain",
      scheme: modelEye(30, candle(-120)),
      right: "diverge",
      options: [{ id: "diverge" }, { id: "brighter" }, { id: "larger" }],
    },
    {
      ...EYE,
      id: "look-up",
      kind: "reach",
      // prettier-ignore
      bounds: [[-135, -56], [20, 46]],
      scheme: modelEye(45, objectAt(-120, distant(4))),
      light: "incident",
      marks: [...MODEL_EYE_MARKS, rulerAlong([-60, -42], [0, -42])],
      controls: [{ ...reshaping([30, 75]), step: 5 }],
      until: IS_SHARP,
      mistakes: BLURS,
    },
  ],
};
