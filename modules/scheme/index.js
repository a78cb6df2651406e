// What a scheme holds: each kind's fields, defaults and limits, and the files and links that carry
// it. docs/scheme-format.md describes the format.
export { createScheme, elementName, withDefaults } from "./defaults.js";
export { fieldProblem, findProblem } from "./fieldSchemas.js";
export {
  ANNOTATION_POINTS,
  ANNOTATION_TEXT,
  ELEMENT_FIELDS,
  KIND_NAMES,
  KINDS,
  OVERLAY_FIELDS,
  SCHEME_NAME,
} from "./kinds.js";
export { LIMITS } from "./limits.js";
export { hasOpticalAxis, isBlock, isCurvedMirror, sendsBundle, takesReadings } from "./traits.js";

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
