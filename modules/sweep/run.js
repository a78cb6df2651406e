import { roundToDigits } from "../basics/index.js";
import { traceInSlices } from "../engine/index.js";

const SEGMENTS_PER_SLICE = 64;
const STRIDES = [20, 10, 5, 1];

const rounded = (value) => roundToDigits(value, 12);

function valuesOf({ number, from, to, steps }) {
  const [low, high] = [Math.min(from, to), Math.max(from, to)];
  const values = Array.from({ length: steps + 1 }, (_, i) =>
    rounded((low * (steps - i) + high * i) / steps),
  );
  return number.field.integer ? [...new Set(values.map(Math.round))] : values;
}

function* takeReading({ ofElements, ofRays, keepsSegments }, elements) {
  if (ofElements) return ofElements(elements);
  return ofRays(yield* traceInSlices(elements, SEGMENTS_PER_SLICE, { keepsSegments }));
}

function* pointAt(value, elements, plan) {
  const [varied] = plan.number.set(plan.element, value).elements ?? [];
  const trial = elements.map((element) => (element === plan.element ? varied : element));
  const reading = varied ? yield* takeReading(plan.reading, trial) : null;
  return [value, Number.isFinite(reading) ? reading : null];
}

/**
 * Takes a plan's reading from the full trace at each step, and returns the `[value, reading]` pairs
 * from the lowest value up. A reading is null where the element is not valid or there is nothing to
 * read. It yields often, so that it can be run in slices and dropped at any time.
 *
 * It goes over the range in ever finer passes, so that a slow sweep shows its whole shape early:
 * `onProgress` gets the `part` that is done, and the `outline`: the points as of the last pass.
 */
export function* sweep(elements, plan, onProgress) {
  const values = valuesOf(plan);
  const points = values.map(() => null);
  let outline = [];
  let done = 0;
  for (const stride of STRIDES) {
    for (let i = 0; i < values.length; i++) {
      if (points[i] || (i % stride !== 0 && i < values.length - 1)) continue;
      points[i] = yield* pointAt(values[i], elements, plan);
      done++;
      onProgress?.({ part: done / values.length, outline });
      yield;
    }
    outline = points.filter(Boolean);
  }
  return points;
}
