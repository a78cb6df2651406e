// Turns a picked file or a pasted text into schemes. The app loads this only when it is asked to.
export { importFile, importText } from "./importFile.js";
