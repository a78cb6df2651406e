import { defineKind, variety } from "../defineKind.js";
import * as field from "../fields/types.js";
import { halfTurn } from "../flips.js";
import { flatSheet } from "../geometry/shapes.js";
import { ELEMENT_LIMITS } from "../limits.js";
import { ROLE } from "../roles.js";

function essentials({ spreadDeg, beamWidthMm }) {
  if (spreadDeg > 0) return ["colour", "angle", "spread", "rays"];
  if (beamWidthMm > 0) return ["colour", "angle", "beamWidth", "rays"];
  return ["colour", "wavelengths", "angle", "polarization"];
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
};

export const source = defineKind("source", {
  fields: {
    wavelengthsNm: field.wavelengths("wavelengths", [550]),
    rayCount: field.count("rays", 1, { max: ELEMENT_LIMITS.raysPerSource }),
    spreadDeg: field.angle("spread", 0, { min: 0, max: 360, span: [0, 360] }),
    beamWidthMm: field.length("beamWidth", 0, { optional: true, min: 0, span: [0, 150] }),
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
