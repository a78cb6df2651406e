import { hitOn } from "../instruments/index.js";
import { needsLight, readQuantities } from "../quantities/index.js";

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

/** What would be slow to read again is known only at the steps of the sweep. */
function readingAt(value, { plan: { reading, options }, points }, present, readings) {
  const { quantity, ofHit } = reading;
  if (!needsLight(quantity)) return readQuantities([quantity], present, options)[0];
  if (!ofHit) return points.find(([step]) => step === value)?.[1] ?? null;
  const hit = hitOn({ id: quantity[1] }, readings);
  return hit ? ofHit(hit) : null;
}

/**
 * Where the `present` elements and their readings stand on a sweep's curve, as `{element, value,
 * reading}`; or null if anything but the swept number has changed since the curve was drawn.
 */
export function sweepNow(result, present, readings) {
  const { elements, plan } = result;
  const { element: swept, number } = plan;
  const element = present.find(({ id }) => id === swept.id);
  if (!element || number.usedWhen?.(element.props) === false) return null;
  const value = number.get(element);
  const [scrubbed] = element === swept ? [swept] : (number.set(swept, value).elements ?? []);
  const expected = elements.map((other) => (other === swept ? scrubbed : other));
  const isOnCurve =
    expected.length === present.length &&
    expected.every((other, i) => actsAlike(other, present[i]));
  return isOnCurve
    ? { element, value, reading: readingAt(value, result, present, readings) }
    : null;
}
