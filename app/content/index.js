export { CATEGORIES, examples } from "./examples/index.js";
