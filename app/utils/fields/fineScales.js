import {
  RADIANS_PER_DEGREE,
  roundToDecimals,
  withoutNoise,
} from "../../../modules/basics/index.js";

// A scale's `size` is in the field's own unit, and its `step` is one tick in the scale's.
const PLACE_SCALES = [
  { unit: "µm", size: 1e-3, step: 1 },
  { unit: "nm", size: 1e-6, step: 10 },
];
const SCALES_BY_FIELD = {
  x: PLACE_SCALES,
  y: PLACE_SCALES,
  angle: [{ unit: "mrad", size: 1e-3 / RADIANS_PER_DEGREE, step: 0.01 }],
};

const MOST_SCRUBBED_TICKS = 1000;

export const fineScalesOf = (field) => SCALES_BY_FIELD[field.id] ?? [];

/** Whether a change is too large to have come from the scale's own ruler. */
export const isJump = ({ size, step }, change) =>
  Math.abs(change) > MOST_SCRUBBED_TICKS * step * size;

/** A field measured from `origin` in a fine scale's unit, with the ways to and from its values. */
export function onFineScale(field, { unit, size, step }, origin) {
  const offsetOf = (value) => roundToDecimals((value - origin) / size, 3);
  return {
    field: { ...field, unit, step, min: offsetOf(field.min), max: offsetOf(field.max) },
    offsetOf,
    valueAt: (offset) => withoutNoise(origin + roundToDecimals(offset * size, 7)),
  };
}
