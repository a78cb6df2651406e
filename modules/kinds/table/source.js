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
  },
  role: ROLE.SOURCE,
  shape: ({ beamWidthMm }) => flatSheet(beamWidthMm),
  traits: { isSource: true },
  essentials,
  flip: halfTurn,
  modes: { beam: {} },
  variety({ spreadDeg, beamWidthMm }) {
    if (spreadDeg > 0) return variety("lamp");
    return variety(beamWidthMm > 0 ? "beam" : "singleRay");
  },
});
