import { clamp, roundToDigits } from "../basics/index.js";
import { field, isSource } from "../kinds/index.js";
import { distanceParameterOf, numbersOf } from "../studio/index.js";
import { isLength } from "../text/index.js";
import { ofElement, readingsOf } from "./readings.js";

export const SWEEP_STEPS = field.count("steps", 200, { min: 2, max: 2000 });

const PLACE_REACH = 20;
const PER_LENGTH = /^°?\/mm/;
const NARROWEST_RANGE = 1e-8;
// Sliding one of these along its beam changes nothing, so a sweep starts with another number.
const FIRST_VARIED = {
  mirror: "angle",
  prism: "angle",
  medium: "angle",
  filter: "axis",
  crystal: "opticAxis",
  slit: "slitWidth",
};

/** The number of an element that is most worth varying, if that is not its place. */
export const likeliestNumber = (element) =>
  numbersOf(element).find(({ id }) => id === FIRST_VARIED[element.kind]);

/** An element's own numbers, and the distance that a book would give if setting it moves the element. */
export function numbersToSweep(element, elements) {
  const distance = distanceParameterOf(element, elements);
  return [...numbersOf(element), ...(distance?.movedId === element.id ? [distance] : [])];
}

const ascending = (ends) => ends.sort((a, b) => a - b);

function suggestedRange({ span, unit, minMagnitude }, value) {
  if (value === null) return [Math.max(span[0], span[1] / 10), span[1]];
  // Absorption and its like act along the whole path, so far above their own value nothing is left to change.
  if (PER_LENGTH.test(unit) && value !== 0) return ascending([0, roundToDigits(2 * value, 2)]);
  const isPlace = unit !== "" && span[0] < 0 && !minMagnitude;
  if (isPlace) return [Math.round(value) - PLACE_REACH, Math.round(value) + PLACE_REACH];
  if (!(isLength(unit) || minMagnitude) || value === 0) return span;
  return ascending([0.5, 1.5].map((part) => roundToDigits(part * value, 2)));
}

/** Whether the steps between two values are far enough apart to be told from one another. */
export const isRange = (from, to) =>
  Math.abs(to - from) > NARROWEST_RANGE * Math.max(1, Math.abs(from));

/**
 * A whole plan from whichever of `{elementId, numberId, readingId, from, to, steps}` are chosen,
 * along with the `numbers` and `readings` to choose from; null if there is nothing to read or vary. The
 * choices may also give the `signConvention`, and the `annotations` whose rulers can be read.
 */
export function planSweep(elements, choices) {
  const { annotations = [], signConvention } = choices;
  const readings = readingsOf(elements, annotations);
  if (readings.length === 0 || elements.length === 0) return null;
  const element =
    elements.find(({ id }) => id === choices.elementId) ??
    elements.find((other) => !isSource(other)) ??
    elements[0];
  const numbers = numbersToSweep(element, elements);
  const chosen =
    element.id === choices.elementId && numbers.find(({ id }) => id === choices.numberId);
  const number = chosen || likeliestNumber(element) || numbers[0];
  const { min, max, label } = number.field;
  const suggested = suggestedRange(number.field, number.get(element)).map((end) =>
    clamp(end, min, max),
  );
  const [from, to] = ["from", "to"].map((end, i) => (chosen ? choices[end] : null) ?? suggested[i]);
  return {
    element,
    number,
    numbers,
    label: number.movedId ? label : ofElement(label, element, elements),
    reading: readings.find(({ id }) => id === choices.readingId) ?? readings[0],
    readings,
    options: { annotations, signConvention },
    from,
    to,
    hasRange: isRange(from, to),
    steps: choices.steps ?? SWEEP_STEPS.fallback,
  };
}
