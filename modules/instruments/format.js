import { clamp, RADIANS_PER_DEGREE, roundToDigits } from "../basics/index.js";

const NOISE = 1e-9;

const withMinusSign = (text) => text.replace(/^-(?=[0.]*$)/, "").replace("-", "−");

export const formatFixed = (value, decimals) => withMinusSign(value.toFixed(decimals));

/** At least `decimals` decimals, and up to `most` where a small value needs them to show 3 digits. */
export function formatReading(value, decimals, most = decimals + 2) {
  if (!Number.isFinite(value)) return "∞";
  const size = Math.abs(roundToDigits(value, 3));
  const needed = size < NOISE ? 0 : 2 - Math.floor(Math.log10(size));
  const vanishes = size < 0.5 * 10 ** -most;
  return formatFixed(value, vanishes ? decimals : clamp(needed, decimals, most));
}

export const formatLength = (mm) => `${formatReading(mm, 2)} mm`;

export const formatAngle = (degrees, angleUnit) =>
  angleUnit === "rad"
    ? `${formatReading(degrees * RADIANS_PER_DEGREE, 4, 5)} rad`
    : `${formatReading(degrees, 2, 3)}°`;

export const formatShare = (share) => `${formatReading(100 * share, 1, 4)}%`;

/** A reading in its unit, which is "mm", "deg" or "share"; a dash when there is none. */
export function formatInUnit(value, unit, angleUnit) {
  if (value === null) return "–";
  if (unit === "deg") return formatAngle(value, angleUnit);
  return unit === "mm" ? formatLength(value) : formatShare(value);
}

/** "150.00 mm" as "150 mm", for the board, where room matters more than steady digits. */
export const withoutTrailingZeros = (text) => text.replace(/(\.\d*?[1-9])0+\b|\.0+\b/g, "$1");
