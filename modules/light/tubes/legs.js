// Single rays, traced only as far as they are asked for.
import { sumOf } from "../../basics/index.js";

/**
 * One of the engine's segments, as a step of a Way.
 * @typedef {object} Leg
 * @property {object} segment
 * @property {number} branch  tells it from the other legs that leave the same point
 * @property {number} ending  equal for neighbours that start alike and end in the same way
 * @property {boolean} isGhost  whether it starts as a partial reflection at glass
 * @property {boolean} isFocused  whether it leaves an ideal lens or mirror
 * @property {number} highestOrder  of the gratings' orders that it has come by
 */

// A coarse grating has thousands of orders, and those under this part of the ray are left out.
const FAINTEST_ORDER = 2e-6;
const ROUNDING = 1e-14;
const ENDINGS = 8;
const OF_AN_ORDER = ["parent", "x1", "y1", "dx", "dy", "kx", "ky", "intensity", "jones", "focalMm"];

const workOf = ({ bends }) => (bends === null ? 1 : 1 + bends.length);

export function legOf({ surfaces }, segment, before, branch, order = 0) {
  const { surface, opening, ended, glassReflections } = segment;
  const isGhost = glassReflections > (segment.parent?.glassReflections ?? 0);
  const place = (opening + 1) * (surfaces.length + 1) + surface + 1;
  return {
    segment,
    branch,
    ending: (place * ENDINGS + ended) * 2 + Number(isGhost),
    surface,
    opening,
    order,
    isGhost,
    isFocused: segment.focalMm !== 0,
    highestOrder: Math.max(before === null ? 0 : before.highestOrder, Math.abs(order)),
    onward: null,
    cutOff: 0,
  };
}

/** A leg of no length that lands in a grating as if in one opening, so that its ends can diffract. */
function orderInGrating(layout, segment, before) {
  const { index, lengthMm, pathMm, intensity } = segment;
  const atStart = { ...before.segment };
  for (const name of OF_AN_ORDER) atStart[name] = segment[name];
  atStart.opening = 0;
  atStart.lengthMm = 0;
  atStart.bends = null;
  atStart.spread = [];
  atStart.endIntensity = intensity;
  atStart.pathMm = pathMm - index * lengthMm;
  const leg = legOf(layout, atStart, before, segment.branch, segment.order);
  leg.onward = [legOf(layout, segment, leg, segment.wave)];
  return leg;
}

/** The legs that leave the end of one. A grating's orders under `dimmest` may be missing. */
export function legsAfter(layout, leg, dimmest = 0) {
  if (leg.onward !== null && leg.cutOff <= dimmest) return leg.onward;
  const { segment } = leg;
  const { hasOrders, plate } = layout.surfaces[leg.surface];
  const cutOff = hasOrders
    ? Math.max(dimmest, FAINTEST_ORDER * segment.endIntensity)
    : ROUNDING * segment.endIntensity;
  const segments = layout.tracer.next(segment, cutOff);
  const isInGrating = plate !== null && plate.isRuled && !segment.isLoneRay;
  layout.budget.spent += sumOf(segments, workOf);
  leg.cutOff = hasOrders ? dimmest : 0;
  // Behind an opening, branches are numbered as those of a fan that starts there.
  leg.onward = segments.map((next) =>
    isInGrating
      ? orderInGrating(layout, next, leg)
      : legOf(layout, next, leg, leg.opening < 0 ? next.branch : next.wave, next.order),
  );
  return leg.onward;
}

export function firstLegs(layout, start) {
  const segments = layout.tracer.first(start);
  layout.budget.spent += 1 + sumOf(segments, workOf);
  return segments.map((segment) => legOf(layout, segment, null, segment.wave));
}

function legOn(legs, branch) {
  for (let i = 0; i < legs.length; i++) if (legs[i].branch === branch) return legs[i];
  return null;
}

/** The ray of a beam or strip at the place `t` in its family, or null if that goes another way. */
export function legAt(layout, beam, t) {
  const { family, before, branch, dimmest } = beam;
  const steps = (beam.steps ??= before.stepsAfter(family.root));
  let legs = family.legsAt(t);
  for (let i = 0; i < steps.length; i++) {
    const leg = legOn(legs, steps[i].branch);
    if (leg === null || leg.ending !== steps[i].ending) return null;
    legs = legsAfter(layout, leg, dimmest);
  }
  layout.budget.spent += 1 + (steps.length >> 4);
  return legOn(legs, branch);
}

/** The part of a segment's wave vector along the v of the flat sheet on which it ends. */
export const sineOn = ({ kx, ky, nx, ny, isFromBehind }) =>
  (isFromBehind ? -1 : 1) * (ky * nx - kx * ny);

/** The unit vector along that v. */
export const heightAxisOf = ({ nx, ny, isFromBehind }) => (isFromBehind ? [ny, -nx] : [-ny, nx]);
