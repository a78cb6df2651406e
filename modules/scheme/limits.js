export const SCHEMA_VERSION = 1;

export const LIMITS = Object.freeze({
  elements: 100,
  raysPerSource: 64,
  wavelengths: 32,
  vertices: 64,
  annotations: 200,
  nameLength: 60,
  labelLength: 200,
  distanceMm: 100_000,
  wavelengthNm: Object.freeze([100, 5000]),
});
