export { CATEGORIES, examples } from "./examples/index.js";
export { chapters, puzzles } from "./puzzles/index.js";
