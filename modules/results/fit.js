import { meanPoint, spreadOf, sumOf } from "../basics/index.js";

/** Parts of the largest value: under this, a difference is only rounding. */
const NOISE = 1e-7;
/** The part of their whole rise by which points may miss a line, and still be said to lie on it. */
const STRAIGHT_WITHIN = 0.005;

const largestOf = (values) => Math.max(...values.map(Math.abs));

/**
 * The least-squares line through some points, as `{gradient, intercept, isStraight}`; or null unless
 * two of them differ in x.
 */
export function fitLine(points) {
  const [xs, ys] = [0, 1].map((axis) => points.map((point) => point[axis]));
  if (points.length < 2 || spreadOf(xs) <= NOISE * largestOf(xs)) return null;
  const noise = NOISE * largestOf(ys);
  const [meanX, meanY] = meanPoint(points);
  const slope =
    sumOf(points, ([x, y]) => (x - meanX) * (y - meanY)) / sumOf(xs, (x) => (x - meanX) ** 2);
  // Values may differ by so little that their squares are lost.
  if (!Number.isFinite(slope)) return null;
  const gradient = Math.abs(slope) * spreadOf(xs) > noise ? slope : 0;
  const intercept = meanY - gradient * meanX;
  const worstMiss = largestOf(points.map(([x, y]) => y - intercept - gradient * x));
  return {
    gradient,
    intercept: Math.abs(intercept) > noise ? intercept : 0,
    isStraight: worstMiss <= STRAIGHT_WITHIN * spreadOf(ys) + noise,
  };
}
