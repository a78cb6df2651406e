// The arithmetic of a ticked ruler. Values and steps are in the unit that the field is kept in.

import {
  clamp,
  powerOfTenUpTo,
  roundToDecimals,
  withoutNoise,
} from "../../../modules/basics/index.js";
import { isLength, shownUnit } from "../../../modules/text/index.js";

/** What one tick is worth. A size far from the usual, like a grating's pitch, gets its own step. */
export function tickStep(field, value, units) {
  const unitSize = shownUnit(field.unit, units).size;
  if (!Number.isInteger(withoutNoise(Math.log10(unitSize))))
    return powerOfTenUpTo((2 * field.step) / unitSize) * unitSize;
  const isSize = isLength(field.unit) && (field.min > 0 || field.minMagnitude > 0);
  if (!isSize || value === null) return field.step;
  const size = Math.abs(value);
  if (size < 2 * field.step) return powerOfTenUpTo(size / 10);
  return size > 400 * field.step ? powerOfTenUpTo(size / 40) : field.step;
}

export function fineStep(field, value, units) {
  if (field.integer) return 1;
  const unitSize = shownUnit(field.unit, units).size;
  return powerOfTenUpTo(tickStep(field, value, units) / unitSize / 2) * unitSize;
}

/** `value` moved by `amount`. From infinity, it comes in at the far end of the field's span. */
export function nudged(field, value, amount) {
  if (value === null) return field.span[amount < 0 ? 1 : 0];
  const sum = value + amount;
  const isZero = Math.abs(sum) < Math.abs(amount) * 1e-9;
  return clamp(isZero ? 0 : withoutNoise(sum), field.min, field.max);
}

/** The value of the tick that lies `ticks` away. A value between ticks comes onto one. */
export function ticked(field, value, ticks, step) {
  if (ticks === 0) return value;
  const place = roundToDecimals((value ?? nudged(field, null, ticks)) / step, 6);
  const from = ticks > 0 ? Math.floor(place) : Math.ceil(place);
  return clamp(withoutNoise((from + ticks) * step), field.min, field.max);
}
