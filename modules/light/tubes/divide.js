// Cuts a beam into strips, by tracing more rays wherever its neighbours part.
import { ENDED } from "../../engine/index.js";
import { aimAt, cornerBetween, cornersNear, mayFoldPast } from "./corners.js";
import {
  atStart,
  beamLike,
  endingOf,
  isDirect,
  isOneRay,
  sampleBetween,
  sampleOf,
  shareOf,
  startPowerOf,
} from "./samples.js";
import { halved, MOST_ROUNDS, NARROWEST_TUBE } from "./spacing.js";

const { abs, max, min, sqrt } = Math;

const NO_CORNERS = [];
const WIDEST_GAP = 1e-3;
// A direct strip is judged as if it had at least this part of its family.
const LEAST_DIRECT_SHARE = 0.05;
// A tube is steep if its sides differ by this part of the brighter, and by this much power.
const STEEP = { rise: 0.3, perTolerance: 4 };
const FIELD_PER_TOLERANCE = 3;
// A new ray is traced from the source, so after more legs than this it has to be worth more.
const LONG_WAY = 8;

/** Divides one beam at a time. One may hold thousands of corners, so it can pause. */
export class Divider {
  constructor(layout) {
    this.layout = layout;
    this.beam = null;
    this.fineness = null;
    this.least = NaN;
    this.corners = NO_CORNERS;
    /** The samples that are done with, and the place of the beam's next one. */
    this.settled = [];
    this.place = 0;
    /** New samples that come before that one, the nearest last, and those just past a corner. */
    this.ahead = [];
    this.pastCorners = [];
  }

  begin(beam, fineness, negligible) {
    const { layout } = this;
    this.beam = beam;
    this.fineness = fineness;
    this.least =
      (max(fineness.tolerance * beam.scale, negligible) / beam.gain) *
      max(1, beam.before.depth / LONG_WAY);
    this.corners = isOneRay(beam) ? NO_CORNERS : cornersNear(layout, beam.samples);
    if (this.corners.length > 0 && layout.mayFocus) this.unfold();
    this.settled = beam.samples;
    this.place = 1;
  }

  /** Halves those tubes that may hide a fold. */
  unfold() {
    const { layout, beam, corners } = this;
    const mayFold = (a, b, i) => mayFoldPast(corners, beam.samples, i + 1) && this.matters(a, b);
    for (let round = 0, before = null; round < MOST_ROUNDS && beam.samples !== before; round++) {
      before = beam.samples;
      if (before.length > 2) beam.samples = halved(layout, beam, before, mayFold);
    }
  }

  matters({ leg, share }, b) {
    const { beam, fineness } = this;
    const intensity = leg === null ? 0 : atStart(leg);
    const power = ((intensity + (b.leg === null ? 0 : atStart(b.leg))) * (b.share - share)) / 2;
    if (power > this.least) return true;
    // Between partial mirrors it is the fields that add up, and a faint field counts for more.
    const hasEchoes = !beam.isStandIn && fineness.faintestEcho < fineness.faintest;
    const isEcho =
      hasEchoes && leg !== null && leg.segment.glassReflections + leg.highestOrder === 0;
    return (
      isEcho &&
      power * beam.gain > FIELD_PER_TOLERANCE * fineness.tolerance * beam.scale * sqrt(intensity)
    );
  }

  /** Near the critical angle the light changes too fast for a tube's two sides to tell its power. */
  isSteep(a, b) {
    if (a.leg === null) return false;
    const rise = abs(atStart(a.leg) - atStart(b.leg));
    return (
      rise * (b.share - a.share) > STEEP.perTolerance * this.least &&
      rise > STEEP.rise * max(atStart(a.leg), atStart(b.leg))
    );
  }

  /** Adds samples between two, and returns whether any may be needed there. */
  split(a, b) {
    const { layout, beam, fineness, corners } = this;
    if (b.t - a.t < NARROWEST_TUBE || layout.budget.isSpent()) return false;
    const mayAim = corners.length > 0 && a.leg !== null && b.leg !== null;
    const corner = mayAim ? cornerBetween(layout, corners, a.leg.segment, b.leg.segment) : null;
    const direct = corner !== null && isDirect(a.leg, fineness);
    if (direct || (corner !== null && this.matters(a, b))) {
      const gap = direct ? min(WIDEST_GAP, fineness.tolerance) : WIDEST_GAP;
      const tubes = beam.family.startsAsEdges ? fineness.intervals : 1;
      const { near, past } = aimAt(layout, beam, corner, a, b, gap / tubes);
      this.insert(a, near, past, b);
      return true;
    }
    if (!(endingOf(a) === endingOf(b) ? this.isSteep(a, b) : this.matters(a, b))) return false;
    const middle = sampleBetween(layout, beam, a, b);
    this.insert(a, middle, middle, b);
    return true;
  }

  insert(a, left, right, b) {
    const hasLeft = left.t > a.t && left.t < b.t;
    const hasRight = right.t > left.t && right.t < b.t;
    if (this.settled === this.beam.samples) this.settled = this.settled.slice(0, this.place);
    if (hasRight) this.ahead.push(right);
    if (right.t > left.t || !hasLeft) this.pastCorners.push(hasRight ? right : b);
    if (hasLeft) this.ahead.push(left);
  }

  /** Goes on until a pause is due, or until it has pushed the beam's strips, the first last. */
  advance(strips) {
    const { beam, ahead, pastCorners } = this;
    const { samples } = beam;
    while (this.place < samples.length) {
      const { settled, place } = this;
      const last = settled === samples ? samples[place - 1] : settled[settled.length - 1];
      const next = ahead.length > 0 ? ahead[ahead.length - 1] : samples[place];
      const isPastCorner = pastCorners.length > 0 && pastCorners[pastCorners.length - 1] === next;
      if (isPastCorner) pastCorners.pop();
      if (!isPastCorner && this.split(last, next)) {
        if (this.layout.budget.isPauseDue()) return;
        continue;
      }
      if (settled !== samples) settled.push(next);
      if (ahead.length > 0) ahead.pop();
      else this.place += 1;
    }
    pushStrips(strips, beam, this.settled, this.fineness);
    this.beam = null;
  }
}

/** The part of a beam from one sample to another, with half of the light in the gaps beside it. */
function partOf(beam, samples, first, last) {
  const below = abs(samples[first].share - samples[max(0, first - 1)].share) / 2;
  const above = abs(samples[min(samples.length - 1, last + 1)].share - samples[last].share) / 2;
  const { t, share, leg } = samples[first];
  if (first === last)
    return beamLike(beam, null, [sampleOf(t, share - below, leg), sampleOf(t, share + above, leg)]);
  const part = beamLike(beam, null, samples.slice(first, last + 1));
  const inGaps = beam.gain * (below * atStart(leg) + above * atStart(samples[last].leg));
  part.gain *= 1 + (inGaps / startPowerOf(part) || 0);
  return part;
}

/** @returns {import("./samples.js").Strip} A beam that is all alike is its own strip. */
function stripOf(beam, samples, first, last, fineness) {
  const isWhole = samples === beam.samples && last - first === samples.length - 1;
  const strip = isWhole ? beam : partOf(beam, samples, first, last);
  const { leg } = samples[first];
  const { glassReflections, opening, ended } = leg.segment;
  const mayBeAll = glassReflections === 0 || opening >= 0 || ended === ENDED.DETECTED;
  if (first < last && mayBeAll && isDirect(leg, fineness) && !beam.isStandIn)
    strip.scale = min(beam.scale, (shareOf(strip) * beam.gain) / LEAST_DIRECT_SHARE);
  strip.way = beam.before.next(leg);
  return strip;
}

function pushStrips(strips, beam, samples, fineness) {
  for (let last = samples.length - 1, first = last; first >= 0; first--) {
    const ending = endingOf(samples[first]);
    if (first > 0 && endingOf(samples[first - 1]) === ending) continue;
    if (ending >= 0) strips.push(stripOf(beam, samples, first, last, fineness));
    last = first - 1;
  }
}
