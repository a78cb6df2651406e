// For scripts and tests. The app imports each part by itself, so that the course loads only when needed.
export { lessons, practicals, units } from "./course/index.js";
export { CATEGORIES, examples } from "./examples/index.js";
export { chapters, puzzles } from "./puzzles/index.js";
