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

/** What may follow the element in a quantity. */
export const OPTIONS = v.strictObject({
  ...RAY_OPTIONS,
  surface: v.optional(ORDINAL),
  order: v.optional(ORDINAL),
  atMm: v.optional(COORDINATE),
  source: v.optional(v.string()),
  element: v.optional(v.string()),
});
