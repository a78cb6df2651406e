// From a strip's rays to the waves that they stand for.
import { dot } from "../../basics/index.js";
import { jonesProduct } from "../../engine/index.js";
import { Cubic, foldsOf } from "../Cubic.js";
import { heightAxisOf, legAt, sineOn } from "../tubes/legs.js";
import { LONE_RAY_MM } from "../tubes/loneRay.js";
import { endingOf, isOneRay, roundStep, sampleBetween } from "../tubes/samples.js";
import { TubeWave } from "./TubeWave.js";

/**
 * What all the waves of one family have in common.
 * @typedef {object} Colour
 * @property {number} wavelengthMm
 * @property {number} coherenceMm
 * @property {?number[]} jones  the source's field, as a matrix whose columns do not interfere
 * @property {number} sliceWidth  how much of a wider light the family stands for; 0 if it is whole
 * @property {number} sliceShift  from the family to the middle of that slice
 * @property {?object[]} sharedFans  those that other slices of that light have traced from openings
 */

const { abs, sign } = Math;

// In wavelengths: a path that is foretold this well needs no more rays, and this well only one more.
const PATH_ERROR = { none: 1 / 2000, slight: 1 / 200 };
const FLAT_WITHIN = 1 / 10;
const MOST_HALVINGS = 8;
const NEIGHBOUR = 1e-5;
const NO_WIDTH_MM = 1e-11;

const slopeToAxis = ({ dx, dy }, onSheet) =>
  dot([dx, dy], heightAxisOf(onSheet)) / abs(dx * onSheet.nx + dy * onSheet.ny);

const meanSine = (a, b) => (a + b) / (Math.hypot(1, a) + Math.hypot(1, b));

/**
 * The tracer knows one ray at a time, so its ideal lenses keep only parallel light in step. This is
 * the further path that keeps a ray in step with the one through the lens's centre from the point
 * that it shares with its `neighbour`.
 */
function pathForNeighbour({ surfaces }, segment, neighbour) {
  let pathMm = 0;
  for (let a = segment, b = neighbour; a.parent !== null && a !== b; a = a.parent, b = b.parent) {
    const [onLens, beside] = [a.parent, b.parent];
    if (a.focalMm === 0 || abs(beside.v - onLens.v) < NO_WIDTH_MM) continue;
    const { origin } = surfaces[onLens.surface];
    const heightMm = dot([onLens.x2 - origin.x, onLens.y2 - origin.y], heightAxisOf(onLens));
    const [before, after] = [slopeToAxis(onLens, onLens), slopeToAxis(a, onLens)];
    const central =
      before - (heightMm * (slopeToAxis(beside, onLens) - before)) / (beside.v - onLens.v);
    const turnFrom = (slope) => meanSine(slope, after) - meanSine(slope, before);
    pathMm += onLens.index * heightMm * (turnFrom(central) - turnFrom(before));
  }
  return pathMm;
}

function rayOf(layout, strip, { t, share, leg: { segment } }, { jones, sliceShift }) {
  const { family, samples, way } = strip;
  const drift = family.driftAt(t);
  let addedMm = family.pathAt(t) + drift * sliceShift;
  if (way.hasIdealLens && !isOneRay(strip)) {
    const [first, last] = [samples[0].t, samples[samples.length - 1].t];
    const inward = t - first < last - t ? 1 : -1;
    const neighbour = legAt(layout, strip, t + inward * roundStep(NEIGHBOUR * (last - first)));
    if (neighbour !== null) addedMm += pathForNeighbour(layout, segment, neighbour.segment);
  }
  return {
    t,
    place: segment.v,
    amount: share * strip.gain,
    path: segment.pathMm + addedMm,
    slope: sineOn(segment),
    lag: segment.groupMm - segment.pathMm,
    drift,
    jones: jones === null ? segment.jones : jonesProduct(segment.jones, jones),
    segment,
  };
}

/** A strip's rays, and as many more as it takes to know the path between them. */
export function raysOf(layout, strip, colour) {
  const { samples } = strip;
  const rays = [rayOf(layout, strip, samples[0], colour)];
  function addBetween(a, b, rayA, rayB, halvings) {
    if (halvings === MOST_HALVINGS || layout.budget.isSpent()) return;
    const bendMm = abs((rayB.place - rayA.place) * (rayB.slope - rayA.slope));
    if (bendMm < FLAT_WITHIN * colour.wavelengthMm) return;
    const middle = sampleBetween(layout, strip, a, b);
    if (endingOf(middle) !== strip.way.ending) return;
    const ray = rayOf(layout, strip, middle, colour);
    const ends = (name) => [rayA[name], rayB[name]];
    const foretold = new Cubic(ends("place"), ends("path"), ends("slope")).valueAt(ray.place, 0);
    const error = abs(foretold - ray.path) / colour.wavelengthMm;
    if (error > PATH_ERROR.slight) addBetween(a, middle, rayA, ray, halvings + 1);
    if (error > PATH_ERROR.none) rays.push(ray);
    if (error > PATH_ERROR.slight) addBetween(middle, b, ray, rayB, halvings + 1);
  }
  for (let i = 1; i < samples.length; i++) {
    const ray = rayOf(layout, strip, samples[i], colour);
    addBetween(samples[i - 1], samples[i], rays[rays.length - 1], ray, 0);
    rays.push(ray);
  }
  return rays;
}

/** How often two neighbouring rays have crossed, by their ends or, `isFar`, if they went on for ever. */
function crossingsOf(first, second, isFar) {
  let [crossings, side, hand] = [0, 0, 1];
  const pass = (width) => {
    if (abs(width) < NO_WIDTH_MM) return;
    if (side * hand * width < 0) crossings++;
    side = hand * sign(width);
  };
  const parting = (a, b) => a.dx * b.dy - a.dy * b.dx;
  const widthOf = (a, b, x, y) => (a.dx + b.dx) * y - (a.dy + b.dy) * x;
  if (isFar) pass(parting(first, second));
  for (let a = first, b = second; a !== null && a !== b; a = a.parent, b = b.parent) {
    pass(widthOf(a, b, b.x2 - a.x2, b.y2 - a.y2));
    if (a.parent === null) pass(widthOf(a, b, b.x1 - a.x1, b.y1 - a.y1) || parting(a, b));
    else if (a.bounces > a.parent.bounces) hand = -hand;
  }
  return crossings;
}

/** One wave for each fold of some rays. */
export function wavesOf(way, rays, isFar = false) {
  return foldsOf(rays.map(({ place }) => place)).map((indices) => {
    const fold = indices.map((i) => rays[i]);
    const widthOf = (i) => fold[i].place - fold[i - 1].place;
    let widest = 1;
    for (let i = 2; i < fold.length; i++) if (widthOf(i) > widthOf(widest)) widest = i;
    return new TubeWave(
      way,
      fold,
      crossingsOf(fold[widest - 1].segment, fold[widest].segment, isFar),
    );
  });
}

/** The same light by direction, in which it has a width even at a perfect focus. */
export const wavesByDirection = (way, rays) =>
  wavesOf(
    way,
    rays.map((ray) => ({
      ...ray,
      place: ray.slope,
      path: ray.path - ray.slope * ray.place,
      slope: -ray.place,
    })),
    true,
  );

export const loneReachMm = ({ cos }) => LONE_RAY_MM / 2 / cos;

/** A lone ray, as the plane wave that it stands for. */
export function loneWave(way, rays) {
  const moved = (ray, shift) => ({
    ...ray,
    place: ray.place + shift,
    path: ray.path + shift * ray.slope,
  });
  const reachMm = loneReachMm(rays[0].segment);
  return new TubeWave(way, [moved(rays[0], -reachMm), moved(rays[1], reachMm)], 0);
}
