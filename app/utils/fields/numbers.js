// Numbers as people read them. Angles are kept in degrees; `angleUnit` says how they are shown.

import { RADIANS_PER_DEGREE, roundToDigits } from "../../../modules/basics/index.js";
import { formatFixed } from "../../../modules/instruments/index.js";

export const RADIAN = 1 / RADIANS_PER_DEGREE;

/** Drops the noise that binary arithmetic leaves, as in 0.1 + 0.2. */
export const tidy = (value) => roundToDigits(value, 14);

/** The size of the unit that is shown, in the unit that is kept. */
export const shownUnitSize = (unit, angleUnit) =>
  unit === "deg" && angleUnit === "rad" ? RADIAN : 1;

export function unitSymbol(unit, angleUnit) {
  if (unit !== "deg") return unit;
  return angleUnit === "rad" ? "rad" : "°";
}

/** With `decimals` it rounds. Without, a typed value keeps every digit and a computed one six. */
export function formatNumber(value, decimals) {
  if (value === null || !Number.isFinite(value)) return "∞";
  if (decimals !== undefined) return formatFixed(value, decimals);
  const wasTyped = roundToDigits(value, 11) === tidy(value);
  return String(wasTyped ? tidy(value) : roundToDigits(value, 6)).replace(/^-/, "−");
}

/** A value with its unit: "12.5 mm", "45°", "0.785 rad". */
export function formatAmount(value, unit, { angleUnit } = {}) {
  if (value === null) return "∞";
  const number = formatNumber(value / shownUnitSize(unit, angleUnit));
  const symbol = unitSymbol(unit, angleUnit);
  return symbol === "°" ? `${number}°` : `${number} ${symbol}`.trim();
}
