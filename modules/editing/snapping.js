import {
  distance,
  headingDeg,
  minus,
  nearest,
  nearestOnSegment,
  originOf,
  RADIANS_PER_DEGREE,
  remainder,
  roundTo,
} from "../basics/index.js";
import { gridStepMm } from "../drawing/index.js";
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
const GRID_GUIDE_LENGTH = 36;

/** One coordinate: where it started or the grid line, if either is near, or else rounded. */
function snapCoordinate(value, start, zoom) {
  const stops = [roundTo(value, gridStepMm(zoom)), start];
  const stop = nearest(stops, (place) => Math.abs(place - value), REACH.grid / zoom);
  return { value: stop ?? roundMm(value, zoom), isCaught: stop !== null };
}

function snapToGrid(point, start, zoom) {
  const [x, y] = point.map((value, axis) => snapCoordinate(value, start[axis], zoom));
  const arm = GRID_GUIDE_LENGTH / zoom;
  const guide = (dx, dy) => [-1, 1].map((side) => [x.value + side * dx, y.value + side * dy]);
  const guides = [x.isCaught && guide(0, arm), y.isCaught && guide(arm, 0)].filter(Boolean);
  const key = `grid ${x.isCaught && x.value} ${y.isCaught && y.value}`;
  return { point: [x.value, y.value], snap: guides.length > 0 ? { key, guides } : null };
}

const gapTo = (point) => (line) => distance(point, nearestOnSegment(point, line.from, line.to));

function snapToAxis(point, start, { beams, axes }, zoom) {
  // Where a beam runs along an axis, the beam is the better name for it.
  const bias = (line) => (beams.includes(line) ? 0 : 1e-6);
  const gap = gapTo(point);
  const near = [...nearestAxes(axes, point), ...beams].filter(
    (line) => gap(line) <= REACH.axis / zoom,
  );
  const line = nearest(near, (candidate) => gap(candidate) + bias(candidate), Infinity);
  if (!line) return null;

  // The grid still acts along the line, on whichever coordinate changes faster there.
  const run = minus(line.to, line.from);
  const lead = Math.abs(run[0]) >= Math.abs(run[1]) - 1e-6 ? 0 : 1;
  const foot = nearestOnSegment(point, line.from, line.to);
  const { value, isCaught } = snapCoordinate(foot[lead], start[lead], zoom);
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

const snapPlace = (point, start, bench, zoom) =>
  snapToAxis(point, start, bench, zoom) ?? snapToGrid(point, start, zoom);

const SNAP_BY_FOCUS = { "2F": "twiceFocus", C: "centreOfCurvature" };

/** An Object is caught at F, 2F and C, where its image changes from one kind to another. */
function snapToFocus(object, target, { others }, zoom) {
  const { foci } = findFoci([object, ...others]);
  const focus = nearest(foci, ({ point }) => distance(point, target), REACH.focus / zoom);
  if (!focus) return null;
  const [x, y] = focus.point.map(tidy);
  const snap = { key: `focus ${x} ${y}`, target: SNAP_BY_FOCUS[focus.name] ?? "focus" };
  return { element: { ...object, x, y }, snap };
}

/** Against a face if one is near, else on an axis, else on the grid. */
function snapMove(element, target, bench, zoom) {
  const at = ([x, y]) => ({ ...element, x, y });
  const { point, snap } = snapPlace(target, originOf(element), bench, zoom);
  const onFocus = isObject(element) && snapToFocus(element, point, bench, zoom);
  if (onFocus) return onFocus;
  const reachMm = REACH.face / zoom;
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
const roundTurn = (angleDeg, arm) => wrapDeg(roundTo(angleDeg, arm > 150 ? 0.1 : 0.5));

/** To a 15° step, or square or at 45° to the beam through the pivot. */
function snapTurn(angleDeg, pivot, arm, bench, zoom) {
  const beam = nearest(bench.beams, gapTo(pivot), 1 / zoom);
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
 * surveyed once for a whole drag. It returns:
 *   move(element, [x, y]) → {element, snap}
 *   place([x, y], start) → {point, snap}
 *   turn(angleDeg, pivot, armInPoints) → {angleDeg, snap}
 */
export function createSnapper(snapping, others, zoom) {
  if (!snapping)
    return rounder(
      (mm) => roundMm(mm, zoom),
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
    place: (target, start) => snapPlace(target, start, bench, zoom),
    move: (element, target) => snapMove(element, target, bench, zoom),
    turn: (angleDeg, pivot, arm) => snapTurn(angleDeg, pivot, arm, bench, zoom),
  };
}
