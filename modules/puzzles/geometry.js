import { between, distance, gapToRun, legsOf, sumOf } from "../basics/index.js";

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

export const lengthOf = (points) => sumOf(legsOf(points), (leg) => distance(...leg));

/** The point `mm` along a polyline, or its end if it is shorter. */
export function pointAlong(points, mm) {
  let left = mm;
  for (const leg of legsOf(points)) {
    const length = distance(...leg);
    if (left < length) return between(...leg, left / length);
    left -= length;
  }
  return points.at(-1);
}

/** The middles of `count` equal lengths of a polyline. */
export function evenSamples(points, count) {
  const step = lengthOf(points) / count;
  return Array.from({ length: count }, (_, i) => pointAlong(points, (i + 0.5) * step));
}

/** Douglas–Peucker: the corners of a polyline, without its wobbles. */
export function cornersOf(points, wobbleMm) {
  if (points.length < 3) return points;
  const chord = [points[0], points.at(-1)];
  const gaps = points.map((point) => gapToRun(point, chord));
  const widest = gaps.indexOf(Math.max(...gaps));
  if (gaps[widest] <= wobbleMm) return chord;
  return [
    ...cornersOf(points.slice(0, widest + 1), wobbleMm),
    ...cornersOf(points.slice(widest), wobbleMm).slice(1),
  ];
}
