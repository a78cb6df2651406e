/**
 * How closely one family of rays is followed. Powers are parts of the family's own.
 * @typedef {object} Fineness
 * @property {number} intervals  the tubes that it starts with
 * @property {number} tolerance  a tube with less power is not split
 * @property {number} faintest  dimmer beams are pooled, and a few of them stand in for the rest
 * @property {number} mostStandIns  with none, dimmer beams are dropped
 * @property {number} faintestEcho  the same limit between partial mirrors, where fields add up
 * @property {number} directReflections  the partial reflections at glass that direct light may have
 * @property {number} glassReflections  light that has had more is dropped
 * @property {number} bounces
 * @property {number} ofReading  the part of the light that has landed which the reading can do without
 */

const SOURCE = {
  intervals: 16,
  tolerance: 1e-5,
  faintest: 1e-4,
  mostStandIns: 200,
  faintestEcho: 1e-10,
  directReflections: 1,
  glassReflections: Infinity,
  bounces: 2000,
  ofReading: 0,
};

const SLICE = {
  ...SOURCE,
  intervals: 8,
  tolerance: 2e-4,
  faintest: 1e-3,
  mostStandIns: 24,
  directReflections: 0,
};

const SPREAD = { ...SLICE, intervals: 12, faintestEcho: SLICE.faintest, bounces: 40 };

const COARSE = { tolerance: 2e-3, faintest: 1e-2, mostStandIns: 8 };

const COARSE_SPREAD = { ...SPREAD, ...COARSE, faintestEcho: COARSE.faintest, bounces: 20 };

/** `work` is counted in traced segments, and other effort in segments of equal cost. */
export const FINAL = {
  work: 500_000,
  slices: 32,
  mostSlices: 160,
  source: SOURCE,
  slice: SLICE,
  spread: SPREAD,
  lateSpread: COARSE_SPREAD,
};

/** A screen's power alone, with no spot or pattern, needs fewer rays. */
export const POWER = {
  ...FINAL,
  slices: 16,
  source: { ...SOURCE, intervals: 8, tolerance: 4e-5, ofReading: 5e-4 },
  slice: { ...SLICE, ofReading: 5e-4 },
};

export const DRAFT = {
  work: 30_000,
  slices: 8,
  mostSlices: 8,
  source: { ...SOURCE, tolerance: 1e-4, faintest: 1e-3, mostStandIns: 24, faintestEcho: 1e-8 },
  slice: { ...SLICE, ...COARSE, faintestEcho: 1e-8 },
  spread: COARSE_SPREAD,
};

/** For a family that only has to find where its bright light goes. */
export const SCOUT = {
  ...SOURCE,
  intervals: 2,
  tolerance: 0.03,
  faintest: 2e-4,
  faintestEcho: 1,
  glassReflections: 1,
  mostStandIns: 0,
};

export const coarser = (fineness) => ({
  ...fineness,
  tolerance: 2 * fineness.tolerance,
  faintest: 2 * fineness.faintest,
});

/** The least that still takes light to where most of it goes. */
export const hurried = (fineness) => ({
  ...fineness,
  tolerance: 0.02,
  faintest: 0.2,
  faintestEcho: 0.2,
  mostStandIns: Math.min(fineness.mostStandIns, COARSE.mostStandIns),
  directReflections: -1,
});

const ROUGH = { ...hurried(DRAFT.spread), intervals: 8 };

/** With nothing to read and nothing to paint, only the account of the power is wanted. */
export const ACCOUNT = {
  ...DRAFT,
  source: { ...ROUGH, bounces: 500 },
  slice: ROUGH,
  spread: ROUGH,
};
