// What a textbook would write beside a scheme: its equations, with the scheme's numbers in them.
// A Working (see working.js) is plain data in no language, unit or layout; docs/reference/scripts.md has
// an example.
export { diffractionWorkings } from "./diffraction.js";
export { imageWorkings } from "./images.js";
export { workingsOf } from "./workingsOf.js";
export {
  equationText,
  formatQuantity,
  highlightsOf,
  piecesText,
  quantityText,
  SHOWN_DIGITS,
  summaryText,
  writeEquation,
} from "./write.js";
