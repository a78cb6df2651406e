import { clamp, roundToDigits } from "../basics/index.js";
import { createTracer } from "../engine/index.js";
import { elementName } from "../scheme/index.js";
import { numbersAmong } from "./numbers.js";
import { readingsOf } from "./readings.js";

export const SWEEP_STEPS = {
  type: "number",
  label: "Steps",
  unit: "",
  integer: true,
  min: 2,
  max: 2000,
  fallback: 200,
};

const SEGMENTS_PER_SLICE = 1000;
const STRIDES = [20, 10, 5, 1];
const PLACE_REACH = 20;
// Sliding one of these along its beam changes nothing, so a sweep starts with another number.
const FIRST_VARIED = {
  mirror: "Angle",
  prism: "Angle",
  medium: "Angle",
  filter: "Axis",
  crystal: "Optic axis",
  slit: "Opening",
};

export const rounded = (value) => roundToDigits(value, 12);

function suggestedRange({ span, unit, minMagnitude }, value) {
  if (value === null) return [Math.max(span[0], span[1] / 10), span[1]];
  const isPlace = unit !== "" && span[0] < 0 && !minMagnitude;
  if (isPlace) return [Math.round(value) - PLACE_REACH, Math.round(value) + PLACE_REACH];
  if (unit !== "mm" || value === 0) return span;
  return [0.5, 1.5].map((part) => roundToDigits(part * value, 2)).sort((a, b) => a - b);
}

const midSentence = (label) => label.replace(/^(?!Abbe|Cauchy)\w/, (first) => first.toLowerCase());

/**
 * A whole plan from whichever of `{elementId, numberLabel, readingKey, from, to, steps}` are chosen,
 * along with the `numbers` and `readings` to choose from; null if there is nothing to read.
 * `parametersOf(element)` lists what can be set, as modules/studio does for the inspector.
 */
export function planSweep(elements, choices, parametersOf) {
  const readings = readingsOf(elements);
  if (readings.length === 0) return null;
  const element =
    elements.find(({ id }) => id === choices.elementId) ??
    elements.find(({ kind }) => kind !== "source") ??
    elements[0];
  const numbers = numbersAmong(parametersOf(element), element);
  const numberNamed = (label) => numbers.find(({ field }) => field.label === label);
  const chosen = element.id === choices.elementId && numberNamed(choices.numberLabel);
  const number = chosen || numberNamed(FIRST_VARIED[element.kind]) || numbers[0];
  const { min, max, label } = number.field;
  const [from, to] = suggestedRange(number.field, number.get(element)).map((end) =>
    clamp(end, min, max),
  );
  return {
    element,
    number,
    numbers,
    name: `${elementName(element, elements)} ${midSentence(label)}`,
    reading: readings.find(({ key }) => key === choices.readingKey) ?? readings[0],
    readings,
    from: (chosen ? choices.from : null) ?? from,
    to: (chosen ? choices.to : null) ?? to,
    steps: choices.steps ?? SWEEP_STEPS.fallback,
  };
}

function valuesOf({ number, from, to, steps }) {
  const [low, high] = [Math.min(from, to), Math.max(from, to)];
  const values = Array.from({ length: steps + 1 }, (_, i) =>
    rounded((low * (steps - i) + high * i) / steps),
  );
  return number.field.integer ? [...new Set(values.map(Math.round))] : values;
}

function* takeReading({ ofElements, ofRays }, elements) {
  if (ofElements) return ofElements(elements);
  const tracer = createTracer(elements);
  while (!tracer.advance(SEGMENTS_PER_SLICE)) yield;
  return ofRays(tracer.rays);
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
 * `onProgress` gets the part that is done, and the points as of the last pass.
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
      onProgress?.(done / values.length, outline);
      yield;
    }
    outline = points.filter(Boolean);
  }
  return points;
}

const leastBy = (points, scoreOf) =>
  points.reduce(
    (best, point) =>
      point[1] !== null && (!best || scoreOf(point) < scoreOf(best)) ? point : best,
    null,
  );

/** The points of a sweep with the `lowest` and the `highest` reading, or null if it has none. */
export function extremesOf(points) {
  const lowest = leastBy(points, ([, reading]) => reading);
  return lowest && { lowest, highest: leastBy(points, ([, reading]) => -reading) };
}

/** The point with a reading that lies nearest to a value. */
export const nearestPoint = (points, wanted) =>
  leastBy(points, ([value]) => Math.abs(value - wanted));

function effective(key, value) {
  if (key === "locked") return undefined;
  return typeof value === "number" ? Math.fround(value) : value;
}

const actsAlike = (a, b) =>
  a === b || JSON.stringify(a, effective) === JSON.stringify(b, effective);

/**
 * Where a trace stands on a sweep's curve, as `{element, value, reading}`, or null if anything but
 * the swept number has changed since, so that the curve no longer describes it.
 */
export function sweepNow({ elements, plan: { element: swept, number, reading } }, rays) {
  const element = rays.elements.find(({ id }) => id === swept.id);
  if (!element || number.usedWhen?.(element.props) === false) return null;
  const value = number.get(element);
  const [scrubbed] = element === swept ? [swept] : (number.set(swept, value).elements ?? []);
  const expected = elements.map((other) => (other === swept ? scrubbed : other));
  const isOnCurve =
    expected.length === rays.elements.length &&
    expected.every((other, i) => actsAlike(other, rays.elements[i]));
  if (!isOnCurve) return null;
  const now = reading.ofRays ? reading.ofRays(rays) : reading.ofElements(rays.elements);
  return { element, value, reading: now };
}
