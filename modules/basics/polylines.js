import { between, distance } from "./points.js";

/** Each `[from, to]` of a polyline. */
export const legsOf = (points) => points.slice(1).map((to, i) => [points[i], to]);

/** How far along a segment, from 0 to 1, it comes nearest to (x, y). */
export function nearestFraction(x1, y1, x2, y2, x, y) {
  const dx = x2 - x1;
  const dy = y2 - y1;
  const fraction = ((x - x1) * dx + (y - y1) * dy) / (dx * dx + dy * dy);
  return fraction > 1 ? 1 : fraction > 0 ? fraction : 0;
}

export const nearestOnSegment = ([x, y], from, to) =>
  between(from, to, nearestFraction(from[0], from[1], to[0], to[1], x, y));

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

/** Negative when the corners run clockwise. */
export const triangleArea = (a, b, c) =>
  ((b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0])) / 2;

/** The distance from a point to the endless line through two others. */
export const gapToLine = (point, [from, to]) =>
  Math.abs(2 * triangleArea(from, to, point)) / distance(from, to);

const straddles = (a, b, c, d) => triangleArea(a, b, c) * triangleArea(a, b, d) < 0;

/** Whether a–b and c–d pass through each other. Merely touching is not crossing. */
export const segmentsCross = (a, b, c, d) => straddles(a, b, c, d) && straddles(c, d, a, b);
