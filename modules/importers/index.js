// Turns a picked file or a pasted text into schemes, and a scheme into a lens file; see
// docs/reference/importing.md. The app loads this only when it is asked to.
export { importFile, importText, textOfFile } from "./importFile.js";
export { exportZemax } from "./lenses/exportZemax.js";
export { loadGlasses } from "./lenses/lensFile.js";
