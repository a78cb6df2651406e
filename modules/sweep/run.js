import { roundToDigits } from "../basics/index.js";
import { readQuantityInSlices } from "../quantities/index.js";
import { rangeForFringes } from "./fringes.js";

const STRIDES = [20, 10, 5, 1];
const OUTLINE_STRIDE = 40;
/** A step that takes more slices of work than this, as a glow does, is read from a draft. */
const MOST_SLICES = 6;

const rounded = (value) => roundToDigits(value, 12);

function valuesOf({ number, from, to, steps }) {
  const [low, high] = [Math.min(from, to), Math.max(from, to)];
  const values = Array.from({ length: steps + 1 }, (_, i) =>
    rounded((low * (steps - i) + high * i) / steps),
  );
  return number.field.integer ? [...new Set(values.map(Math.round))] : values;
}

function* stepAt(value, elements, plan, isDraft) {
  const [varied] = plan.number.set(plan.element, value).elements ?? [];
  const trial = elements.map((element) => (element === plan.element ? varied : element));
  const read =
    varied &&
    (yield* readQuantityInSlices(plan.reading.quantity, trial, { ...plan.options, isDraft }));
  yield;
  return { point: [value, read?.value ?? null], isCut: read?.isCut };
}

function* unlessSlow(slices) {
  for (let count = 0; count <= MOST_SLICES; count++) {
    const { done, value } = slices.next();
    if (done) return value;
    yield;
  }
  return null;
}

/**
 * Goes over the range in drafts and then in ever finer passes, so that a slow sweep shows its
 * whole shape early: `onProgress` gets the `part` that is done, and the `outline` of points so far.
 */
function* curveOf(elements, plan, onProgress) {
  const values = valuesOf(plan);
  const every = (stride) =>
    [...values.keys()].filter((i) => i % stride === 0 || i === values.length - 1);
  const steps = [];
  const pointsSoFar = () => steps.filter(Boolean).map(({ point }) => point);
  for (const i of every(OUTLINE_STRIDE)) steps[i] = yield* stepAt(values[i], elements, plan, true);
  onProgress?.({ part: 0, outline: pointsSoFar() });

  let done = 0;
  let isSlow = false;
  for (const i of new Set(STRIDES.flatMap(every))) {
    const final = !isSlow && (yield* unlessSlow(stepAt(values[i], elements, plan, false)));
    isSlow = !final;
    steps[i] = final || steps[i] || (yield* stepAt(values[i], elements, plan, true));
    onProgress?.({ part: ++done / values.length, outline: pointsSoFar() });
  }
  return { points: pointsSoFar(), isCut: isSlow || steps.some(({ isCut }) => isCut) };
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
    return (yield* stepAt(value, elements, plan, curve.isCut)).point[1];
  });
  if (!range) return { ...curve, isNarrowed: false };
  const [from, to] = range;
  return { ...(yield* sweep(elements, { ...plan, from, to }, onProgress)), isNarrowed: true };
}
