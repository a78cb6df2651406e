// The arithmetic of a ticked ruler. Values and steps are in the unit that the field is kept in.

import { clamp, roundToDecimals } from "../../../modules/basics/index.js";
import { shownUnitSize, tidy } from "./numbers.js";

const powerOfTenUpTo = (value) => Number(`1e${Math.floor(Math.log10(value))}`);

/** What one tick is worth. A size far from the usual, like a grating's pitch, gets its own step. */
export function tickStep(field, value, angleUnit) {
  const unitSize = shownUnitSize(field.unit, angleUnit);
  if (unitSize !== 1) return powerOfTenUpTo((2 * field.step) / unitSize) * unitSize;
  const isSize = field.unit === "mm" && (field.min > 0 || field.minMagnitude > 0);
  if (!isSize || value === null) return field.step;
  const size = Math.abs(value);
  if (size < 2 * field.step) return powerOfTenUpTo(size / 10);
  return size > 400 * field.step ? powerOfTenUpTo(size / 40) : field.step;
}

export function fineStep(field, value, angleUnit) {
  if (field.integer) return 1;
  const unitSize = shownUnitSize(field.unit, angleUnit);
  return powerOfTenUpTo(tickStep(field, value, angleUnit) / unitSize / 2) * unitSize;
}

/** `value` moved by `amount`. From infinity, it comes in at the far end of the field's span. */
export function nudged(field, value, amount) {
  if (value === null) return field.span[amount < 0 ? 1 : 0];
  const sum = value + amount;
  const isZero = Math.abs(sum) < Math.abs(amount) * 1e-9;
  return clamp(isZero ? 0 : tidy(sum), field.min, field.max);
}

/** The value of the tick that lies `ticks` away. A value between ticks comes onto one. */
export function ticked(field, value, ticks, step) {
  if (ticks === 0) return value;
  const place = roundToDecimals((value ?? nudged(field, null, ticks)) / step, 6);
  const from = ticks > 0 ? Math.floor(place) : Math.ceil(place);
  return clamp(tidy((from + ticks) * step), field.min, field.max);
}
