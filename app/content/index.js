// For scripts and tests. The app imports each part by itself, so that notes and the course load only when needed.
import { examples as cards } from "./examples/index.js";
import { noteOf } from "./examples/notes.js";

export { lessons, practicals, units } from "./course/index.js";
export { CATEGORIES } from "./examples/index.js";
export { chapters, puzzles } from "./puzzles/index.js";

/** Each with its `note`, in millimetres and degrees, and with ordinary spaces. */
export const examples = cards.map((card) => ({
  ...card,
  note: noteOf(card).replaceAll("\u00a0", " "),
}));
