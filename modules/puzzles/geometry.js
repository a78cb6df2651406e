import { distance, minus, plus, times } from "../editing/index.js";

export const pointBetween = (from, to, fraction) => plus(from, times(minus(to, from), fraction));

export const isInBox = ({ left, right, bottom, top }, [x, y]) =>
  x >= left && x <= right && y >= bottom && y <= top;

export const centreOfBox = ({ left, right, bottom, top }) => [
  (left + right) / 2,
  (bottom + top) / 2,
];

export const cornersOfBox = ({ left, right, bottom, top }) => [
  [left, bottom],
  [right, bottom],
  [right, top],
  [left, top],
];

const side = (a, b, c) => (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]);

/** Whether a–b and c–d pass through each other. Merely touching is not crossing. */
export const segmentsCross = (a, b, c, d) =>
  side(a, b, c) * side(a, b, d) < 0 && side(c, d, a) * side(c, d, b) < 0;

/** A polyline that starts in a box, as far as it first leaves. */
export function untilOutside(box, points) {
  const outside = points.findIndex((point) => !isInBox(box, point));
  if (outside === -1) return points;
  const [from, to] = [points[outside - 1], points[outside]];
  const exitOn = (axis, least, most) =>
    to[axis] === from[axis]
      ? 1
      : ((to[axis] > from[axis] ? most : least) - from[axis]) / (to[axis] - from[axis]);
  const exit = Math.min(exitOn(0, box.left, box.right), exitOn(1, box.bottom, box.top));
  return [...points.slice(0, outside), pointBetween(from, to, exit)];
}

/** The middles of `count` equal lengths of a polyline. */
export function evenSamples(points, count) {
  const lengths = points.slice(1).map((point, i) => distance(points[i], point));
  const step = lengths.reduce((sum, length) => sum + length, 0) / count;
  if (step === 0) return [points[0]];
  const samples = [];
  let ahead = step / 2;
  lengths.forEach((length, i) => {
    for (; ahead < length; ahead += step) {
      samples.push(pointBetween(points[i], points[i + 1], ahead / length));
    }
    ahead -= length;
  });
  return samples;
}
