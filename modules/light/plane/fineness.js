import { RADIANS_PER_DEGREE } from "../../basics/index.js";

/**
 * A Fineness for pictures, which keeps every strip. It drops faint beams, since one that stood in for
 * others would be seen as a streak.
 * @typedef {object} PlaneFineness
 * @property {number} widestTurn  the angle between the rays of a tube, and between its end faces
 * @property {number} widestBulge  how far in angle a tube's middle ray may be from its middle
 * @property {number} tubesPerFringe  behind fine slits, in a fan of at most `mostFanTubes`
 */
const finenessOf = ({ turnDeg, bulgeDeg, ...own }) => ({
  keepsStrips: true,
  mostStandIns: 0,
  directReflections: 2,
  bounces: 200,
  faintestEcho: own.faintest,
  widestTurn: turnDeg * RADIANS_PER_DEGREE,
  widestBulge: bulgeDeg * RADIANS_PER_DEGREE,
  ...own,
});

// The more families share a light, the less of each can be seen.
// prettier-ignore
export const FINENESS = {
  sharp: finenessOf({ intervals: 24, tolerance: 1e-5, faintest: 4e-4, faintestEcho: 1e-6, turnDeg: 1.5, bulgeDeg: 0.01, tubesPerFringe: 12, mostFanTubes: 1400 }),
  fine: finenessOf({ intervals: 4, tolerance: 2e-4, faintest: 2e-3, faintestEcho: 1e-4, turnDeg: 7, bulgeDeg: 0.08, tubesPerFringe: 6, mostFanTubes: 300 }),
  soft: finenessOf({ intervals: 2, tolerance: 1e-3, faintest: 4e-3, turnDeg: 12, bulgeDeg: 0.25, tubesPerFringe: 4, mostFanTubes: 120 }),
  hazy: finenessOf({ intervals: 16, tolerance: 1e-2, faintest: 1e-2, directReflections: 0, bounces: 12, turnDeg: 30, bulgeDeg: 4, tubesPerFringe: 3, mostFanTubes: 40 }),
};
