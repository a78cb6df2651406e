// One script for notes, their experiments and the Markdown library.
export { noteOf } from "../../content/examples/notes.js";
export { default as NotePanel } from "./NotePanel.jsx";
export { default as StudioNote } from "./StudioNote.jsx";
