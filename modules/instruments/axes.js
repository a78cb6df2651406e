// An axis is {x, y, cos, sin}: a point, and the direction of the line through it.

const TILT_TOLERANCE = Math.sin(Math.PI / 360);
const DECENTRE_TOLERANCE = 0.01;

export const axisThrough = ([x, y], [cos, sin]) => ({ x, y, cos, sin });

export const along = (axis, x, y) => (x - axis.x) * axis.cos + (y - axis.y) * axis.sin;

export const across = (axis, x, y) => (y - axis.y) * axis.cos - (x - axis.x) * axis.sin;

export const pointOn = (axis, distance, height = 0) => [
  axis.x + distance * axis.cos - height * axis.sin,
  axis.y + distance * axis.sin + height * axis.cos,
];

/** The point of an axis that is nearest to `point`. */
export const footOn = (axis, point) => pointOn(axis, along(axis, point[0], point[1]));

/** Whether two directions are the same or opposite, to within half a degree. */
export const isParallel = (a, b) => Math.abs(a[0] * b[1] - a[1] * b[0]) <= TILT_TOLERANCE;

/** Whether an optic's `own` axis lies along another, to within half a degree and 1% of its width. */
export const liesAlong = (axis, own, widthMm) =>
  Math.abs(across(axis, own.x, own.y)) <= DECENTRE_TOLERANCE * widthMm &&
  isParallel([axis.cos, axis.sin], [own.cos, own.sin]);
