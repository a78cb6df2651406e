import { amountBetween, parameter } from "../parts.js";
import {
  ANGULAR_SCALE,
  distant,
  eyeBench,
  EYEPIECE_F,
  inMetres,
  lensNames,
  microscope,
  MODEL_EYE_MARKS,
  modelEye,
  NEAR_POINT,
  objectAt,
  OBJECTIVE_F,
  OBJECTIVE_SCALE,
  SPECTACLES,
  telescope,
} from "./bench.js";

const dioptresOf = (length) => ["D", ["/", 1000, length]];

/** The spectacles must make up the power that the bare eye lacks. */
const prescription = (objectMm, sight, spectaclesD) => ({
  kind: "number",
  scheme: eyeBench(objectMm, sight),
  // prettier-ignore
  bounds: [[-275, -62], [90, 44]],
  reveal: { scheme: eyeBench(objectMm, { ...sight, spectaclesD }) },
  value: ["before", ["focusError", "eye"]],
});

const unlit = (scheme) => ({ kind: "number", scheme, light: "off", marks: lensNames(54) });

function someTelescope(random) {
  const eyepieceMm = random.pick([20, 25, 30, 40]);
  const objectiveMm = eyepieceMm * amountBetween(random, 4, 9, 1);
  return unlit(telescope({ objectiveMm, eyepieceMm, widthMm: 68, angleDeg: 1 }));
}

const TELESCOPE_FIGURES = {
  objective: OBJECTIVE_F,
  eyepiece: EYEPIECE_F,
  scale: ANGULAR_SCALE,
  apart: parameter("eyepiece", "x"),
};

export default {
  "short-sight": (random) => {
    const farPointMm = random.pick([200, 250, 400, 500, 800, 1250, 2000]);
    const far = parameter("eye", "farPoint");
    return {
      ...prescription(Infinity, { nearPointMm: 120, farPointMm }, -1000 / farPointMm),
      figures: { far, metres: inMetres(far), power: SPECTACLES },
      mistakes: [
        { id: "converging", value: ["-", SPECTACLES] },
        { id: "focalLength", value: ["-", inMetres(far)] },
      ],
    };
  },

  "which-spectacles": (random) => {
    const object = random.pick([objectAt(-145, distant(3)), objectAt(-150, { heightMm: 12 })]);
    const imageX = ["imageX", "lens"];
    const isShort = object.props.atInfinity;
    return {
      kind: "choose",
      scheme: modelEye(amountBetween(random, 42, 50, 2), object),
      bounds: [[-160, -44], [20, 46]], // prettier-ignore
      marks: MODEL_EYE_MARKS,
      showsReadings: false,
      right: isShort ? "shortDiverging" : "longConverging",
      options: [
        { id: "shortConverging" },
        { id: "shortDiverging", holds: ["<", imageX, 0] },
        { id: "longConverging", holds: [">", imageX, 0] },
        { id: "longDiverging" },
      ],
    };
  },

  "long-sight": (random) => {
    const nearPointMm = random.pick([400, 625, 800, 1000, 1250, 2000]);
    const near = parameter("eye", "nearPoint");
    const [needed, own] = [NEAR_POINT, near].map(dioptresOf);
    return {
      ...prescription(250, { nearPointMm, farPointMm: -500 }, 4 - 1000 / nearPointMm),
      figures: { near, book: NEAR_POINT, metres: inMetres(near), needed, own, power: SPECTACLES },
      mistakes: [
        { id: "diverging", value: ["-", SPECTACLES] },
        { id: "added", value: ["+", needed, own] },
      ],
    };
  },

  "microscope-magnification": (random) => {
    const [objectiveMm, scale] = [random.pick([12, 15, 18]), amountBetween(random, 3, 6, 1)];
    const eyepieceMm = random.pick([25, 50]);
    const imageMm = objectiveMm * (scale + 1);
    const second = ["/", NEAR_POINT, EYEPIECE_F];
    const layout = { objectMm: imageMm / scale, apartMm: imageMm + eyepieceMm };
    return {
      ...unlit(microscope({ ...layout, heightMm: 2, objectiveMm, eyepieceMm })),
      figures: {
        first: OBJECTIVE_SCALE,
        second,
        f: EYEPIECE_F,
        near: NEAR_POINT,
        answer: ANGULAR_SCALE,
      },
      value: ANGULAR_SCALE,
      mistakes: [
        { id: "added", value: ["+", OBJECTIVE_SCALE, second] },
        { id: "eyepiece", value: second },
      ],
    };
  },

  "telescope-magnification": (random) => ({
    ...someTelescope(random),
    figures: TELESCOPE_FIGURES,
    value: ANGULAR_SCALE,
    mistakes: [
      { id: "length", value: ["/", TELESCOPE_FIGURES.apart, EYEPIECE_F] },
      { id: "inverse", value: ["/", 1, ANGULAR_SCALE] },
    ],
  }),

  "telescope-length": (random) => ({
    ...someTelescope(random),
    figures: TELESCOPE_FIGURES,
    value: TELESCOPE_FIGURES.apart,
    mistakes: [
      { id: "objective", value: OBJECTIVE_F },
      { id: "subtracted", value: ["-", OBJECTIVE_F, EYEPIECE_F] },
    ],
  }),
};

export const taughtIn = {
  "short-and-long-sight": ["short-sight", "which-spectacles", "long-sight"],
  microscope: ["microscope-magnification"],
  telescopes: ["telescope-magnification", "telescope-length"],
};
