import * as v from "valibot";

import { ELEMENT_LIMITS } from "../kinds/index.js";

const within = (least, most) => v.pipe(v.number(), v.minValue(least), v.maxValue(most));
const ORDINAL = v.pipe(within(1, 20), v.integer());
const COORDINATE = within(-ELEMENT_LIMITS.distanceMm, ELEMENT_LIMITS.distanceMm);

export const PLACE = v.strictTuple([COORDINATE, COORDINATE]);

/** What picks one of a source's rays. */
export const RAY_OPTIONS = {
  aim: v.optional(v.picklist(["parallel", "centre", "focal", "radial"])),
  from: v.optional(PLACE),
  through: v.optional(PLACE),
  wavelengthNm: v.optional(within(...ELEMENT_LIMITS.wavelengthNm)),
  reflectsAt: v.optional(ORDINAL),
};

/** Picks the first surface that turns the ray, such as the flat face of a semicircular block. */
export const AT_TURNING_SURFACE = { surface: "turning" };

/** What may follow the element in a quantity. */
export const OPTIONS = v.strictObject({
  ...RAY_OPTIONS,
  surface: v.optional(v.union([ORDINAL, v.literal(AT_TURNING_SURFACE.surface)])),
  order: v.optional(ORDINAL),
  atMm: v.optional(COORDINATE),
  source: v.optional(v.string()),
  element: v.optional(v.string()),
});
