import { roundToDigits, withValueAt } from "../basics/index.js";
import { traceRays } from "../engine/index.js";
import { isDetector } from "../kinds/index.js";

const DIGITS = 6;

/** What lands on a screen or detector, as a part of one source's light. */
export const readoutOf = ({ id }, { hits }) =>
  hits.find(({ elementId }) => elementId === id).intensity;

/** The elements with each detector's `readout` taken from a full trace. */
export function withReadouts(elements) {
  if (!elements.some(isDetector)) return elements;
  const rays = traceRays(elements);
  const read = (detector) => roundToDigits(readoutOf(detector, rays), DIGITS);
  return elements.map((element) =>
    isDetector(element) ? withValueAt(element, ["props", "readout"], read(element)) : element,
  );
}
