import { cosDeg, RADIANS_PER_DEGREE, sinDeg, turnDeg } from "./angles.js";
import { sumOf } from "./lists.js";

export const plus = (a, b) => [a[0] + b[0], a[1] + b[1]];
export const minus = (a, b) => [a[0] - b[0], a[1] - b[1]];
export const times = (a, factor) => [a[0] * factor, a[1] * factor];
export const dot = (a, b) => a[0] * b[0] + a[1] * b[1];
export const stretched = (point, factor) => [point[0], point[1] * factor];
export const midpoint = (a, b) => times(plus(a, b), 0.5);

export const meanPoint = (points) =>
  [0, 1].map((axis) => sumOf(points, (point) => point[axis]) / points.length);

export const between = (from, to, fraction) => [
  from[0] + fraction * (to[0] - from[0]),
  from[1] + fraction * (to[1] - from[1]),
];

export function distance(from, to) {
  const dx = to[0] - from[0];
  const dy = to[1] - from[1];
  return Math.sqrt(dx * dx + dy * dy);
}

export const headingDeg = (from, to) =>
  Math.atan2(to[1] - from[1], to[0] - from[0]) / RADIANS_PER_DEGREE;

export const directionOf = (degrees) => [cosDeg(degrees), sinDeg(degrees)];

/** The angle at the middle one of three points, counter-clockwise from the first arm. */
export const cornerDeg = ([first, vertex, second]) =>
  turnDeg(headingDeg(vertex, first), headingDeg(vertex, second));

export const originOf = (element) => [element.x, element.y];

/** An element's origin, and the direction of its u. */
export const axisOf = ({ x, y, angleDeg }) => ({
  x,
  y,
  cos: cosDeg(angleDeg),
  sin: sinDeg(angleDeg),
});

/** The board's [x, y] of a point [u, v] in an element's own frame. */
export function toWorld({ x, y, angleDeg }, [u, v]) {
  const cos = cosDeg(angleDeg);
  const sin = sinDeg(angleDeg);
  return [x + u * cos - v * sin, y + u * sin + v * cos];
}

/** The [u, v], in an element's own frame, of a point [x, y] of the board. */
export function toLocal({ x, y, angleDeg }, [pointX, pointY]) {
  const cos = cosDeg(angleDeg);
  const sin = sinDeg(angleDeg);
  return [(pointX - x) * cos + (pointY - y) * sin, (pointY - y) * cos - (pointX - x) * sin];
}
