// Single rays, traced only as far as they are asked for.
import { ENDED } from "../../engine/index.js";

// A coarse grating has thousands of orders, and those under this part of the ray are left out.
const FAINTEST_ORDER = 2e-6;
const ROUNDING = 1e-14;
const ENDINGS = 8;
const OF_AN_ORDER = ["parent", "x1", "y1", "dx", "dy", "kx", "ky", "intensity", "jones", "focalMm"];

const workOf = ({ bends }) => (bends === null ? 1 : 1 + bends.length);

/** One of the engine's segments, as a step of a Way. It is a class for the same reason as that is. */
export class Leg {
  constructor({ surfaces }, segment, before, branch, order = 0) {
    const { surface, opening, ended, glassReflections } = segment;
    const isGhost = glassReflections > (segment.parent?.glassReflections ?? 0);
    const place = (opening + 1) * (surfaces.length + 1) + surface + 1;
    this.segment = segment;
    /** Tells it from the other legs that leave the same point. */
    this.branch = branch;
    /** Equal for neighbours that start alike and end in the same way. */
    this.ending = (place * ENDINGS + ended) * 2 + Number(isGhost);
    this.surface = surface;
    this.opening = opening;
    this.order = order;
    /** Whether it starts as a partial reflection at glass. */
    this.isGhost = isGhost;
    /** Whether it leaves an ideal lens or mirror. */
    this.isFocused = segment.focalMm !== 0;
    /** The highest of the gratings' orders that it has come by. */
    this.highestOrder = Math.max(before === null ? 0 : before.highestOrder, Math.abs(order));
    /** All the legs after it, down to a `cutOff`, once they are traced. */
    this.onward = null;
    this.cutOff = 0;
    /** The last leg after it to be traced alone, whose `sibling` is the one before that. */
    this.probed = null;
    this.sibling = null;
  }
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
  const leg = new Leg(layout, atStart, before, segment.branch, segment.order);
  leg.onward = [new Leg(layout, segment, leg, segment.wave)];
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
  const legs = layout.tracer.next(segment, cutOff);
  const isInGrating = plate !== null && plate.isRuled && !segment.isLoneRay;
  for (let i = 0; i < legs.length; i++) {
    const next = legs[i];
    layout.budget.spent += workOf(next);
    // Behind an opening, branches are numbered as those of a fan that starts there.
    legs[i] = isInGrating
      ? orderInGrating(layout, next, leg)
      : new Leg(layout, next, leg, leg.opening < 0 ? next.branch : next.wave, next.order);
  }
  if (hasOrders) leg.cutOff = dimmest;
  leg.onward = legs;
  return legs;
}

export function firstLegs(layout, start, hasPhase) {
  const legs = layout.tracer.first(start, hasPhase);
  for (let i = 0; i < legs.length; i++) {
    layout.budget.spent += 1 + workOf(legs[i]);
    legs[i] = new Leg(layout, legs[i], null, legs[i].wave);
  }
  return legs;
}

export function legOn(legs, branch) {
  for (let i = 0; i < legs.length; i++) if (legs[i].branch === branch) return legs[i];
  return null;
}

/** One of the legs after another, or null. At a face the others are left untraced. */
function legAfter(layout, leg, branch, dimmest) {
  const { segment } = leg;
  if (leg.onward !== null || segment.ended !== ENDED.FACE)
    return legOn(legsAfter(layout, leg, dimmest), branch);
  for (let known = leg.probed; known !== null; known = known.sibling)
    if (known.branch === branch) return known;
  const next = layout.tracer.nextBy(segment, branch, ROUNDING * segment.endIntensity);
  if (next === null) return null;
  layout.budget.spent += workOf(next);
  const found = new Leg(layout, next, leg, branch);
  found.sibling = leg.probed;
  leg.probed = found;
  return found;
}

/** The ray of a beam or strip at the place `t` in its family, or null if that goes another way. */
export function legAt(layout, beam, t) {
  const { family, before, branch, dimmest } = beam;
  const steps = (beam.steps ??= before.stepsAfter(family.root));
  const first = steps.length > 0 ? steps[0].branch : branch;
  let leg = legOn(family.legsAt(t), first);
  layout.budget.spent += 1 + (steps.length >> 4);
  for (let i = 0; i < steps.length; i++) {
    if (leg === null || leg.ending !== steps[i].ending) return null;
    leg = legAfter(layout, leg, i + 1 < steps.length ? steps[i + 1].branch : branch, dimmest);
  }
  return leg;
}

/** The part of a segment's wave vector along the v of the flat sheet on which it ends. */
export const sineOn = ({ kx, ky, nx, ny, isFromBehind }) =>
  (isFromBehind ? -1 : 1) * (ky * nx - kx * ny);

/** The unit vector along that v. */
export const heightAxisOf = ({ nx, ny, isFromBehind }) => (isFromBehind ? [ny, -nx] : [-ny, nx]);
