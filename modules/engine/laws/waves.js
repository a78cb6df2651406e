const { abs, exp, PI, sin } = Math;

const ROUNDING = 1e-6;
export const MM_PER_NM = 1e-6;

export const sinc = (x) => (abs(x) < ROUNDING ? 1 : sin(PI * x) / (PI * x));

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
