// These topics are loaded with the first note that is read or searched.
export { default as fluorescenceNotes } from "./fluorescenceNotes.json" with { type: "json" };
export { default as lensesNotes } from "./lensesNotes.json" with { type: "json" };
export { default as notes } from "./notes.json" with { type: "json" };
export { default as otherNotes } from "./otherNotes.json" with { type: "json" };
export { default as polarizationNotes } from "./polarizationNotes.json" with { type: "json" };
export { default as prismsNotes } from "./prismsNotes.json" with { type: "json" };
export { default as telescopesNotes } from "./telescopesNotes.json" with { type: "json" };
