// What an Object aims its rays at. Optics count here as flat sheets, and nothing stands in the way.
import {
  directionOf,
  distance,
  dot,
  memoized,
  minus,
  nearest,
  originOf,
  plus,
  times,
  toLocal,
  toWorld,
} from "../../basics/index.js";
import {
  encloses,
  hasOpenings,
  hasOpticalAxis,
  isBlock,
  isLens,
  isMirror,
  lensWidthMm,
  shapeOf,
  takesReadings,
} from "../../kinds/index.js";
import { JOINT_MM, TRACE_LIMITS } from "../constants.js";

export const tipOf = (object) => toWorld(object, [0, object.props.heightMm]);

export const isOptic = (element) => isLens(element) || isMirror(element);

const knownLensWidthMm = memoized(lensWidthMm);

export const halfWidthOf = (optic) =>
  (isLens(optic) ? knownLensWidthMm(optic.props) : optic.props.lengthMm) / 2;

/** The first of some optics on a line, with the `point` where it is met; or null. */
function firstOnLine(optics, from, direction) {
  const meetings = optics.map((optic) => {
    const normal = directionOf(optic.angleDeg);
    const rangeMm = dot(minus(originOf(optic), from), normal) / dot(direction, normal);
    return { optic, normal, rangeMm, point: plus(from, times(direction, rangeMm)) };
  });
  const isMet = ({ optic, rangeMm, point }) =>
    rangeMm > -JOINT_MM && distance(point, originOf(optic)) <= halfWidthOf(optic);
  return nearest(meetings.filter(isMet), ({ rangeMm }) => rangeMm, Infinity);
}

const surrounds = (block, point) => encloses(shapeOf(block).curves, ...toLocal(block, point));

/**
 * The first lens or mirror that an Object faces. Without one it turns to the nearest, or else to a
 * pinhole, a block or a screen. Null if there is none of these among the whole `elements`.
 */
export function targetOf(object, elements) {
  const foot = originOf(object);
  const isApart = (optic) =>
    [foot, tipOf(object)].every((end) => Math.abs(toLocal(optic, end)[0]) > JOINT_MM);
  const optics = elements.filter((it) => isOptic(it) && isApart(it));
  const faced = firstOnLine(optics, foot, directionOf(object.angleDeg));
  if (faced) return faced.optic;
  const ranks = [
    optics,
    elements.filter((it) => hasOpenings(it) && it.props.count > 0),
    elements.filter((it) => takesReadings(it) || (isBlock(it) && !surrounds(it, foot))),
  ];
  const isAhead = (element) => toLocal(object, originOf(element))[0] > 0;
  const choices = ranks.map((rank) => rank.filter(isAhead));
  if (!object.props.atInfinity) choices.splice(1, 0, optics);
  const best = choices.find((choice) => choice.length > 0) ?? [];
  return nearest(best, (element) => distance(originOf(element), foot), Infinity);
}

/** The lenses and mirrors that the principal axis meets in turn, from an Object's `first` on. */
export function opticsFrom(object, first, elements) {
  const optics = elements.filter(isOptic);
  const heading = directionOf(object.angleDeg);
  let direction = times(heading, Math.sign(toLocal(object, originOf(first))[0]));
  let meeting = { optic: first, normal: directionOf(first.angleDeg), point: originOf(first) };
  let here = [];
  const met = [];
  while (meeting && met.length < TRACE_LIMITS.bounces) {
    const { optic, normal, point, rangeMm } = meeting;
    const onward = dot(direction, normal);
    met.push(optic);
    here = rangeMm < JOINT_MM ? [...here, optic] : [optic];
    direction = isMirror(optic)
      ? minus(direction, times(normal, 2 * onward))
      : times(normal, Math.sign(onward));
    const others = optics.filter((it) => !here.includes(it));
    meeting = firstOnLine(others, hasOpticalAxis(optic) ? originOf(optic) : point, direction);
  }
  return met;
}
