import { cosDeg, RADIANS_PER_DEGREE, sinDeg } from "../engine/index.js";

// An axis is {x, y, cos, sin}: a point, and the direction of the line through it.

export const axisOf = ({ x, y, angleDeg }) => ({
  x,
  y,
  cos: cosDeg(angleDeg),
  sin: sinDeg(angleDeg),
});

export const along = (axis, x, y) => (x - axis.x) * axis.cos + (y - axis.y) * axis.sin;

export const across = (axis, x, y) => (y - axis.y) * axis.cos - (x - axis.x) * axis.sin;

export const pointOn = (axis, distance, height = 0) => [
  axis.x + distance * axis.cos - height * axis.sin,
  axis.y + distance * axis.sin + height * axis.cos,
];

/** The point of an axis that is nearest to `point`. */
export const footOn = (axis, point) => pointOn(axis, along(axis, point[0], point[1]));

export const distance = (from, to) => Math.hypot(to[0] - from[0], to[1] - from[1]);

export const headingDeg = (from, to) =>
  Math.atan2(to[1] - from[1], to[0] - from[0]) / RADIANS_PER_DEGREE;

/** The shorter turn from one heading to another, from −180° to 180°. */
export const turnDeg = (from, to) => to - from - 360 * Math.round((to - from) / 360);

/** The angle at the middle one of three points, counter-clockwise from the first arm. */
export const cornerDeg = ([first, vertex, second]) =>
  turnDeg(headingDeg(vertex, first), headingDeg(vertex, second));

/** How far along a segment, from 0 to 1, it comes nearest to (x, y). */
export function nearestFraction(x1, y1, x2, y2, x, y) {
  const dx = x2 - x1;
  const dy = y2 - y1;
  const fraction = ((x - x1) * dx + (y - y1) * dy) / (dx * dx + dy * dy);
  return fraction > 1 ? 1 : fraction > 0 ? fraction : 0;
}

export const between = (from, to, fraction) => [
  from[0] + fraction * (to[0] - from[0]),
  from[1] + fraction * (to[1] - from[1]),
];

export const nearestOnSegment = ([x, y], from, to) =>
  between(from, to, nearestFraction(from[0], from[1], to[0], to[1], x, y));
