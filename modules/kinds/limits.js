export const ELEMENT_LIMITS = Object.freeze({
  raysPerSource: 64,
  wavelengths: 32,
  vertices: 64,
  elementNameLength: 40,
  distanceMm: 100_000,
  wavelengthNm: Object.freeze([100, 5000]),
});

/** Points this close are the same point: a thousand times the rounding error at the board's edge. */
export const TIE_MM = 1e-8;
