// First-order optics along a route. Each surface maps object points to image points. A point is
// [x·w, y·w, w], so one at infinity is a direction with w = 0, and needs no case of its own.
import { directionOf, dot, minus, originOf, plus, times, toWorld } from "../../basics/index.js";
import { WAVE } from "../../engine/index.js";
import { hasOpticalAxis, hasOrders } from "../../kinds/index.js";
import { along, axisThrough, isParallel, pointOn } from "../axes.js";
import { isRound } from "./bench.js";

/**
 * What lies z along `before` from the surface has its image ratio·z / (1 + power·z) along `after`.
 * @typedef {object} Step
 * @property {import("./bench.js").Crossing} crossing
 * @property {number[]} origin  its vertex, or a point of a flat surface; `normal` points onward
 * @property {number[]} before
 * @property {number[]} after
 * @property {number} ratio
 * @property {number} power  in 1/mm
 */

const AFOCAL_BEYOND_MM = 1e6;

// In its order 0, a curved grating is a curved mirror.
const hasOwnAxis = ({ element, next }) =>
  hasOpticalAxis(element) ||
  (hasOrders(element) && Boolean(element.props.curvatureMm) && next.order === 0);

/** Whether it is a lens's, a curved mirror's or a ball's. */
export const hasAxis = (crossing) => hasOwnAxis(crossing) || isRound(crossing);

const normalOf = ({ segment }) => [segment.nx, segment.ny];

const mirrored = (direction, normal) => minus(direction, times(normal, 2 * dot(direction, normal)));

function ownAxis(crossing) {
  const axis = directionOf(crossing.element.angleDeg);
  return times(axis, Math.sign(dot(axis, normalOf(crossing))) || 1);
}

/** The direction of the principal axis on the other side of a surface, or null if that bends it. */
function axisBeyond(crossing, axis) {
  if (!axis) return null;
  if (hasAxis(crossing)) return crossing.reflects ? times(axis, -1) : axis;
  if (crossing.reflects) return mirrored(axis, normalOf(crossing));
  return isParallel(axis, normalOf(crossing)) ? axis : null;
}

/** The direction in which the nearest optic's principal axis comes to each crossing, or null. */
function axesOf(crossings) {
  const axes = crossings.map((it) => (hasOwnAxis(it) ? ownAxis(it) : null));
  for (let i = 1; i < axes.length; i++) axes[i] ??= axisBeyond(crossings[i - 1], axes[i - 1]);
  for (let i = axes.length - 2; i >= 0; i--) axes[i] ??= axisBeyond(crossings[i], axes[i + 1]);
  crossings.forEach(({ segment }, i) => {
    if (i > 0) axes[i] ??= axisBeyond(crossings[i - 1], axes[i - 1]);
    if (isRound(crossings[i])) axes[i] ??= [segment.dx, segment.dy];
  });
  return axes;
}

/** Where the axis meets an optic's surface, and the curvature there: positive if the centre lies ahead. */
function vertexOf(crossing, axis) {
  const { element, face, segment } = crossing;
  const centre = originOf(element);
  if (isRound(crossing)) {
    const isAhead = dot(minus(centre, [segment.x2, segment.y2]), normalOf(crossing)) > 0;
    const radiusMm = (isAhead ? 0.5 : -0.5) * element.props.widthMm;
    return { origin: minus(centre, times(axis, radiusMm)), curvature: 1 / radiusMm };
  }
  const bend = face ? face.curvature + 2 * (face.asphere?.[0] ?? 0) : 1 / element.props.curvatureMm;
  const way = Math.sign(dot(axis, directionOf(element.angleDeg)));
  return { origin: toWorld(element, [face?.vertexU ?? 0, 0]), curvature: way * bend };
}

function axialStep(crossing, axis) {
  const { element, face, reflects, n1, n2 } = crossing;
  const { origin, curvature } = vertexOf(crossing, axis);
  const step = { crossing, origin, normal: axis, before: axis, after: axis, ratio: 1 };
  if (reflects) return { ...step, after: times(axis, -1), power: -2 * curvature };
  if (!face) return { ...step, power: 1 / element.props.idealFocalMm };
  return { ...step, ratio: n2 / n1, power: (n2 / n1 - 1) * curvature };
}

/** A face that is not square to the axis is taken at its ray's own angles, by Coddington's equation. */
function flatStep(crossing, axis) {
  const { segment, next, reflects, n1, n2 } = crossing;
  const normal = normalOf(crossing);
  const step = { crossing, origin: [segment.x2, segment.y2], normal, before: normal, power: 0 };
  const walksOff = segment.wave === WAVE.EXTRAORDINARY || next.wave === WAVE.EXTRAORDINARY;
  if (reflects && !walksOff) return { ...step, after: times(normal, -1), ratio: 1 };
  if (!walksOff && axis && isParallel(axis, normal))
    return { ...step, after: normal, ratio: n2 / n1 };
  const [before, after] = [segment, next].map(({ dx, dy }) => [dx, dy]);
  return { ...step, before, after, ratio: (n2 / n1) * (dot(after, normal) / segment.cos) ** 2 };
}

/** @returns {Step[]} */
export function stepsOf(crossings) {
  const axes = axesOf(crossings);
  return crossings.map((it, i) => (hasAxis(it) ? axialStep : flatStep)(it, axes[i]));
}

/** The same surfaces, for light that goes the other way. */
export const reversed = (steps) =>
  steps
    .map((step) => ({
      ...step,
      before: times(step.after, -1),
      after: times(step.before, -1),
      ratio: 1 / step.ratio,
      power: step.power / step.ratio,
    }))
    .reverse();

function imageBy([x, y, w], { origin, normal, before, after, ratio, power }) {
  const [dx, dy] = [x - w * origin[0], y - w * origin[1]];
  const z = (dx * normal[0] + dy * normal[1]) / dot(before, normal);
  const weight = w + power * z;
  return [
    weight * origin[0] + dx + z * (ratio * after[0] - before[0]),
    weight * origin[1] + dy + z * (ratio * after[1] - before[1]),
    weight,
  ];
}

/** The image of a point. It is `wideningOf(steps)` × the point's w ÷ its own w times the size. */
export const imageThrough = (steps, point) => steps.reduce(imageBy, point);

export const wideningOf = (steps) =>
  steps.reduce(
    (product, { normal, before, after }) =>
      product * Math.abs(dot(after, normal) / dot(before, normal)),
    1,
  );

export const onBoard = ([x, y, w]) => [x / w, y / w];

export const axisBefore = ({ origin, before }) => axisThrough(origin, before);

export const axisAfter = ({ origin, after }) => axisThrough(origin, after);

/** Carries an axis over a flat surface: the `axis` from there on, and the `lengthMm` up to it. */
export function axisOver({ x, y, cos, sin }, step) {
  const lengthMm = dot(minus(step.origin, [x, y]), step.normal) / dot([cos, sin], step.normal);
  const [dx, dy] = imageBy([cos, sin, 0], step);
  const point = plus([x, y], times([cos, sin], lengthMm));
  return { axis: axisThrough(point, times([dx, dy], 1 / Math.hypot(dx, dy))), lengthMm };
}

/** Where light that comes along the axis is focused. */
export const focusThrough = (steps) => imageThrough(steps, [...steps[0].before, 0]);

/**
 * Of steps that begin and end at an optic, `[front, back]`: each side's `focalMm`, `focus` and
 * `principalPoint`, and the `focusMm` from its vertex. Null if parallel light leaves parallel.
 */
export function cardinalPointsOf(steps) {
  const ways = [reversed(steps), steps];
  const foci = ways.map(focusThrough);
  const sides = ways.map((way, i) => {
    const axis = axisAfter(way.at(-1));
    const focus = onBoard(foci[i]);
    const focusMm = along(axis, ...focus);
    const focalMm = wideningOf(ways[1 - i]) / foci[1 - i][2];
    return { focalMm, focus, focusMm, principalPoint: pointOn(axis, focusMm - focalMm) };
  });
  return sides.every(({ focalMm }) => Math.abs(focalMm) < AFOCAL_BEYOND_MM) ? sides : null;
}
