export const MM_PER_METRE = 1000;

export const clamp = (value, least, most) => Math.min(most, Math.max(least, value));

/** Halfway between the least of some numbers and the greatest. */
export const midRange = (values) => (Math.min(...values) + Math.max(...values)) / 2;

/** What is left of `value` after the nearest multiple of `period`. */
export const remainder = (value, period) => value - period * Math.round(value / period);

/** Read from text, since `10 ** -5` is not exact in every engine. */
export const powerOfTenUpTo = (value) => Number(`1e${Math.floor(Math.log10(value))}`);

// Adding zero turns −0 into 0.
export const roundToDecimals = (value, decimals) => Number(value.toFixed(decimals)) + 0;

/** To so many significant digits. */
export const roundToDigits = (value, digits) => Number(value.toPrecision(digits)) + 0;

/** Drops the noise that binary arithmetic leaves, as in 0.1 + 0.2. */
export const withoutNoise = (value) => roundToDigits(value, 14);

/** The nearest multiple of `step`, without the noise that multiplying leaves. */
export const roundTo = (value, step) => roundToDecimals(Math.round(value / step) * step, 8);
