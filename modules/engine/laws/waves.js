const { abs, cos, exp, PI, sin } = Math;

const ROUNDING = 1e-6;
export const MM_PER_NM = 1e-6;

export const sinc = (x) => (abs(x) < ROUNDING ? 1 : sin(PI * x) / (PI * x));

/** The part of one slit's far pattern that lies below x lobes from its middle: the integral of sinc². */
export function slitPowerBelow(x) {
  const z = 2 * PI * x;
  if (abs(x) > 3) {
    const ripple = abs(x) < Infinity ? sin(z) / z - (2 * cos(z)) / (z * z) : 0;
    return (x > 0 ? 1 : 0) - (1 + ripple) / (PI * z);
  }
  let sum = 0;
  for (let n = 1, term = z / 2; abs(term) > 1e-12; n += 2) {
    sum += term / n;
    term *= (-z * z) / ((n + 2) * (n + 3));
  }
  return 0.5 + sum / PI;
}

/** The grating equation: the step in n·sin θ from one order to the next. */
export const orderSpacing = (wavelengthNm, pitchMm) => (wavelengthNm * MM_PER_NM) / pitchMm;

/** The field in an order of a grating whose openings are the part `open` of it. */
export const orderAmplitude = (open, order) => open * sinc(order * open);

/** The interference of `count` openings whose phases step by 2·`phase`, with a mean of 1. */
export const interferenceOfOpenings = (count, phase) =>
  abs(sin(phase)) < ROUNDING ? count : (sin(count * phase) / sin(phase)) ** 2 / count;

/** The contrast that is left between two waves whose group paths differ. */
export const visibilityAt = (differenceMm, coherenceMm) =>
  exp((-PI / 2) * (differenceMm / coherenceMm) ** 2);
