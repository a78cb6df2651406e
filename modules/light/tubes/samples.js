import { legAt } from "./legs.js";

/**
 * One ray of a beam. Two neighbours bound a tube.
 * @typedef {object} Sample
 * @property {number} t  its place in its family
 * @property {number} share  the part of the family's power that lies before it
 * @property {?import("./legs.js").Leg} leg  null where no ray comes this way
 * @property {boolean} isPinned  whether it is kept however little light it carries
 *
 * Neighbouring rays that have come the same way, and leave a surface by the same branch.
 * @typedef {object} Beam
 * @property {import("./Family.js").Family} family
 * @property {import("./Way.js").Way} before
 * @property {Sample[]} samples
 * @property {number} gain  its power for each unit of share and intensity
 * @property {number} scale  the power against which its errors are judged
 * @property {boolean} isStandIn  whether it carries the power of other faint beams too
 *
 * A part of a beam whose rays all end alike. It has two samples or more, which may be one ray.
 * @typedef {Beam & {way: import("./Way.js").Way}} Strip
 */

const MOST_DIRECT_BOUNCES = 6;
const HIGHEST_DIRECT_ORDER = 8;

// Both are classes for the same reason as the engine's Segment.
class Sample {
  constructor(t, share, leg, isPinned) {
    this.t = t;
    this.share = share;
    this.leg = leg;
    this.isPinned = isPinned;
  }
}

class Beam {
  constructor(model, way, samples) {
    this.family = model.family;
    this.before = model.before;
    this.branch = model.branch;
    this.steps = model.steps;
    this.dimmest = model.dimmest;
    this.gain = model.gain;
    this.scale = model.scale;
    this.isStandIn = model.isStandIn;
    this.way = way;
    this.samples = samples;
  }
}

export const sampleOf = (t, share, leg, isPinned = false) => new Sample(t, share, leg, isPinned);

/** A beam or strip like `model`, in which some fields differ. */
export const beamLike = (model, way, samples) => new Beam(model, way, samples);

/** The greatest power of two, up to 1, that is no more than a positive number. */
export function roundStep(most) {
  let step = 1;
  while (step > most) step /= 2;
  return step;
}

/** A round place near the middle of a tube, whose ray other beams are likely to have traced part of. */
function roundMiddle(a, b) {
  const step = roundStep((b.t - a.t) / 2);
  return step * Math.round((a.t + b.t) / 2 / step);
}

/** Traces the ray at `t`, which lies between two samples. */
export function sampleBetween(layout, beam, a, b, t = roundMiddle(a, b)) {
  const share = a.share + ((b.share - a.share) * (t - a.t)) / (b.t - a.t);
  return sampleOf(t, share, legAt(layout, beam, t));
}

export const endingOf = ({ leg }) => (leg === null ? -1 : leg.ending);

export const atStart = ({ segment }) => segment.intensity;
export const atEnd = ({ segment }) => segment.endIntensity;

export const tubePower = (a, b, intensityOf) =>
  (((a.leg === null ? 0 : intensityOf(a.leg)) + (b.leg === null ? 0 : intensityOf(b.leg))) / 2) *
  (b.share - a.share);

export function powerOf({ samples, gain }, intensityOf) {
  let power = 0;
  for (let i = 0, before = 0; i < samples.length; i++) {
    const { leg, share } = samples[i];
    const intensity = leg === null ? 0 : intensityOf(leg);
    if (i > 0) power += ((before + intensity) / 2) * (share - samples[i - 1].share);
    before = intensity;
  }
  return power * gain;
}

/** The power before each sample. */
export function runningPowers({ samples, gain }, intensityOf) {
  let power = 0;
  return samples.map((b, i) =>
    i === 0 ? 0 : (power += gain * tubePower(samples[i - 1], b, intensityOf)),
  );
}

export const shareOf = ({ samples }) => samples[samples.length - 1].share - samples[0].share;

export const isOneRay = ({ samples }) => samples[0].t === samples[samples.length - 1].t;

/** Direct light is followed closely however narrow it is, as it may be all that a detector gets. */
export const isDirect = (leg, { directReflections }) =>
  leg !== null &&
  leg.segment.glassReflections <= directReflections &&
  leg.segment.bounces <= MOST_DIRECT_BOUNCES &&
  leg.highestOrder <= HIGHEST_DIRECT_ORDER;

/** For each tube, how far from the mean of its ends a value at its middle is likely to be. */
export function bulgesOf(samples, values) {
  const bulges = [0];
  for (let i = 1; i + 1 < samples.length; i++) {
    const before = samples[i].t - samples[i - 1].t;
    const after = samples[i + 1].t - samples[i].t;
    const kink = (values[i + 1] - values[i]) / after - (values[i] - values[i - 1]) / before;
    const bend = Math.abs(kink) / (before + after) / 4 || 0;
    bulges[i - 1] = Math.max(bulges[i - 1], bend * before * before);
    bulges.push(bend * after * after);
  }
  return bulges;
}
