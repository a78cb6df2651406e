// Numbers as people read them. Thousands are not grouped, so no mark can be taken for another.
import { clamp, roundToDecimals, roundToDigits, withoutNoise } from "../../basics/index.js";
import { marksOf } from "./marks.js";
import { shownUnit } from "./units.js";

const NOISE = 1e-9;
const COMPUTED_DIGITS = 6;
const TYPED_DIGITS = 11;

// A reading's decimals by its symbol: the usual number, and the most that a small value may take.
const READING_DECIMALS = { "°": [2, 3], rad: [4, 5], "%": [1, 4], cm: [2, 5], nm: [0, 2] };
const OTHER_DECIMALS = [2, 4];

const written = (digits, units) =>
  digits
    .replace(/^-(?=[0.]*$)/, "")
    .replace(/^-/, "−")
    .replace(".", marksOf(units).decimalMark);

function withSymbol(number, symbol, units) {
  if (symbol === "%") return number + marksOf(units).percentSign;
  return symbol === "" || symbol === "°" ? number + symbol : `${number} ${symbol}`;
}

export const formatFixed = (value, decimals, units) => written(value.toFixed(decimals), units);

/** A typed value with every digit, and a computed one with six. Null is infinite. */
export function formatNumber(value, units) {
  if (!Number.isFinite(value)) return "∞";
  const wasTyped = roundToDigits(value, TYPED_DIGITS) === withoutNoise(value);
  return written(String(roundToDigits(value, wasTyped ? TYPED_DIGITS : COMPUTED_DIGITS)), units);
}

function formatMeasured(value, [decimals, most], units) {
  if (!Number.isFinite(value)) return "∞";
  const size = Math.abs(roundToDigits(value, 3));
  const needed = size < NOISE ? 0 : 2 - Math.floor(Math.log10(size));
  const vanishes = size < 0.5 * 10 ** -most;
  return formatFixed(value, vanishes ? decimals : clamp(needed, decimals, most), units);
}

/** At least `decimals` decimals, and up to `most` where a small value needs them to show 3 digits. */
export const formatReading = (value, decimals, most = decimals + 2) =>
  formatMeasured(value, [decimals, most]);

/** A value that was set, with its unit and no trailing zeros: "12.5 mm", "45°", "0.785398 rad". */
export function formatAmount(value, unit, units, { digits } = {}) {
  if (value === null) return "∞";
  const { symbol, size } = shownUnit(unit, units);
  const shown = digits ? roundToDigits(value / size, digits) : value / size;
  return withSymbol(formatNumber(shown, units), symbol, units);
}

/** A value as a sentence gives it: a round one whole, and any other to three digits. */
export function formatFigure(value, unit, units) {
  if (value === null) return "–";
  const tidy = roundToDigits(roundToDecimals(value, 9), 9);
  const digits = roundToDigits(tidy, 4) === tidy ? 4 : 3;
  return formatAmount(tidy, unit, units, { digits }).replaceAll(" ", "\u00a0");
}

/** A measured value, with its unit and steady decimals: "150.00 mm". Null is a dash. */
export function formatInUnit(value, unit, units) {
  if (value === null) return "–";
  const { symbol, size } = shownUnit(unit, units);
  const decimals = READING_DECIMALS[symbol] ?? OTHER_DECIMALS;
  return withSymbol(formatMeasured(value / size, decimals, units), symbol, units);
}

export const formatLength = (mm, units) => formatInUnit(mm ?? Infinity, "mm", units);

export const formatAngle = (degrees, units) => formatInUnit(degrees, "deg", units);

export const formatShare = (share) => formatInUnit(share, "share");

/** A whole number as it is written under a symbol, as in F₂. */
export const subscriptOf = (number) =>
  String(number).replace(/\d/g, (digit) => "₀₁₂₃₄₅₆₇₈₉"[digit]);

/** "150.00 mm" as "150 mm", for the board, where room matters more than steady digits. */
export const withoutTrailingZeros = (text) => text.replace(/([.,]\d*?[1-9])0+\b|[.,]0+\b/g, "$1");

/**
 * A value with its unit, for a phrase's placeholder. It is formatted when the phrase is said.
 * @typedef {{amount: number, unit: string, rounding?: 1 | -1}} Amount
 */

/** @returns {Amount} */
export const amount = (value, unit = "") => ({ amount: value, unit });

// A limit is rounded toward what it allows, so that typing it is never refused.
export const upperLimit = (value, unit) => ({ ...amount(value, unit), rounding: -1 });

export const lowerLimit = (value, unit) => ({ ...amount(value, unit), rounding: 1 });

function roundedToward(way, limit) {
  const rounded = roundToDigits(limit, COMPUTED_DIGITS);
  if ((rounded - limit) * way >= 0) return rounded;
  const lastDigit = 10 ** (Math.floor(Math.log10(Math.abs(limit))) + 1 - COMPUTED_DIGITS);
  return rounded + way * lastDigit;
}

export function sayAmount({ amount: value, unit, rounding }, units) {
  if (!rounding) return formatAmount(value, unit, units);
  const { size } = shownUnit(unit, units);
  const shown = size === 1 ? value : withoutNoise(value / size);
  return formatAmount(roundedToward(rounding, shown) * size, unit, units);
}
