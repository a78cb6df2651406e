import { roundToDigits } from "../basics/index.js";
import { readQuantityInSlices } from "../quantities/index.js";
import { rangeForFringes } from "./fringes.js";

const STRIDES = [40, 20, 10, 5, 1];

const rounded = (value) => roundToDigits(value, 12);

function valuesOf({ number, from, to, steps }) {
  const [low, high] = [Math.min(from, to), Math.max(from, to)];
  const values = Array.from({ length: steps + 1 }, (_, i) =>
    rounded((low * (steps - i) + high * i) / steps),
  );
  return number.field.integer ? [...new Set(values.map(Math.round))] : values;
}

export function* readAt(value, elements, plan, scale) {
  const [varied] = plan.number.set(plan.element, value).elements ?? [];
  const trial = elements.map((element) => (element === plan.element ? varied : element));
  const read =
    varied &&
    (yield* readQuantityInSlices(plan.reading.quantity, trial, { ...plan.options, scale }));
  yield;
  return read ?? { value: null };
}

/**
 * Goes over the range in ever finer passes, so that a slow sweep shows its whole shape early. From
 * the first pass on, `onProgress` gets the `part` that is done, and the `outline` of points so far.
 */
function* curveOf(elements, plan, onProgress) {
  const values = valuesOf(plan);
  const [outline, ...finer] = STRIDES.map((stride) =>
    [...values.keys()].filter((i) => i % stride === 0 || i === values.length - 1),
  );
  // A glow is read as closely as the curve's height needs, which the middle is likeliest to show.
  outline.sort((a, b) => Math.abs(2 * a - values.length) - Math.abs(2 * b - values.length));
  const points = [];
  const curve = { isCut: false, error: 0, highest: 0 };
  let done = 0;
  for (const i of new Set([outline, ...finer].flat())) {
    const {
      value,
      isCut = false,
      error = 0,
    } = yield* readAt(values[i], elements, plan, curve.highest);
    points[i] = [values[i], value];
    curve.isCut ||= isCut;
    curve.error = Math.max(curve.error, error);
    curve.highest = Math.max(curve.highest, value);
    if (++done >= outline.length)
      onProgress?.({ part: done / values.length, outline: points.filter(Boolean) });
  }
  return { ...curve, points };
}

/**
 * Takes a plan's reading at each step, and returns `{points, isCut, isNarrowed}`: the `[value,
 * reading]` pairs from the lowest value up, whether the limit on work may have spoilt any, and
 * whether they cover only a part of the range, because the reading varies faster than its steps. A
 * reading is null where the element is not valid or there is nothing to read. It yields often.
 */
export function* sweep(elements, plan, onProgress) {
  const curve = yield* curveOf(elements, plan, onProgress);
  const range = yield* rangeForFringes(plan, curve, function* (value) {
    return (yield* readAt(value, elements, plan, curve.highest)).value;
  });
  if (!range) return { points: curve.points, isCut: curve.isCut, isNarrowed: false };
  const [from, to] = range;
  return { ...(yield* sweep(elements, { ...plan, from, to }, onProgress)), isNarrowed: true };
}
