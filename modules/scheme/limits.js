import { ELEMENT_LIMITS } from "../kinds/index.js";

export const SCHEMA_VERSION = 2;

export const LIMITS = Object.freeze({
  ...ELEMENT_LIMITS,
  elements: 100,
  annotations: 200,
  resultRows: 100,
  resultColumns: 10,
  reading: 1e15,
  idLength: 100,
  nameLength: 60,
  labelLength: 200,
  schemeBytes: 2_000_000,
  backupBytes: 100_000_000,
  backupSchemes: 20_000,
  taskBytes: 1_000_000,
  taskQuestions: 12,
  taskVariants: 9,
  answerBytes: 20_000,
  classAnswers: 500,
  classBytes: 1_500_000,
  linkLength: 8192,
  inflatedLinkBytes: 1_000_000,
  linksInText: 1000,
  inflatedTextBytes: 10_000_000,
});
