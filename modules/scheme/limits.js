import { ELEMENT_LIMITS } from "../kinds/index.js";

export const SCHEMA_VERSION = 1;

export const LIMITS = Object.freeze({
  ...ELEMENT_LIMITS,
  elements: 100,
  annotations: 200,
  idLength: 100,
  nameLength: 60,
  labelLength: 200,
  schemeBytes: 2_000_000,
  backupBytes: 20_000_000,
  backupSchemes: 5000,
  linkLength: 8192,
  inflatedLinkBytes: 1_000_000,
});
