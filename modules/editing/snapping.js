import {
  between,
  headingDeg,
  minus,
  nearest,
  nearestFraction,
  originOf,
  RADIANS_PER_DEGREE,
  remainder,
  roundTo,
  stretched,
} from "../basics/index.js";
import { gapOnScreen, gridStepMm, zoomToward } from "../drawing/index.js";
import { findFoci } from "../instruments/index.js";
import { isObject } from "../kinds/index.js";
import { beamAxes, elementAxes, nearestAxes } from "./axes.js";
import { findContact, surveyFaces } from "./contact.js";
import { roundMm, tidy, wrapDeg } from "./rounding.js";

/**
 * What has caught a dragged value. It is null when nothing has.
 * @typedef {object} Snap
 * @property {string} key changes with each new catch
 * @property {string} [target] names its message in `board:snaps`, if it needs one
 * @property {number[][][]} [guides] polylines on the board that show it
 * @property {boolean} [isFace] whether they lie along a face
 */

/** How near, in points on screen, each kind of snap catches. */
export const REACH = Object.freeze({ grid: 5, focus: 6, axis: 10, face: 9, turn: 6, light: 12 });

export const TURN_STEP_DEG = 15;
const WIDEST_TURN_CATCH_DEG = 5;
const TURN_STEPS = [
  { fromArm: 1000, degrees: 0.01 },
  { fromArm: 150, degrees: 0.1 },
  { fromArm: 0, degrees: 0.5 },
];
const GRID_GUIDE_LENGTH = 36;

const zoomOn = (axis, { zoom, stretch }) => zoom * stretch ** axis;

/** One coordinate: where it started or the grid line, if either is near, or else rounded. */
function snapCoordinate(point, start, axis, scale) {
  const [value, zoom] = [point[axis], zoomOn(axis, scale)];
  const stops = [roundTo(value, gridStepMm(zoom)), start[axis]];
  const stop = nearest(stops, (place) => Math.abs(place - value), REACH.grid / zoom);
  return { value: stop ?? roundMm(value, zoom), isCaught: stop !== null };
}

function snapToGrid(point, start, scale) {
  const [x, y] = [0, 1].map((axis) => snapCoordinate(point, start, axis, scale));
  const arm = GRID_GUIDE_LENGTH / scale.zoom;
  const guide = (dx, dy) => [-1, 1].map((side) => [x.value + side * dx, y.value + side * dy]);
  const guides = [x.isCaught && guide(0, arm / scale.stretch), y.isCaught && guide(arm, 0)].filter(
    Boolean,
  );
  const key = `grid ${x.isCaught && x.value} ${y.isCaught && y.value}`;
  return { point: [x.value, y.value], snap: guides.length > 0 ? { key, guides } : null };
}

/** The point of a line that looks nearest to another. */
function footOn({ from, to }, point, { stretch }) {
  const seen = [from, to, point].flatMap((place) => stretched(place, stretch));
  return between(from, to, nearestFraction(...seen));
}

const gapTo = (point, scale) => (line) => gapOnScreen(scale, point, footOn(line, point, scale));

function snapToAxis(point, start, { beams, axes }, scale) {
  // Where a beam runs along an axis, the beam is the better name for it.
  const bias = (line) => (beams.includes(line) ? 0 : 1e-6);
  const gap = gapTo(point, scale);
  const near = [...nearestAxes(axes, point), ...beams].filter((line) => gap(line) <= REACH.axis);
  const line = nearest(near, (candidate) => gap(candidate) + bias(candidate), Infinity);
  if (!line) return null;

  // The grid still acts along the line, on whichever coordinate changes faster there.
  const run = minus(line.to, line.from);
  const lead = Math.abs(run[0]) >= Math.abs(run[1]) - 1e-6 ? 0 : 1;
  const foot = footOn(line, point, scale);
  const { value, isCaught } = snapCoordinate(foot, start, lead, scale);
  const other = tidy(line.from[1 - lead] + ((value - line.from[lead]) * run[1 - lead]) / run[lead]);
  return {
    point: lead === 0 ? [value, other] : [other, value],
    snap: {
      key: `axis ${isCaught && value}`,
      target: beams.includes(line) ? "beam" : "axis",
      guides: [[line.from, line.to]],
    },
  };
}

const snapPlace = (point, start, bench, scale) =>
  snapToAxis(point, start, bench, scale) ?? snapToGrid(point, start, scale);

const SNAP_BY_FOCUS = { "2F": "twiceFocus", C: "centreOfCurvature" };

/** An Object is caught at F, 2F and C, where its image changes from one kind to another. */
function snapToFocus(object, target, { others }, scale) {
  const { foci } = findFoci([object, ...others]);
  const focus = nearest(foci, ({ point }) => gapOnScreen(scale, point, target), REACH.focus);
  if (!focus) return null;
  const [x, y] = focus.point.map(tidy);
  const snap = { key: `focus ${x} ${y}`, target: SNAP_BY_FOCUS[focus.name] ?? "focus" };
  return { element: { ...object, x, y }, snap };
}

/** Against a face if one is near, else on an axis, else on the grid. */
function snapMove(element, target, bench, scale) {
  const at = ([x, y]) => ({ ...element, x, y });
  const { point, snap } = snapPlace(target, originOf(element), bench, scale);
  const onFocus = isObject(element) && snapToFocus(element, point, bench, scale);
  if (onFocus) return onFocus;
  const reachMm = REACH.face / zoomToward(scale, element.angleDeg);
  const touching = findContact(at(target), bench.faces, reachMm);
  if (!touching) return { element: at(point), snap };
  // From the snapped place, a flat face also stays on its beam as it slides along its neighbour.
  const contact = findContact(at(point), bench.faces, reachMm) ?? touching;
  const key = contact.isJoint ? "cemented" : "touching";
  return {
    element: contact.element,
    snap: { key, target: key, guides: [contact.face], isFace: true },
  };
}

/** A dragged angle without snapping: the longer the arm in points, the finer. */
const roundTurn = (angleDeg, arm) =>
  wrapDeg(roundTo(angleDeg, TURN_STEPS.find(({ fromArm }) => arm >= fromArm).degrees));

/** To a 15° step, or square or at 45° to the beam through the pivot. */
function snapTurn(angleDeg, pivot, arm, bench, scale) {
  const beam = nearest(bench.beams, gapTo(pivot, scale), 1);
  const stops = [roundTo(angleDeg, TURN_STEP_DEG)];
  if (beam) stops.unshift(angleDeg - remainder(angleDeg - headingDeg(beam.from, beam.to), 45));
  const reachDeg = Math.min(WIDEST_TURN_CATCH_DEG, REACH.turn / arm / RADIANS_PER_DEGREE);
  const stop = nearest(stops, (place) => Math.abs(place - angleDeg), reachDeg);
  if (stop === null) return { angleDeg: roundTurn(angleDeg, arm), snap: null };
  return { angleDeg: wrapDeg(stop), snap: { key: `turn ${wrapDeg(stop)}` } };
}

function rounder(roundLength, roundAngle, caught) {
  function place(target) {
    const point = target.map(roundLength);
    return { point, snap: caught(point) };
  }
  return {
    place,
    move(element, target) {
      const { point, snap } = place(target);
      return { element: { ...element, x: point[0], y: point[1] }, snap };
    },
    turn(wanted, pivot, arm) {
      const angleDeg = roundAngle(wanted, arm);
      return { angleDeg, snap: caught(angleDeg) };
    },
  };
}

/**
 * `snapping` is true (faces, axes, grid and 15° steps attract), false (values are only rounded) or
 * {gridMm, angleStepDeg} (always on those steps). `others` are the elements that stay put; they are
 * surveyed once for a whole drag. `scale` is the `{zoom, stretch}` of the board. It returns:
 *   move(element, [x, y]) → {element, snap}
 *   place([x, y], start) → {point, snap}
 *   turn(angleDeg, pivot, armInPoints) → {angleDeg, snap}
 */
export function createSnapper(snapping, others, scale) {
  if (!snapping)
    return rounder(
      (mm, axis) => roundMm(mm, zoomOn(axis, scale)),
      roundTurn,
      () => null,
    );
  if (snapping !== true) {
    return rounder(
      (mm) => roundTo(mm, snapping.gridMm),
      (angleDeg) => wrapDeg(roundTo(angleDeg, snapping.angleStepDeg)),
      (value) => ({ key: `step ${value}`, guides: [] }),
    );
  }
  const bench = {
    others,
    beams: beamAxes(others),
    axes: elementAxes(others),
    faces: surveyFaces(others),
  };
  return {
    place: (target, start) => snapPlace(target, start, bench, scale),
    move: (element, target) => snapMove(element, target, bench, scale),
    turn: (angleDeg, pivot, arm) => snapTurn(angleDeg, pivot, arm, bench, scale),
  };
}
