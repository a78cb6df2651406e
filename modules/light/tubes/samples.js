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

/** A whole family, as the strip that its first beams leave. */
export function wholeOf(family, places) {
  const model = {
    family,
    before: null,
    branch: 0,
    steps: null,
    dimmest: 0,
    gain: 1,
    scale: 1,
    isStandIn: false,
  };
  return new Beam(model, family.root, places);
}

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

/** The part of its family that sample i stands for: half of each tube beside it. */
export const shareAround = (samples, i) =>
  (samples[i + 1 < samples.length ? i + 1 : i].share - samples[i > 0 ? i - 1 : i].share) / 2;

// It takes no function to read a ray with, as every beam needs it several times.
function powerAt({ samples, gain }, isAtEnd) {
  let power = 0;
  for (let i = 0; i < samples.length; i++) {
    const { leg } = samples[i];
    if (leg === null) continue;
    power += shareAround(samples, i) * (isAtEnd ? leg.segment.endIntensity : leg.segment.intensity);
  }
  return power * gain;
}

export const startPowerOf = (beam) => powerAt(beam, false);
export const endPowerOf = (beam) => powerAt(beam, true);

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

/** A quarter of how sharply the parabola through three values bends; 0 if one is missing. */
const bendOf = (first, second, third, gap, nextGap) =>
  Math.abs((third - second) / nextGap - (second - first) / gap) / (gap + nextGap) / 4 || 0;

/**
 * For the tube before sample i, how far from the mean of `a` and `b`, at its ends, a value at its
 * middle is likely to be. The values at the samples `before` and `after` those may be NaN.
 */
export function bulgeOf(samples, i, before, a, b, after) {
  const width = samples[i].t - samples[i - 1].t;
  const below = i > 1 ? samples[i - 1].t - samples[i - 2].t : NaN;
  const above = i + 1 < samples.length ? samples[i + 1].t - samples[i].t : NaN;
  const bend = Math.max(bendOf(before, a, b, below, width), bendOf(a, b, after, width, above));
  return bend * width * width;
}

/** The same for each tube, from a value for each sample. */
export function bulgesOf(samples, values) {
  const bulges = [];
  for (let i = 1; i < values.length; i++) {
    const after = i + 1 < values.length ? values[i + 1] : NaN;
    bulges.push(bulgeOf(samples, i, i > 1 ? values[i - 2] : NaN, values[i - 1], values[i], after));
  }
  return bulges;
}
