import { spreadOf } from "../basics/index.js";
import { sweepOffers } from "./laws.js";
import { planSweep } from "./plan.js";
import { readAt } from "./run.js";

// Uneven parts of the range, so that neither a symmetric curve nor fringes pass for a level line.
const PROBES = [0.5, 0, Math.SQRT1_2, 0.23, 1, 0.41];
const FEWEST_POINTS = 3;
const MOST_SLICES = 400;
const CHANGE = { clear: 0.05, faint: 0.005 };
// A reading that is really 0 may be left with this by rounding.
const NOTHING = 1e-5;

/** By what part of itself a plan's reading is seen to change, beyond its random error. It stops once that is clear. */
function* changeOf(elements, plan) {
  const readings = [];
  let [change, largest, noise] = [0, 0, NOTHING];
  for (const part of PROBES) {
    const at = plan.from + part * (plan.to - plan.from);
    const { value, error = 0 } = yield* readAt(at, elements, plan, largest);
    if (value === null) continue;
    readings.push(value);
    largest = Math.max(largest, Math.abs(value));
    noise = Math.max(noise, 2 * error);
    if (readings.length >= FEWEST_POINTS) change = (spreadOf(readings) - noise) / largest;
    if (change > CHANGE.clear) break;
  }
  return change;
}

/**
 * The first of the sweepOffers whose reading changes clearly, or else the first that changes at all,
 * or null if none does. On a scheme too heavy to try them all, it ends with the one that it has
 * reached. It yields often.
 */
export function* firstSweep({ elements, selectedId }) {
  let [faint, slices] = [null, 0];
  for (const offer of sweepOffers({ elements, selectedId })) {
    const trial = changeOf(elements, planSweep(elements, offer));
    let step;
    while (!(step = trial.next()).done) {
      if (++slices > MOST_SLICES) return faint ?? offer;
      yield;
    }
    if (step.value > CHANGE.clear) return offer;
    if (step.value > CHANGE.faint) faint ??= offer;
  }
  return faint;
}
