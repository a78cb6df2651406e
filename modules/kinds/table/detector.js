import { amount, phrase } from "../../text/index.js";
import { broken, defineKind, variety } from "../defineKind.js";
import { eyeShape, vergenceFrom } from "../eye.js";
import * as field from "../fields/types.js";
import { halfTurn } from "../flips.js";
import { plate } from "../geometry/shapes.js";
import { ROLE } from "../roles.js";

export const NORMAL_NEAR_POINT_MM = 250;

const isEye = ({ mode }) => mode === "eye";

const EYE = { optional: true, usedWhen: isEye };

function rule(props) {
  const { nearPointMm, farPointMm } = props;
  if (!isEye(props) || vergenceFrom(farPointMm) <= vergenceFrom(nearPointMm)) return null;
  return broken("nearPointMm", "nearBeyondFar", {
    near: amount(nearPointMm, "mm"),
    far: amount(farPointMm, "mm"),
  });
}

function sightOf({ nearPointMm, farPointMm }) {
  if (farPointMm !== null) return farPointMm > 0 ? "shortSighted" : "longSighted";
  return nearPointMm > NORMAL_NEAR_POINT_MM ? "oldEye" : "normalSight";
}

const modes = {
  meter: { traits: { isDetector: true } },
  eye: {
    shape: eyeShape,
    traits: { isEye: true },
    variety: (props) => variety(sightOf(props)),
    essentials: () => ["sight", "spectacles", "x", "angle"],
    flip: halfTurn,
    sample: { mode: "eye" },
  },
};

export const detector = defineKind("detector", {
  fields: {
    mode: field.choice("detectorMode", Object.keys(modes), { optional: true }),
    lengthMm: field.length("length", (props) => (isEye(props) ? 4 : 20), { optionalWhen: isEye }),
    nearPointMm: field.length("nearPoint", NORMAL_NEAR_POINT_MM, {
      ...EYE,
      min: 10,
      span: [50, 2000],
      step: 5,
    }),
    // A long-sighted eye's far point lies behind it, and is negative.
    farPointMm: field.radius("farPoint", null, {
      ...EYE,
      minMagnitude: 10,
      span: [-3000, 3000],
      step: 10,
      nullLabel: phrase("kinds:nulls.infinity"),
    }),
    spectaclesD: field.number("spectacles", 0, {
      ...EYE,
      unit: "D",
      min: -30,
      max: 30,
      span: [-8, 8],
      step: 0.25,
    }),
    readout: field.derived("readout", 0),
  },
  rule,
  role: ROLE.DETECTOR,
  shape: plate,
  traits: { takesReadings: true },
  essentials: () => ["x", "y", "angle", "length"],
  pickMode: (props) => props?.mode ?? "meter",
  modes,
});
