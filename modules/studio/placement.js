// Where new things land. `frame` is the board as it is seen; see modules/drawing.

import { fromScreen, gridStepMm, isOnScreen, toScreen } from "../drawing/index.js";
import {
  beamAxes,
  centreOf,
  distance,
  gapToRun,
  headingDeg,
  minus,
  moveItems,
  originOf,
  plus,
  roundTo,
  times,
  wrapDeg,
} from "../editing/index.js";
import { worldOutlineOf } from "../engine/index.js";

const CLEARANCE_MM = 6;
const SPACING_MM = 40;
const EDGE_POINTS = 36;

const alone = (element) => ({ elements: [element], annotations: [] });

const pointsOf = ({ elements, annotations }) => [
  ...elements.flatMap((element) => [originOf(element), ...worldOutlineOf(element).flat()]),
  ...annotations.flatMap(({ points }) => points),
];

/** `[[left, right], [bottom, top]]` */
function boundsOf(items) {
  const points = pointsOf(items);
  return [0, 1].map((axis) =>
    points.reduce(
      ([low, high], point) => [Math.min(low, point[axis]), Math.max(high, point[axis])],
      [Infinity, -Infinity],
    ),
  );
}

/** `(items) => (shift) =>` whether the items, so moved, keep clear of all the `elements`. */
function clearOf(elements) {
  const taken = elements.map((element) => boundsOf(alone(element)));
  const isApart = (a, b) => a[0] - b[1] >= CLEARANCE_MM || b[0] - a[1] >= CLEARANCE_MM;
  return (items) => {
    const own = boundsOf(items);
    return (shift) => {
      const [xs, ys] = own.map((ends, axis) => ends.map((end) => end + shift[axis]));
      return taken.every((other) => isApart(xs, other[0]) || isApart(ys, other[1]));
    };
  };
}

export const isInView = (frame, point) =>
  isOnScreen(frame, toScreen(frame, point), -EDGE_POINTS / 2);

/** The items moved by whole grid steps to the clear place in view that is nearest to `wanted`. */
function nearestClear(items, wanted, elements, frame) {
  const step = gridStepMm(frame.zoom);
  const centre = centreOf(items);
  const shifts = [];
  for (let x = EDGE_POINTS; x <= frame.width - EDGE_POINTS; x += step * frame.zoom) {
    for (let y = EDGE_POINTS; y <= frame.height - EDGE_POINTS; y += step * frame.zoom) {
      shifts.push(minus(fromScreen(frame, [x, y]), centre).map((mm) => roundTo(mm, step)));
    }
  }
  const best = minus(wanted, centre);
  shifts.sort((a, b) => distance(a, best) - distance(b, best));

  // Within a tank that fills the view nothing is clear, but two things can still be told apart.
  const standsOut = (shift) =>
    elements.every((other) => distance(originOf(other), plus(centre, shift)) > 1.5 * step);
  return moveItems(items, shifts.find(clearOf(elements)(items)) ?? shifts.find(standsOut) ?? best);
}

/** The stretches of every beam, each from its far end, first the beam that was last built on. */
function stretchesByPromise(elements) {
  const beams = [];
  for (const stretch of beamAxes(elements)) {
    const goesOn = beams.length > 0 && distance(beams.at(-1)[0].to, stretch.from) < 1e-6;
    if (goesOn) beams.at(-1).unshift(stretch);
    else beams.push([stretch]);
  }
  const gapOf = (beam) =>
    Math.round(gapToRun(originOf(elements.at(-1)), [beam[0].to, ...beam.map(({ from }) => from)]));
  return beams.sort((a, b) => gapOf(a) - gapOf(b)).flat();
}

/** Places in view along a stretch, on grid lines, from the usual spacing outward. */
function placesAlong({ from, to }, frame) {
  const length = distance(from, to);
  const unit = times(minus(to, from), 1 / length);
  const lead = Math.abs(unit[0]) >= Math.abs(unit[1]) ? 0 : 1;
  const step = gridStepMm(frame.zoom);
  const reach = Math.ceil(Math.max(frame.width, frame.height) / frame.zoom / step);
  const spacing = Math.min(Math.max(SPACING_MM, 2 * step), length / 2);
  // A bench that has grown to the edge goes on in order, and the board then widens its view.
  const mayOverrun = isInView(frame, from);
  return Array.from({ length: 2 * reach + 1 }, (_, i) => {
    const gridLine = roundTo([frame.cx, frame.cy][lead], step) + (i - reach) * step;
    const along = (gridLine - from[lead]) / unit[lead];
    return { along, point: plus(from, times(unit, along)).map((mm) => roundTo(mm, 1e-6)) };
  })
    .filter(({ along }) => along >= spacing / 2 && along < length)
    .filter(({ along, point }) => isInView(frame, point) || (mayOverrun && along <= 1.5 * spacing))
    .sort((a, b) => Math.abs(a.along - spacing) - Math.abs(b.along - spacing))
    .map(({ point }) => point);
}

function onBeam(element, elements, frame) {
  const isClear = clearOf(elements);
  for (const stretch of stretchesByPromise(elements)) {
    const angleDeg = wrapDeg(
      element.angleDeg + roundTo(headingDeg(stretch.from, stretch.to), 1e-4),
    );
    const turned = alone({ ...element, angleDeg });
    const place = placesAlong(stretch, frame).find(isClear(turned));
    if (place) return moveItems(turned, place);
  }
  return null;
}

/** A preset's element on the beam after what is there, or else in a clear place in view. */
export function placeElement(element, elements, frame) {
  const isSource = element.kind === "source";
  const [left] = fromScreen(frame, [Math.max(EDGE_POINTS, frame.width / 8), 0]);
  // A source starts at the left, level with what it is to shine on.
  const level = elements.find((other) => isInView(frame, originOf(other)))?.y ?? frame.cy;
  const wanted = [isSource ? left : frame.cx, level];
  const placed =
    (!isSource && onBeam(element, elements, frame)) ||
    nearestClear(alone(element), wanted, elements, frame);
  return placed.elements[0];
}

/** Copies of some items, moved to a clear place beside them. */
export function placeCopies(items, elements, frame) {
  const [[left, right]] = boundsOf(items);
  const gap = 2 * gridStepMm(frame.zoom);
  const aside = items.elements.length > 0 ? [right - left + gap, 0] : [0, -gap];
  return nearestClear(items, plus(centreOf(items), aside), elements, frame);
}
