import { cosDeg, sinDeg } from "../engine/index.js";
import { distance, headingDeg, nearestOnSegment } from "../instruments/index.js";

export { distance, headingDeg, nearestOnSegment };

export const plus = (a, b) => [a[0] + b[0], a[1] + b[1]];
export const minus = (a, b) => [a[0] - b[0], a[1] - b[1]];
export const times = (a, factor) => [a[0] * factor, a[1] * factor];
export const dot = (a, b) => a[0] * b[0] + a[1] * b[1];
export const midpoint = (a, b) => times(plus(a, b), 0.5);

export const originOf = (element) => [element.x, element.y];
export const directionOf = (degrees) => [cosDeg(degrees), sinDeg(degrees)];

/** What is left of `value` after the nearest multiple of `period`. */
export const remainder = (value, period) => value - period * Math.round(value / period);

/** The item with the least `measure`, if that is within `reach`. The last of equals wins. */
export function nearest(items, measure, reach) {
  let best = null;
  let least = reach;
  for (const item of items) {
    const gap = measure(item);
    if (gap <= least) [best, least] = [item, gap];
  }
  return best;
}

/** The distance from a point to a polyline. */
export const gapToRun = (point, run) =>
  Math.min(
    ...run.map((end, i) => distance(point, nearestOnSegment(point, run[i - 1] ?? end, end))),
  );

export function encloses(outline, [u, v]) {
  const crossings = outline.filter((a, i) => {
    const b = outline[(i + 1) % outline.length];
    return a[1] > v !== b[1] > v && u < a[0] + ((b[0] - a[0]) * (v - a[1])) / (b[1] - a[1]);
  });
  return crossings.length % 2 === 1;
}
