import { WITH_IMAGE } from "../lenses/bench.js";
import { nameAt } from "../marks.js";
import { parameter, preset } from "../parts.js";
import {
  distant,
  eyeBench,
  inMetres,
  MODEL_EYE_MARKS,
  modelEye,
  NEAR_POINT,
  objectAt,
  sideView,
  slidingObject,
  SPECTACLES,
  thinLens,
} from "./bench.js";

const SHORT_SIGHT = { nearPointMm: 150, farPointMm: 400 };

const OWN_NEAR_POINT = parameter("eye", "nearPoint");
const FAR_POINT = parameter("eye", "farPoint");
const IS_SHARP = ["seesSharply", "eye"];
const EFFORT = ["accommodation", "eye"];
const IS_RELAXED = ["and", IS_SHARP, ["<", EFFORT, 0.1]];
const BLURRED = { id: "blurred", when: ["not", IS_SHARP] };
const CHART = { kind: "picture", of: "eye", subject: "eyeChart", isHeld: false };

const MEETS_ON_RETINA = ["near", ["imageX", "lens"], 0, 1];
const TRIAL_POWER = parameter("spectacles", "lensPower");

// prettier-ignore
const MODEL = { bounds: [[-160, -44], [20, 46]], marks: MODEL_EYE_MARKS };
const WITH_SPECTACLES = [...MODEL_EYE_MARKS, nameAt([-88, -34], "spectacles")];
const trialLens = (focalMm) => thinLens("spectacles", -80, focalMm, 32);
const TREE = objectAt(-145, distant(3));

export default {
  id: "short-and-long-sight",
  syllabi: ["gcse", "cbse10"],
  cover: eyeBench(120, { ...SHORT_SIGHT, nearPointMm: 90, spectaclesD: -2.5 }),
  everyStep: { showsReadings: false },
  steps: [
    {
      id: "near-point",
      kind: "reach",
      phase: "explore",
      scheme: eyeBench(400),
      // prettier-ignore
      bounds: [[-420, -80], [70, 50]],
      instrument: CHART,
      controls: [slidingObject([100, 400], 25)],
      figures: { near: NEAR_POINT },
      until: ["and", IS_SHARP, [">", EFFORT, 3.9]],
      solution: [250],
      mistakes: [BLURRED, { id: "closer", when: IS_SHARP }],
    },
    {
      id: "far-point",
      kind: "reach",
      phase: "measure",
      scheme: eyeBench(200, SHORT_SIGHT),
      // prettier-ignore
      bounds: [[-680, -110], [80, 60]],
      instrument: CHART,
      controls: [slidingObject([150, 650], 50)],
      figures: { far: FAR_POINT },
      until: IS_RELAXED,
      solution: [400],
      mistakes: [BLURRED, { id: "further", when: IS_SHARP }],
    },
    {
      ...MODEL,
      id: "which-lens",
      kind: "choose",
      phase: "predict",
      scheme: modelEye(45, TREE),
      light: "on",
      reveal: { scheme: modelEye(45, TREE, trialLens(-160)), marks: WITH_SPECTACLES },
      right: "diverging",
      options: [
        { id: "converging", holds: ["and", MEETS_ON_RETINA, [">", TRIAL_POWER, 0]] },
        { id: "diverging", holds: ["and", MEETS_ON_RETINA, ["<", TRIAL_POWER, 0]] },
        { id: "either" },
      ],
    },
    {
      id: "eye-test",
      kind: "reach",
      phase: "measure",
      scheme: eyeBench(Infinity, SHORT_SIGHT),
      // prettier-ignore
      bounds: [[-275, -62], [90, 44]],
      instrument: CHART,
      controls: [{ of: "eye", set: "spectacles", range: [-5, 5], step: 0.5, label: "power" }],
      figures: { far: FAR_POINT, metres: inMetres(FAR_POINT), power: SPECTACLES },
      until: IS_RELAXED,
      solution: [-2.5],
      mistakes: [
        { id: "converging", when: [">", SPECTACLES, 0] },
        BLURRED,
        { id: "strong", when: IS_SHARP },
      ],
    },
    {
      id: "why",
      kind: "choose",
      phase: "explain",
      scheme: sideView(
        [
          objectAt(-640, { heightMm: 100, rayCount: 3 }),
          thinLens("spectacles", -40, -400, 70),
          preset("eye", "eye", { lengthMm: 30, ...SHORT_SIGHT }),
        ],
        WITH_IMAGE,
      ),
      // prettier-ignore
      bounds: [[-690, -120], [100, 160]],
      right: "nearer",
      options: [
        { id: "magnify", holds: [">", ["magnification", "spectacles"], 1] },
        { id: "brighten" },
        { id: "nearer", holds: ["<", ["apparentDistance", "eye"], FAR_POINT] },
      ],
    },
    {
      ...MODEL,
      id: "long-sight",
      kind: "reach",
      scheme: modelEye(45, objectAt(-150, { heightMm: 12 }), trialLens(-250)),
      marks: WITH_SPECTACLES,
      controls: [{ of: "spectacles", set: "lensPower", among: [-8, -4, 4, 8], label: "power" }],
      until: MEETS_ON_RETINA,
      mistakes: [
        { id: "diverging", when: ["<", TRIAL_POWER, 0] },
        { id: "weak", when: [">", TRIAL_POWER, 0] },
      ],
    },
    {
      id: "reading",
      kind: "reach",
      scheme: eyeBench(250, { nearPointMm: 500, farPointMm: -500 }),
      // prettier-ignore
      bounds: [[-275, -62], [90, 44]],
      instrument: CHART,
      controls: [{ of: "eye", set: "spectacles", range: [-5, 5], step: 0.5, label: "power" }],
      figures: {
        near: OWN_NEAR_POINT,
        metres: inMetres(OWN_NEAR_POINT),
        book: NEAR_POINT,
        power: SPECTACLES,
      },
      until: ["and", IS_SHARP, [">", EFFORT, 3.9]],
      solution: [2],
      mistakes: [BLURRED, { id: "strong", when: IS_SHARP }],
    },
  ],
};
