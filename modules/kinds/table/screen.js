import { defineKind } from "../defineKind.js";
import * as field from "../fields/types.js";
import { plate } from "../geometry/shapes.js";
import { ROLE } from "../roles.js";

export const screen = defineKind("screen", {
  fields: { lengthMm: field.length("length", 60) },
  role: ROLE.SCREEN,
  shape: plate,
  traits: { takesReadings: true, isScreen: true },
  essentials: () => ["x", "y", "angle", "length"],
});
