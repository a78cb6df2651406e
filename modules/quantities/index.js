// Named quantities of a scheme, and arithmetic on them, as plain data.
// docs/contributing/quantities.md lists them.
//
//   readQuantities([["sin", ["incidence", "laser"]]], elements) → [0.5]
export { formulaProblem } from "./check.js";
export { numbersReadOn } from "./choices.js";
export {
  hitReaderOf,
  labelOf,
  nameOf,
  needsLight,
  quantitiesIn,
  quantitiesOf,
  unitOf,
} from "./describe.js";
export { readQuantities, readQuantitiesInSlices, readQuantityInSlices } from "./evaluate.js";
export { stageAt } from "./images.js";
export { measuresOf } from "./measures.js";
export { AT_TURNING_SURFACE, PLACE, RAY_OPTIONS } from "./options.js";
export { asOnPaper, rayOf } from "./rays.js";
