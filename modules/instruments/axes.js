import { cosDeg, sinDeg } from "../basics/index.js";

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
