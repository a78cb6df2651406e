import { distance, gapToRun, minus, nearest, plus, roundTo } from "../basics/index.js";

const CORNER_REACH_PT = 22;
const LEG_REACH_PT = 12;
const WOBBLE_PT = 5;

const rounded = (point) => point.map((value) => roundTo(value, 0.1));

/** Douglas–Peucker: the corners of a stroke, without the wobble of the finger that drew it. */
function cornersOf(points, wobbleMm) {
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

export const addCorner = (guess, point) => [...guess, rounded(point)];

export const moveCorner = (guess, index, shift) =>
  guess.map((corner, i) => (i === index ? rounded(plus(corner, shift)) : corner));

/**
 * What a finger put down at `start` does to a guess, as `(point) => guess`. On a corner it moves
 * it, on a leg it pulls out a new corner, on the light it draws afresh, and elsewhere it draws on.
 */
export function startStroke({ shown, hidden }, guess, start, zoom) {
  const indices = [...guess.keys()];
  const corner = nearest(indices, (i) => distance(guess[i], start), CORNER_REACH_PT / zoom);
  if (corner !== null) return (point) => moveCorner(guess, corner, minus(point, start));

  const isOnLight = gapToRun(start, shown) < CORNER_REACH_PT / zoom;
  const gapToLeg = (i) => gapToRun(start, [guess[i - 1] ?? hidden[0], guess[i]]);
  const leg = isOnLight ? null : nearest(indices, gapToLeg, LEG_REACH_PT / zoom);
  if (leg !== null)
    return (point) => [...addCorner(guess.slice(0, leg), point), ...guess.slice(leg)];

  const isAtTip = distance(start, hidden[0]) < CORNER_REACH_PT / zoom;
  const stroke = [start];
  return (point) => {
    stroke.push(point);
    const corners = cornersOf(stroke, WOBBLE_PT / zoom).slice(isAtTip ? 1 : 0);
    return corners.reduce(addCorner, isOnLight ? [] : guess);
  };
}
