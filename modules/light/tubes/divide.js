// Cuts a beam into strips, by tracing more rays wherever its neighbours part.
import { clamp } from "../../basics/index.js";
import { ENDED } from "../../engine/index.js";
import { aimAt, cornerBetween, cornersNear, tubesFoldingAt } from "./corners.js";
import {
  atEnd,
  atStart,
  beamLike,
  bulgesOf,
  endingOf,
  isDirect,
  isOneRay,
  powerOf,
  sampleBetween,
  sampleOf,
  shareOf,
  tubePower,
} from "./samples.js";

const { abs, max, min, sqrt } = Math;

const NARROWEST_TUBE = 1e-13;
const ROUNDING_MM = 1e-7;
const WIDEST_GAP = 1e-3;
const MOST_ROUNDS = 10;
// A direct strip is judged as if it had at least this part of its family.
const LEAST_DIRECT_SHARE = 0.05;
// How far off centre the middle ray of a tube may land, as a part of the tube's width.
const FLAT_WITHIN = 0.01;
// Splitting a tube leaves a fourth of its error, and cubic curves through its ends far less.
const FLATNESS_PER_TOLERANCE = 4;
// In a focus, where tubes are narrower than this, diffraction would blur any finer detail.
const IN_FOCUS = { widthMm: 0.01, leniency: 16 };
const FIELD_PER_TOLERANCE = 3;
// A new ray is traced from the source, so after more legs than this it has to be worth more.
const LONG_WAY = 8;
const MOST_TUBES = 24;
const FEWEST_DIRECT_TUBES = 4;
// Such a grating makes hundreds of orders of each ray.
const COARSE_GRATING_MM = 0.05;
const WIDEST_TUBE_COS = 0.85;
const EVEN_WITHIN = 1e-3;

/** One beam may hold thousands of corners, so its division can pause. */
export class Divider {
  constructor(layout, beam, fineness) {
    this.layout = layout;
    this.beam = beam;
    this.fineness = fineness;
    this.least = (fineness.tolerance * beam.scale) / beam.gain;
    this.hasEchoes = !beam.isStandIn && fineness.faintestEcho < fineness.faintest;
    this.corners = isOneRay(beam) ? [] : cornersNear(layout, beam.samples);
    const mayFold = this.corners.length > 0 && !layout.isFlat;
    /** The samples still to come, the nearest last, and those of them that lie just past a corner. */
    this.ahead = (mayFold ? this.unfolded(beam.samples) : beam.samples).slice().reverse();
    this.pastCorners = [];
    this.settled = [this.ahead.pop()];
  }

  matters(a, b) {
    const power = tubePower(a, b, atStart);
    if (power > this.least * max(1, this.beam.before.depth / LONG_WAY)) return true;
    // Between partial mirrors it is the fields that add up, and a faint field counts for more.
    const { leg } = a;
    const isEcho =
      this.hasEchoes && leg !== null && leg.segment.glassReflections + leg.highestOrder === 0;
    return isEcho && power > FIELD_PER_TOLERANCE * this.least * Math.sqrt(atStart(leg));
  }

  /** Adds samples between two, and returns whether any may be needed there. */
  split(a, b) {
    const { layout, beam, fineness, corners } = this;
    if (b.t - a.t < NARROWEST_TUBE || layout.budget.isSpent()) return false;
    const parts = endingOf(a) !== endingOf(b);
    if (!parts && corners.length === 0) return false;
    const matters = this.matters(a, b);
    const direct = isDirect(a.leg, fineness);
    const mayAim = (matters || direct) && a.leg !== null && b.leg !== null;
    const corner = mayAim ? cornerBetween(layout, corners, a.leg.segment, b.leg.segment) : null;
    if (corner !== null) {
      const gap = direct ? min(WIDEST_GAP, fineness.tolerance) : WIDEST_GAP;
      const tubes = beam.family.isParallel ? fineness.intervals : 1;
      const [left, right] = aimAt(layout, beam, corner, a, b, gap / tubes);
      this.insert(a, left, right, b);
      return true;
    }
    if (!parts || !matters) return false;
    const middle = sampleBetween(layout, beam, a, b);
    this.insert(a, middle, middle, b);
    return true;
  }

  insert(a, left, right, b) {
    const hasLeft = left.t > a.t && left.t < b.t;
    if (right.t > left.t && right.t < b.t) this.ahead.push(right);
    if (right.t > left.t || !hasLeft) this.pastCorners.push(this.ahead[this.ahead.length - 1]);
    if (hasLeft) this.ahead.push(left);
  }

  /** The samples, with those tubes halved that may hide a fold. */
  unfolded(given) {
    const { layout, beam, corners } = this;
    let samples = given;
    for (let round = 0; round < MOST_ROUNDS && samples.length > 2; round++) {
      const folding = tubesFoldingAt(corners, samples);
      if (folding.size === 0) break;
      const more = halved(layout, beam, samples, (a, b, i) => folding.has(i) && this.matters(a, b));
      if (more.length === samples.length) break;
      samples = more;
    }
    return samples;
  }

  /** Returns the beam's strips, or null if it has to pause first. */
  advance() {
    const { ahead, pastCorners, settled } = this;
    while (ahead.length > 0) {
      const next = ahead[ahead.length - 1];
      const isPastCorner = pastCorners.length > 0 && pastCorners[pastCorners.length - 1] === next;
      if (isPastCorner) pastCorners.pop();
      if (isPastCorner || !this.split(settled[settled.length - 1], next)) settled.push(ahead.pop());
      else if (this.layout.budget.isPauseDue()) return null;
    }
    return stripsOf(this.beam, settled, this.fineness);
  }
}

/** Halves the chosen tubes. In a strip, a new ray that ends elsewhere is left out. */
export function halved(layout, beam, samples, isChosen) {
  const out = [samples[0]];
  for (let i = 1; i < samples.length; i++) {
    const a = samples[i - 1];
    const b = samples[i];
    if (b.t - a.t > NARROWEST_TUBE && !layout.budget.isSpent() && isChosen(a, b, i - 1)) {
      const middle = sampleBetween(layout, beam, a, b);
      if (beam.way === null || endingOf(middle) === beam.way.ending) out.push(middle);
    }
    out.push(b);
  }
  return out;
}

function stripOf(beam, samples, first, last, fineness) {
  // Each strip takes half of the light in the gaps beside it.
  const below = abs(samples[first].share - samples[max(0, first - 1)].share) / 2;
  const above = abs(samples[min(samples.length - 1, last + 1)].share - samples[last].share) / 2;
  const { t, share, leg } = samples[first];
  const own =
    first < last
      ? samples.slice(first, last + 1)
      : [sampleOf(t, share - below, leg), sampleOf(t, share + above, leg)];
  const strip = beamLike(beam, beam.before.next(leg), own);
  if (first < last && below + above > 0) {
    const inGaps = beam.gain * (below * atStart(leg) + above * atStart(samples[last].leg));
    strip.gain *= 1 + (inGaps / powerOf(strip, atStart) || 0);
  }
  const { glassReflections, opening, ended } = leg.segment;
  const mayBeAll = glassReflections === 0 || opening >= 0 || ended === ENDED.DETECTED;
  if (first < last && mayBeAll && isDirect(leg, fineness) && !beam.isStandIn) {
    strip.scale = min(beam.scale, (shareOf(strip) * beam.gain) / LEAST_DIRECT_SHARE);
  }
  return strip;
}

/** @returns {import("./samples.js").Strip[]} */
function stripsOf(beam, samples, fineness) {
  const strips = [];
  for (let first = 0, last = 0; last < samples.length; last++) {
    const ending = endingOf(samples[last]);
    if (last + 1 < samples.length && endingOf(samples[last + 1]) === ending) continue;
    if (ending >= 0) strips.push(stripOf(beam, samples, first, last, fineness));
    first = last + 1;
  }
  return strips;
}

/** Whether a strip of parallel rays is alike all across, and so is known from its two edges. */
export function isEvenBeam({ family, samples }) {
  if (!family.isParallel) return false;
  const a = samples[0].leg.segment;
  const b = samples[samples.length - 1].leg.segment;
  const turned = abs(a.s1 - b.s1) + abs(a.s2 - b.s2) + abs(a.s3 - b.s3);
  return turned + abs(a.endIntensity / b.endIntensity - 1) < EVEN_WITHIN;
}

/** Some of a strip's samples, with as many more as leave no tube wider than `widest`. */
export function filledIn(layout, strip, samples, widest) {
  const isTooWide = (a, b) => b.t - a.t > widest;
  let filled = samples;
  for (let count = 0; filled.length > count;) {
    count = filled.length;
    if (filled.some((b, i) => i > 0 && isTooWide(filled[i - 1], b)))
      filled = halved(layout, strip, filled, isTooWide);
  }
  return filled;
}

/** For each tube, how far off centre its middle ray is likely to land. */
function bulgesInPlace(samples) {
  const inX = bulgesOf(
    samples,
    samples.map(({ leg }) => leg.segment.x2),
  );
  const inY = bulgesOf(
    samples,
    samples.map(({ leg }) => leg.segment.y2),
  );
  return inX.map((x, i) => sqrt(x * x + inY[i] * inY[i]));
}

/**
 * Adds rays to a strip until its light is nearly even within each tube; and if it `isPlaced`, until
 * that lands nearly evenly too.
 */
export function smooth(layout, strip, { tolerance }, isPlaced) {
  const least = (tolerance * strip.scale) / strip.gain;
  if (isOneRay(strip) || powerOf(strip, atStart) * FLAT_WITHIN < least * strip.gain) return;
  for (let round = 0; round < MOST_ROUNDS; round++) {
    const { samples } = strip;
    const inPlace = isPlaced ? bulgesInPlace(samples) : null;
    const inLight = bulgesOf(
      samples,
      samples.map(({ leg }) => atEnd(leg)),
    );
    strip.samples = halved(layout, strip, samples, (a, b, i) => {
      if (samples.length === 2 || inLight[i] * (b.share - a.share) > least) return true;
      if (!isPlaced) return false;
      const from = a.leg.segment;
      const to = b.leg.segment;
      const widthMm = sqrt((to.x2 - from.x2) ** 2 + (to.y2 - from.y2) ** 2) + ROUNDING_MM;
      const offCentre = inPlace[i] / widthMm;
      const misplaced = tubePower(a, b, atEnd) * min(1, offCentre);
      const leniency = widthMm < IN_FOCUS.widthMm ? IN_FOCUS.leniency : 1;
      return offCentre > FLAT_WITHIN && misplaced > leniency * FLATNESS_PER_TOLERANCE * least;
    });
    if (strip.samples.length === samples.length) break;
  }
}

const isWide = ({ leg: { segment: a } }, { leg: { segment: b } }) =>
  a.dx * b.dx + a.dy * b.dy < WIDEST_TUBE_COS || a.nx * b.nx + a.ny * b.ny < WIDEST_TUBE_COS;

/** A strip with as many rays as its light deserves, about evenly spaced, with which to go on. */
export function respaced(layout, strip, fineness) {
  if (isOneRay(strip)) return strip;
  const { samples } = strip;
  const last = samples[samples.length - 1];
  if (isEvenBeam(strip)) return beamLike(strip, strip.way, [samples[0], last]);
  const deserved = sqrt(powerOf(strip, atEnd) / strip.scale / fineness.tolerance) / 3;
  const { hasOrders, props } = layout.surfaces[strip.way.surface];
  const most = hasOrders && props.pitchMm > COARSE_GRATING_MM ? FEWEST_DIRECT_TUBES : MOST_TUBES;
  const spacing = (last.t - samples[0].t) / clamp(deserved, 1, most);
  const kept = [samples[0]];
  for (let i = 1; i + 1 < samples.length; i++) {
    const before = kept[kept.length - 1];
    const sample = samples[i];
    const hasRoom = sample.t - before.t > 0.7 * spacing && last.t - sample.t > 0.3 * spacing;
    if (hasRoom || sample.isPinned || isWide(before, samples[i + 1])) kept.push(sample);
  }
  kept.push(last);
  const widest = 1.1 * max(2 * spacing, (last.t - samples[0].t) / FEWEST_DIRECT_TUBES);
  return beamLike(strip, strip.way, filledIn(layout, strip, kept, widest));
}
