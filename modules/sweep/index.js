// One number of one element, varied step by step against one reading. docs/reference/definitions.md has the
// rules. Plan it with planSweep, run it with sweep, and read its `[value, reading]` points.
export { sweepToCsv } from "./csv.js";
export { extremesOf, nearestPoint, sweepNow } from "./curve.js";
export { firstSweep } from "./first.js";
export { sweepOffers } from "./laws.js";
export { likeliestNumber, planSweep, SWEEP_STEPS } from "./plan.js";
export { sweep } from "./run.js";
