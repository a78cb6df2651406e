import { between, distance, sumOf } from "../basics/index.js";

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
  return [...points.slice(0, outside), between(from, to, exit)];
}

/** The middles of `count` equal lengths of a polyline. */
export function evenSamples(points, count) {
  const lengths = points.slice(1).map((point, i) => distance(points[i], point));
  const step = sumOf(lengths) / count;
  if (step === 0) return [points[0]];
  const samples = [];
  let ahead = step / 2;
  lengths.forEach((length, i) => {
    for (; ahead < length; ahead += step) {
      samples.push(between(points[i], points[i + 1], ahead / length));
    }
    ahead -= length;
  });
  return samples;
}
