import { distance } from "../../basics/index.js";
import { isCurvedMirror, isGlassLens } from "../../kinds/index.js";
import { along, axisThrough } from "../axes.js";
import {
  axisAfter,
  axisBefore,
  cardinalPointsOf,
  hasAxis,
  imageThrough,
  onBoard,
  stepsOf,
  wideningOf,
} from "../paraxial/steps.js";

/**
 * An object or an image. At infinity its `point` is null, and its light goes along `direction`.
 * @typedef {{point: ?number[], direction: ?number[], foot: ?number[], isReal: boolean}} Arrow
 *
 * What one lens, mirror, prism or block makes of the image before it.
 * @typedef {object} Stage
 * @property {string} elementId
 * @property {Arrow} object
 * @property {Arrow} image
 * @property {number} objectMm  u, and `imageMm` v: positive when real, and Infinity at infinity.
 *   They are taken from the points of `frontAxis` and `backAxis`, which run the way the light goes
 *   and start at the principal points of whatever has a focus
 * @property {?number} focalMm  with `foci`, the points F and F′; null for what has no power
 * @property {?number} magnification  negative when inverted; null to or from infinity
 * @property {?number} totalMagnification  the same, from the first object
 * @property {boolean} isFormed  false if the light meets something else before it makes this image
 * @property {import("../paraxial/routes.js").Leg} leg
 * @property {number} crossingCount  how many of the route's crossings lead to the image
 */

/** Shorter stretches of air lie inside a compound lens, where nobody looks for an image. */
const OPEN_AIR_MM = 15;
/** An object within 0.02% of a focus is at it, and its image at infinity. A cinema's is at 600 f. */
const MOST_FOCAL_LENGTHS = 5000;
const ROUNDING = 1 - 1e-9;

function placeOf(point, axis, furthestMm) {
  const place = onBoard(point);
  return Math.abs(along(axis, ...place)) < furthestMm ? place : null;
}

/** `way` is 1 for an image, which is real ahead of the `vertex` axis, and −1 for an object. */
function arrowOf({ tip, foot, furthestMm }, vertex, way) {
  const point = placeOf(tip, vertex, furthestMm);
  if (!point) {
    const size = Math.hypot(tip[0], tip[1]) * Math.sign(tip[0] * vertex.cos + tip[1] * vertex.sin);
    return { point, direction: [tip[0] / size, tip[1] / size], foot: null, isReal: way < 0 };
  }
  // A tilted lens can put the two ends of an arrow on opposite sides of infinity.
  const isWhole = foot && foot[2] * tip[2] > 0;
  const isReal = way * along(vertex, ...point) > 0;
  return {
    point,
    direction: null,
    foot: isWhole ? placeOf(foot, vertex, furthestMm) : null,
    isReal,
  };
}

/** The steps of each element in turn. They end where light skids round the inside of a mirror. */
function stepsByElement(steps) {
  const groups = [];
  for (const step of steps) {
    const { element, segment } = step.crossing;
    const isSame = groups.at(-1)?.[0].crossing.element === element;
    if (isSame && isCurvedMirror(element)) break;
    if (isSame && segment.medium >= 0) groups.at(-1).push(step);
    else groups.push([step]);
  }
  return groups;
}

function isFormed({ point, isReal }, lastStep, nextStep) {
  const { element, leg, next } = lastStep.crossing;
  if (!point) return false;
  if (isReal) return leg.reachMm >= ROUNDING * along(axisAfter(lastStep), ...point);
  if (!nextStep) return true;
  const isCompound = isGlassLens(element) && isGlassLens(nextStep.crossing.element);
  return (
    next.medium < 0 && !(isCompound && distance(lastStep.origin, nextStep.origin) < OPEN_AIR_MM)
  );
}

/**
 * The images along a route, of an object whose `tip` and `foot` (or null) are points as steps take them.
 * @returns {Stage[]}
 */
export function stagesAlong(crossings, start) {
  const groups = stepsByElement(stepsOf(crossings));
  let before = { ...start, furthestMm: Infinity };
  let widening = 1;
  return groups.map((steps, i) => {
    const [first, last] = [steps[0], steps.at(-1)];
    const [tip, foot] = [before.tip, before.foot].map((end) => end && imageThrough(steps, end));
    const sides = steps.some(({ crossing }) => hasAxis(crossing)) ? cardinalPointsOf(steps) : null;
    const furthestMm = sides ? MOST_FOCAL_LENGTHS * Math.abs(sides[1].focalMm) : before.furthestMm;
    const after = { tip, foot, furthestMm };
    const object = arrowOf(before, axisBefore(first), -1);
    const image = arrowOf(after, axisAfter(last), 1);
    const frontAxis = axisThrough(sides?.[0].principalPoint ?? first.origin, first.before);
    const backAxis = axisThrough(sides?.[1].principalPoint ?? last.origin, last.after);
    const magnification = (wideningOf(steps) * before.tip[2]) / tip[2];
    widening *= wideningOf(steps);
    before = after;
    return {
      elementId: first.crossing.element.id,
      object,
      image,
      objectMm: object.point ? -along(frontAxis, ...object.point) : Infinity,
      imageMm: image.point ? along(backAxis, ...image.point) : Infinity,
      frontAxis,
      backAxis,
      focalMm: sides && sides[1].focalMm,
      foci: sides && sides.map(({ focus }) => focus),
      magnification: object.point && image.point && magnification,
      totalMagnification: start.tip[2] !== 0 && image.point ? widening / tip[2] : null,
      isFormed: isFormed(image, last, groups[i + 1]?.[0]),
      leg: last.crossing.leg,
      crossingCount: crossings.indexOf(last.crossing) + 1,
    };
  });
}
