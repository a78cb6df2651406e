// Where new things land. `frame` is the board as it is seen; see modules/drawing.

import {
  distance,
  gapToRun,
  headingDeg,
  minus,
  nearest,
  originOf,
  plus,
  roundTo,
  times,
  toWorld,
} from "../basics/index.js";
import { fromScreen, gridStepMm, isOnScreen, toScreen } from "../drawing/index.js";
import { beamAxes, centreOf, moveItems, wrapDeg } from "../editing/index.js";
import { diffracts, worldOutlineOf } from "../engine/index.js";
import { findProblem, KINDS } from "../scheme/index.js";
import { isLength } from "../text/index.js";

const CLEARANCE = { mm: 6, points: 12 };
const SHRINKAGES = [0.5, 0.25, 0.1];
const USUAL_VIEW_MM = 300;
const SPACING_MM = 40;
const EDGE_POINTS = 36;

const tidied = (mm) => roundTo(mm, 1e-6);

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
function clearOf(elements, frame) {
  const gap = Math.min(CLEARANCE.mm, CLEARANCE.points / frame.zoom);
  const taken = elements.map((element) => ({
    kind: element.kind,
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
        ({ kind, bounds: [otherXs, otherYs] }) =>
          isApart(xs, otherXs) ||
          isApart(ys, otherYs) ||
          (kind === "medium" && isWithin(xs, otherXs) && isWithin(ys, otherYs)),
      );
    };
  };
}

export const isInView = (frame, point) =>
  isOnScreen(frame, toScreen(frame, point), -EDGE_POINTS / 2);

/** Whole grid steps, as far either way as the view is long. */
function gridOffsets({ width, height, zoom }) {
  const step = gridStepMm(zoom);
  const reach = Math.ceil(Math.max(width, height) / zoom / step);
  return Array.from({ length: 2 * reach + 1 }, (_, i) => (i - reach) * step);
}

/** The items moved by whole grid steps to a clear place near `wanted`, in view if there is one. */
function nearestClear(items, wanted, isClear, frame) {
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

/** The stretches of every beam, each from its far end, first the beam that was last built on. */
function stretchesByPromise(elements) {
  const beams = [];
  for (const stretch of beamAxes(elements)) {
    const goesOn = beams.length > 0 && distance(beams.at(-1)[0].to, stretch.from) < 1e-6;
    if (goesOn) beams.at(-1).unshift(stretch);
    else beams.push([stretch]);
  }
  if (beams.length === 0) return [];
  // Every beam that passes through a thick body counts as near as the next, so the brightest leads.
  const last = elements.at(-1);
  const girth = Math.min(...boundsOf(alone(last)).map(([low, high]) => (high - low) / 2));
  const gapOf = (beam) =>
    Math.round(
      Math.max(girth, gapToRun(originOf(last), [beam[0].to, ...beam.map(({ from }) => from)])),
    );
  return beams.sort((a, b) => gapOf(a) - gapOf(b)).flat();
}

/** Places in view along a stretch, on grid lines, from the usual spacing outward. */
function placesAlong({ from, to }, frame) {
  const length = distance(from, to);
  const unit = times(minus(to, from), 1 / length);
  const lead = Math.abs(unit[0]) >= Math.abs(unit[1]) ? 0 : 1;
  const step = gridStepMm(frame.zoom);
  const spacing = Math.min(Math.max(SPACING_MM, 2 * step), length / 2);
  // A bench that has grown to the edge goes on in order, and the board then widens its view.
  const mayOverrun = isInView(frame, from);
  return gridOffsets(frame)
    .map((offset) => {
      const gridLine = roundTo([frame.cx, frame.cy][lead], step) + offset;
      const along = (gridLine - from[lead]) / unit[lead];
      return { along, point: plus(from, times(unit, along)).map(tidied) };
    })
    .filter(({ along }) => along >= spacing / 2 && along < length)
    .filter(({ along, point }) => isInView(frame, point) || (mayOverrun && along <= 1.5 * spacing))
    .sort((a, b) => Math.abs(a.along - spacing) - Math.abs(b.along - spacing))
    .map(({ point }) => point);
}

function shrunk(element, factor) {
  const { kind, props } = element;
  const keepsOpenings = kind === "slit" && diffracts(props);
  const scaled = Object.entries(KINDS[kind].fields).map(([name, { type, unit }]) => {
    const value = props[name];
    if (type === "vertices")
      return [name, value.map((vertex) => vertex.map((mm) => tidied(mm * factor)))];
    const isSize = isLength(unit) && value !== null && (!keepsOpenings || name === "lengthMm");
    return [name, isSize ? tidied(value * factor) : value];
  });
  return { ...element, y: element.y * factor, props: Object.fromEntries(scaled) };
}

/** The element, and smaller ones for a bench like a camera lens, where it would dwarf the rest. */
function sizesOf(element, { width, zoom }) {
  const factors = SHRINKAGES.filter((factor) => width / zoom <= factor * USUAL_VIEW_MM);
  return [
    element,
    ...factors.map((factor) => shrunk(element, factor)).filter((small) => !findProblem(small)),
  ];
}

function onBeam(element, elements, isClear, frame) {
  const sizes = sizesOf(element, frame);
  for (const stretch of stretchesByPromise(elements)) {
    const heading = roundTo(headingDeg(stretch.from, stretch.to), 1e-4);
    const places = placesAlong(stretch, frame);
    for (const sized of sizes) {
      const [x, y] = toWorld({ x: 0, y: 0, angleDeg: heading }, [0, sized.y]).map(tidied);
      const turned = alone({ ...sized, x, y, angleDeg: wrapDeg(element.angleDeg + heading) });
      const place = places.find(isClear(turned));
      if (place) return moveItems(turned, place);
    }
  }
  return null;
}

function underSources({ props }, elements, { zoom }) {
  const sources = elements.filter(({ kind }) => kind === "source");
  if (sources.length === 0) return null;
  const [, [bottom]] = boundsOf({ elements: sources, annotations: [] });
  return bottom - props.beamWidthMm / 2 - gridStepMm(zoom);
}

/** A preset's element on the beam after what is there, or else in a clear place in view. */
export function placeElement(element, elements, frame) {
  const isSource = element.kind === "source";
  const [left] = fromScreen(frame, [Math.max(EDGE_POINTS, frame.width / 8), 0]);
  const seen = elements.filter((other) => isInView(frame, originOf(other)));
  // A source starts at the left: level with what it is to shine on, or under the other sources.
  const level = seen[0]?.y ?? frame.cy;
  const wanted = isSource ? [left, underSources(element, seen, frame) ?? level] : [frame.cx, level];
  const isClear = clearOf(elements, frame);
  const placed =
    (!isSource && onBeam(element, elements, isClear, frame)) ||
    nearestClear(alone(element), wanted, isClear, frame);
  return placed.elements[0];
}

/** Copies of some items, moved to a clear place beside them. */
export function placeCopies(items, elements, frame) {
  const [[left, right]] = boundsOf(items);
  const gap = 2 * gridStepMm(frame.zoom);
  const aside = items.elements.length > 0 ? [right - left + gap, 0] : [0, -gap];
  return nearestClear(items, plus(centreOf(items), aside), clearOf(elements, frame), frame);
}
