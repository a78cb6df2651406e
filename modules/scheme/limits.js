export const SCHEMA_VERSION = 1;

export const LIMITS = Object.freeze({
  elements: 100,
  raysPerSource: 64,
  wavelengths: 32,
  vertices: 64,
  annotations: 200,
  idLength: 100,
  nameLength: 60,
  labelLength: 200,
  distanceMm: 100_000,
  wavelengthNm: Object.freeze([100, 5000]),
  schemeBytes: 2_000_000,
  backupBytes: 20_000_000,
  backupSchemes: 5000,
  linkLength: 8192,
  inflatedLinkBytes: 1_000_000,
});
