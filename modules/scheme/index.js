// What a scheme holds beside its elements, and the files and links that carry it.
// docs/scheme-format.md describes the format.
export {
  ELEMENT_FIELDS,
  elementName,
  fieldProblem,
  findProblem,
  hasOpticalAxis,
  isBlock,
  isCurvedMirror,
  KIND_NAMES,
  KINDS,
  sendsBundle,
  takesReadings,
  withDefaults,
} from "../kinds/index.js";
export { createScheme } from "./defaults.js";
export { ANNOTATION_POINTS, ANNOTATION_TEXT, OVERLAY_FIELDS, SCHEME_NAME } from "./fields.js";
export { LIMITS } from "./limits.js";

// Each reader gives whole, valid schemes, or throws a SchemeError whose message is fit to show.
export {
  checkFileSize,
  parseImport,
  parseScheme,
  serializeBackup,
  serializeScheme,
} from "./files.js";
export { decodeFragment, encodeFragment, findFragment } from "./links.js";
export { readScheme } from "./readScheme.js";
export { SchemeError } from "./SchemeError.js";
