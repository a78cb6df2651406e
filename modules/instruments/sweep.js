import { createTracer } from "../engine/index.js";
import { elementName, findProblem } from "../scheme/index.js";
import { numbersOf, valueAt, withValueAt } from "./numbers.js";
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
const PLACE_REACH = 20;

export const rounded = (value) => Number(value.toPrecision(12)) + 0;

function suggestedRange({ field, path }, value) {
  const isPlace = path.length === 1 || path[1] === "vertices";
  if (isPlace) return [Math.round(value) - PLACE_REACH, Math.round(value) + PLACE_REACH];
  if (value === null) return [field.span[1] / 10, field.span[1]];
  if (field.unit !== "mm" || value === 0) return field.span;
  return [0.5, 1.5].map((part) => Number((part * value).toPrecision(2))).sort((a, b) => a - b);
}

/**
 * A whole plan from whichever of `{elementId, numberKey, readingKey, from, to, steps}` are chosen,
 * along with the `numbers` and `readings` to choose from. Null if there is nothing to sweep.
 */
export function planSweep(elements, choices) {
  const readings = readingsOf(elements);
  if (readings.length === 0) return null;
  const element =
    elements.find(({ id }) => id === choices.elementId) ??
    elements.find(({ kind }) => kind !== "source") ??
    elements[0];
  const numbers = numbersOf(element);
  const chosen =
    element.id === choices.elementId && numbers.find(({ key }) => key === choices.numberKey);
  const number = chosen || numbers[0];
  const { min, max, label } = number.field;
  const [from, to] = suggestedRange(number, valueAt(element, number.path)).map((end) =>
    Math.min(max, Math.max(min, end)),
  );
  return {
    element,
    number,
    numbers,
    name: `${elementName(element, elements)} ${label.replace(/^(?!Cauchy)\w/, (first) => first.toLowerCase())}`,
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

/**
 * Takes a plan's reading from the full trace at each step, and returns the `[value, reading]` pairs
 * from the lowest value up. A reading is null where the element is not valid or there is nothing to
 * read. It yields often, so that it can be run in slices and dropped at any time.
 */
export function* sweep(elements, plan, onProgress) {
  const values = valuesOf(plan);
  const points = [];
  for (const value of values) {
    const varied = withValueAt(plan.element, plan.number.path, value);
    const trial = elements.map((element) => (element.id === varied.id ? varied : element));
    const reading = findProblem(varied) ? null : yield* takeReading(plan.reading, trial);
    points.push([value, Number.isFinite(reading) ? reading : null]);
    onProgress?.(points.length / values.length);
    yield;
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

/**
 * Where a trace stands on a sweep's curve, as `{element, value, reading}`, or null if anything but
 * the swept number has changed since, so that the curve no longer describes it.
 */
export function sweepNow({ elements, plan: { element: swept, number, reading } }, rays) {
  const fixedPart = (list) =>
    JSON.stringify(
      list.map(({ locked, ...rest }) =>
        rest.id === swept.id ? withValueAt(rest, number.path, 0) : rest,
      ),
    );
  const element = rays.elements.find(({ id }) => id === swept.id);
  const hasNumber = element && numbersOf(element).some(({ key }) => key === number.key);
  if (!hasNumber || fixedPart(rays.elements) !== fixedPart(elements)) return null;
  return {
    element,
    value: valueAt(element, number.path),
    reading: reading.ofRays ? reading.ofRays(rays) : reading.ofElements(rays.elements),
  };
}
