import { defineKind } from "../defineKind.js";
import * as field from "../fields/types.js";
import { plate } from "../geometry/shapes.js";
import { ROLE } from "../roles.js";

export const detector = defineKind("detector", {
  fields: { lengthMm: field.length("length", 20), readout: field.derived("readout", 0) },
  role: ROLE.DETECTOR,
  shape: plate,
  traits: { takesReadings: true, isDetector: true },
  essentials: () => ["x", "y", "angle", "length"],
  modes: { meter: {} },
});
