// Where there is room on the board. Items are `{elements, annotations}`.

import { distance, minus, nearest, originOf, plus, roundTo } from "../../basics/index.js";
import { gridStepMm, isOnScreen, toScreen } from "../../drawing/index.js";
import { centreOf, moveItems } from "../../editing/index.js";
import { boxCornersOf, isTank } from "../../kinds/index.js";

const CLEARANCE = { mm: 6, points: 12 };

export const EDGE_POINTS = 36;

export const alone = (element) => ({ elements: [element], annotations: [] });

const pointsOf = ({ elements, annotations }) => [
  ...elements.flatMap((element) => [originOf(element), ...boxCornersOf(element)]),
  ...annotations.flatMap(({ points }) => points),
];

/** `[[left, right], [bottom, top]]` */
export function boundsOf(items) {
  const points = pointsOf(items);
  return [0, 1].map((axis) =>
    points.reduce(
      ([low, high], point) => [Math.min(low, point[axis]), Math.max(high, point[axis])],
      [Infinity, -Infinity],
    ),
  );
}

/** `(items) => (shift) =>` whether the items, so moved, keep clear of all the `elements`. */
export function clearOf(elements, frame) {
  const gap = Math.min(CLEARANCE.mm, CLEARANCE.points / frame.zoom);
  const taken = elements.map((element) => ({
    holdsOthers: isTank(element),
    bounds: boundsOf(alone(element)),
  }));
  const isApart = (a, b) => a[0] - b[1] >= gap || b[0] - a[1] >= gap;
  const isWithin = (a, b) => a[0] - b[0] >= gap && b[1] - a[1] >= gap;
  return (items) => {
    const own = boundsOf(items);
    return (shift) => {
      const [xs, ys] = own.map((ends, axis) => ends.map((end) => end + shift[axis]));
      // A medium with room to spare is a tank, in which things are meant to stand.
      return taken.every(
        ({ holdsOthers, bounds: [otherXs, otherYs] }) =>
          isApart(xs, otherXs) ||
          isApart(ys, otherYs) ||
          (holdsOthers && isWithin(xs, otherXs) && isWithin(ys, otherYs)),
      );
    };
  };
}

export const isInView = (frame, point) =>
  isOnScreen(frame, toScreen(frame, point), -EDGE_POINTS / 2);

/** Whole grid steps, as far either way as the view is long. */
export function gridOffsets({ width, height, zoom }) {
  const step = gridStepMm(zoom);
  const reach = Math.ceil(Math.max(width, height) / zoom / step);
  return Array.from({ length: 2 * reach + 1 }, (_, i) => (i - reach) * step);
}

/** The items moved by whole grid steps to a clear place near `wanted`, in view if there is one. */
export function nearestClear(items, wanted, isClear, frame) {
  const step = gridStepMm(frame.zoom);
  const centre = centreOf(items);
  const best = minus(wanted, centre).map((mm) => roundTo(mm, step));
  const offsets = gridOffsets(frame);
  const clear = offsets
    .flatMap((dx) => offsets.map((dy) => plus(best, [dx, dy])))
    .filter(isClear(items));
  const nearestOf = (shifts) => nearest(shifts, (shift) => distance(shift, best), Infinity);
  const inView = clear.filter((shift) => isInView(frame, plus(centre, shift)));
  return moveItems(items, nearestOf(inView) ?? nearestOf(clear) ?? best);
}
