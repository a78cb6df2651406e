import { dot, times, toWorld } from "../basics/index.js";
import { editProblem, KINDS } from "../kinds/index.js";
import { tidy } from "./rounding.js";

const LIMIT_SEARCH_STEPS = 14;

function attempt(element, grip, shift, options) {
  const change = grip.pull(shift, options);
  if (!change) return null;
  const reshaped = { ...element, props: { ...element.props, ...change.props } };
  if (change.slide) [reshaped.x, reshaped.y] = toWorld(element, [change.slide, 0]).map(tidy);
  if (editProblem(reshaped, element)) return null;
  const readings = (change.shown ?? Object.keys(change.props)).map((name) => ({
    value: reshaped.props[name],
    unit: KINDS[element.kind].fields[name].unit,
  }));
  return { element: reshaped, shift, readings, isSnapped: Boolean(change.isSnapped) };
}

/**
 * Pulls a grip by `wanted`, in the element's frame, or as far that way as leaves the element valid.
 * Returns `{element, shift, readings, isSnapped}`, with the shift that the grip really made.
 */
export function reshape(element, grip, wanted, options) {
  const shift = grip.axis ? times(grip.axis, dot(wanted, grip.axis)) : wanted;
  const whole = attempt(element, grip, shift, options);
  if (whole) return whole;
  let furthest = { element, shift: [0, 0], readings: [], isSnapped: false };
  let [valid, invalid] = [0, 1];
  for (let step = 0; step < LIMIT_SEARCH_STEPS; step++) {
    const part = (valid + invalid) / 2;
    const result = attempt(element, grip, times(shift, part), options);
    if (result) [furthest, valid] = [result, part];
    else invalid = part;
  }
  return { ...furthest, isAtLimit: true };
}
