import { defineKind, variety } from "../defineKind.js";
import * as field from "../fields/types.js";
import { halfTurn } from "../flips.js";
import { line } from "../geometry/curves.js";
import { flatSheet, sheet } from "../geometry/shapes.js";
import { ELEMENT_LIMITS } from "../limits.js";
import { ROLE } from "../roles.js";

function essentials({ spreadDeg, beamWidthMm }) {
  if (spreadDeg > 0) return ["colour", "angle", "spread", "rays"];
  if (beamWidthMm > 0) return ["colour", "angle", "beamWidth", "rays"];
  return ["colour", "wavelengths", "angle", "polarization"];
}

const isObject = ({ mode }) => mode === "object";
const isLamp = (props) => !isObject(props);

/** An Object at infinity has no arrow. It stands where its rays come onto the board. */
function arrow({ heightMm, atInfinity }) {
  const tipV = atInfinity ? 0 : heightMm;
  return sheet([line("sheet", [0, Math.min(0, tipV)], [0, Math.max(0, tipV)])]);
}

const modes = {
  beam: {
    variety({ spreadDeg, beamWidthMm }) {
      if (spreadDeg > 0) return variety("lamp");
      return variety(beamWidthMm > 0 ? "beam" : "singleRay");
    },
  },
  extended: {
    traits: { isExtendedSource: true },
    variety: () => variety("extendedSource"),
    essentials: () => ["beamWidth", "colour", "spread", "x"],
    sample: { mode: "extended", beamWidthMm: 10, spreadDeg: 10, rayCount: 10 },
  },
  object: {
    shape: arrow,
    traits: { isObject: true },
    variety: ({ atInfinity }) => variety(atInfinity ? "distantObject" : "object"),
    essentials: ({ atInfinity }) => [
      "x",
      atInfinity ? "angularSize" : "height",
      "objectRays",
      "atInfinity",
    ],
    sample: { mode: "object" },
  },
  rayBox: {
    variety: () => variety("rayBox"),
    essentials: () => ["angle", "colour", "y"],
    sample: { mode: "rayBox" },
  },
};

export const source = defineKind("source", {
  fields: {
    wavelengthsNm: field.wavelengths("wavelengths", [550]),
    rayCount: field.count("rays", 1, {
      max: ELEMENT_LIMITS.raysPerSource,
      usedWhen: (props) => isLamp(props) || props.objectRays === "fan",
    }),
    spreadDeg: field.angle("spread", 0, { min: 0, max: 360, span: [0, 360], usedWhen: isLamp }),
    beamWidthMm: field.length("beamWidth", 0, {
      optional: true,
      min: 0,
      span: [0, 150],
      usedWhen: isLamp,
    }),
    heightMm: field.length("height", 20, {
      optional: true,
      min: -ELEMENT_LIMITS.distanceMm,
      span: [-100, 100],
      usedWhen: (props) => isObject(props) && !props.atInfinity,
    }),
    objectRays: field.choice("objectRays", ["principal", "fan"], {
      optional: true,
      usedWhen: isObject,
    }),
    atInfinity: field.toggle("atInfinity", false, { optional: true, usedWhen: isObject }),
    angularSizeDeg: field.angle("angularSize", 10, {
      optional: true,
      min: -80,
      max: 80,
      span: [-20, 20],
      step: 0.1,
      usedWhen: (props) => isObject(props) && props.atInfinity,
    }),
    polarization: field.choice("polarization", ["none", "linear", "circular"]),
    polAngleDeg: field.angle("polarizationAngle", 0, {
      span: [0, 180],
      usedWhen: (props) => props.polarization === "linear",
    }),
    mode: field.choice("sourceMode", Object.keys(modes), { optional: true }),
    power: field.number("power", 1, {
      optional: true,
      min: 0.000001,
      max: 1_000_000,
      span: [0.05, 4],
      step: 0.05,
    }),
    coherenceMm: field.length("coherenceLength", 0.2, {
      optional: true,
      min: 0.0001,
      span: [0.001, 20],
      step: 0.01,
    }),
  },
  role: ROLE.SOURCE,
  shape: ({ beamWidthMm }) => flatSheet(beamWidthMm),
  traits: { isSource: true },
  essentials,
  flip: halfTurn,
  pickMode: ({ mode }) => mode,
  modes,
});
