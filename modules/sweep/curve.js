import { hitOn } from "../instruments/index.js";

const leastBy = (points, scoreOf) =>
  points.reduce(
    (best, point) =>
      point[1] !== null && (!best || scoreOf(point) < scoreOf(best)) ? point : best,
    null,
  );

/** A flat top or bottom between two slopes stands for its middle. */
function middleOfLevel(points, first) {
  const start = points.indexOf(first);
  const end = points.findIndex(([, reading], i) => i > start && reading !== first[1]);
  return start > 0 && end > 0 ? points[(start + end - 1) >> 1] : first;
}

/** The points of a sweep with the `lowest` and the `highest` reading, or null if it has none. */
export function extremesOf(points) {
  const [lowest, highest] = [1, -1].map((sign) => leastBy(points, ([, reading]) => sign * reading));
  return (
    lowest && { lowest: middleOfLevel(points, lowest), highest: middleOfLevel(points, highest) }
  );
}

/** The point with a reading that lies nearest to a value. */
export const nearestPoint = (points, wanted) =>
  leastBy(points, ([value]) => Math.abs(value - wanted));

/** For JSON.stringify: leaves out the lock, and the last digits, which move no ray. */
function effective(key, value) {
  if (key === "locked") return undefined;
  return typeof value === "number" ? Math.fround(value) : value;
}

const actsAlike = (a, b) =>
  a === b || JSON.stringify(a, effective) === JSON.stringify(b, effective);

/**
 * Where the `present` elements and their readings stand on a sweep's curve, as `{element, value,
 * reading}`; or null if anything but the swept number has changed since the curve was drawn.
 */
export function sweepNow(
  { elements, plan: { element: swept, number, reading } },
  present,
  readings,
) {
  const element = present.find(({ id }) => id === swept.id);
  if (!element || number.usedWhen?.(element.props) === false) return null;
  const value = number.get(element);
  const [scrubbed] = element === swept ? [swept] : (number.set(swept, value).elements ?? []);
  const expected = elements.map((other) => (other === swept ? scrubbed : other));
  const isOnCurve =
    expected.length === present.length &&
    expected.every((other, i) => actsAlike(other, present[i]));
  if (!isOnCurve) return null;
  if (reading.ofElements) return { element, value, reading: reading.ofElements(present) };
  const hit = hitOn(reading.element, readings);
  return { element, value, reading: hit ? reading.ofHit(hit) : null };
}
