// Readers for the judges of modules/steps, which share their thread with other work.
import { readQuantitiesInSlices } from "../quantities/index.js";

/** A Reader that pauses as it works. Once it has taken `mostSlices`, nothing has a value any more. */
export function createReader(pauseIfDue, mostSlices = Infinity) {
  let slicesLeft = mostSlices;
  return async (formulas, elements, options) => {
    const steps = readQuantitiesInSlices({ formulas, layouts: [elements], ...options });
    for (; slicesLeft > 0; slicesLeft--) {
      await pauseIfDue();
      const { done, value } = steps.next();
      if (done) return value[0];
    }
    return formulas.map(() => null);
  };
}
