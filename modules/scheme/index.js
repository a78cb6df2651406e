export { createScheme, elementName, withDefaults } from "./defaults.js";
export { findProblem } from "./fieldSchemas.js";
export { ANNOTATION_POINTS, ELEMENT_FIELDS, KIND_NAMES, KINDS, OVERLAY_FIELDS } from "./kinds.js";
export { LIMITS, SCHEMA_VERSION } from "./limits.js";
