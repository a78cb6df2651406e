// What a scheme holds beside its elements, and the files and links that carry it.
// docs/reference/scheme-format.md describes the format.
export { ATTACHMENT_ID_COUNTS, reattached, withAttachments, withPointAt } from "./attachments.js";
export { createScheme, elementAt, itemsOf } from "./defaults.js";
export {
  ANNOTATION_POINTS,
  ANNOTATION_TEXT,
  LETTERING_FIELDS,
  OVERLAY_FIELDS,
  SCHEME_FIELDS,
  SCHEME_NAME,
} from "./fields.js";
export { LIMITS, SCHEMA_VERSION } from "./limits.js";

// Each reader gives whole, valid schemes, or throws a SchemeError that is fit to show.
export { serializeBackupInSteps, serializeDocument, serializeScheme } from "./files.js";
export { decodeFragment, encodeFragment, readSparseScheme, sparseScheme } from "./links.js";
export { checkFileSize, findDocuments, parseImportInSteps, parseScheme } from "./parseImport.js";
export { parseJson } from "./parseJson.js";
export { readScheme } from "./readScheme.js";
export { SchemeError, shortened } from "./SchemeError.js";

// Documents of any type travel the same way.
export { asDocument } from "./documents.js";
export { findFragment, findLinks } from "./findLinks.js";
export { bytesOfFragment, packDocument, unpackDocument } from "./fragments.js";
export {
  fitsOneClass,
  isClasswork,
  readAnswerOutline,
  readClassAnswers,
  readTaskOutline,
  tidyName,
  VARIANT,
} from "./classwork.js";
