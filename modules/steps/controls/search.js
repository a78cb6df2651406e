import { createPacer } from "../../basics/index.js";
import { onStep, stepOf } from "./controls.js";

const MOST_TRIES = 4096;
const BASES = [2, 3, 5, 7];

/** Halton's sequence: 1/2, 1/4, 3/4, 1/8… in base 2. */
function evenFraction(index, base) {
  return index === 0 ? 0 : ((index % base) + evenFraction(Math.floor(index / base), base)) / base;
}

function valueAt(control, fraction) {
  const { range, among = [false, true] } = control;
  if (!range) return among[Math.floor(fraction * among.length)];
  const step = stepOf(control);
  return onStep(control, range[0] - step / 2 + fraction * (range[1] - range[0] + step));
}

/** Up to `count` settings of the controls that `await accepts(values)`, searched from coarse to fine. */
export async function findValues(controls, accepts, count = 1) {
  const tried = new Set();
  const found = [];
  const pauseIfDue = createPacer();
  for (let index = 1; index <= MOST_TRIES && found.length < count; index++) {
    const values = controls.map((control, i) => valueAt(control, evenFraction(index, BASES[i])));
    if (tried.has(String(values))) continue;
    tried.add(String(values));
    if (await accepts(values)) found.push(values);
    await pauseIfDue();
  }
  return found;
}
