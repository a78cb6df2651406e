// How many rays a strip needs, to be read or to go on.
import { clamp } from "../../basics/index.js";
import {
  atEnd,
  beamLike,
  bulgesOf,
  endingOf,
  endPowerOf,
  isOneRay,
  sampleBetween,
  startPowerOf,
  tubePower,
} from "./samples.js";

const { abs, max, min, sqrt } = Math;

export const NARROWEST_TUBE = 1e-13;
export const MOST_ROUNDS = 10;
const ROUNDING_MM = 1e-7;
// How far off centre the middle ray of a tube may land, as a part of the tube's width.
const FLAT_WITHIN = 0.01;
// Splitting a tube leaves a fourth of its error, and cubic curves through its ends far less.
const FLATNESS_PER_TOLERANCE = 4;
// In a focus, where tubes are narrower than this, diffraction would blur any finer detail.
const IN_FOCUS = { widthMm: 0.01, leniency: 16 };
const OWED_PER_TOLERANCE = 2;
const MOST_TUBES = 24;
const FEWEST_DIRECT_TUBES = 4;
// Such a grating makes hundreds of orders of each ray.
const COARSE_GRATING_MM = 0.05;
const WIDEST_TUBE_COS = 0.85;
const EVEN_WITHIN = 1e-3;
const PARALLEL_WITHIN = 1e-12;

/**
 * Halves the chosen tubes, and returns the same list if there are none. In a strip, a new ray that
 * ends elsewhere is left out.
 */
export function halved(layout, beam, samples, isChosen) {
  let more = null;
  for (let i = 1; i < samples.length; i++) {
    const a = samples[i - 1];
    const b = samples[i];
    if (b.t - a.t > NARROWEST_TUBE && !layout.budget.isSpent() && isChosen(a, b, i - 1)) {
      const middle = sampleBetween(layout, beam, a, b);
      if (beam.way === null || endingOf(middle) === beam.way.ending)
        (more ??= samples.slice(0, i)).push(middle);
    }
    more?.push(b);
  }
  return more ?? samples;
}

function isEvenlyLit({ samples }) {
  const a = samples[0].leg.segment;
  const b = samples[samples.length - 1].leg.segment;
  const turned = abs(a.s1 - b.s1) + abs(a.s2 - b.s2) + abs(a.s3 - b.s3);
  return turned + abs(a.endIntensity / b.endIntensity - 1) < EVEN_WITHIN;
}

/** Whether a strip's rays are parallel and alike all across, so that it is known from its two edges. */
export function isEvenBeam(strip) {
  const { family, samples } = strip;
  if (!family.startsAsEdges) return false;
  const a = samples[0].leg.segment;
  const b = samples[samples.length - 1].leg.segment;
  return abs(a.dx - b.dx) + abs(a.dy - b.dy) < PARALLEL_WITHIN && isEvenlyLit(strip);
}

/** Some of a strip's samples, with as many more as leave no tube wider than `widest`. */
function filledIn(layout, strip, samples, widest) {
  for (let i = 1; i < samples.length; i++) {
    if (samples[i].t - samples[i - 1].t <= widest) continue;
    const more = halved(layout, strip, samples, (a, b) => b.t - a.t > widest);
    return more === samples ? samples : filledIn(layout, strip, more, widest);
  }
  return samples;
}

/** Gives a strip that started as two edges, and is no longer even, the rays that show how it varies. */
export function fillIn(layout, strip, { intervals }) {
  const { samples } = strip;
  const forShape = (1.1 * (samples[samples.length - 1].t - samples[0].t)) / FEWEST_DIRECT_TUBES;
  strip.samples = filledIn(layout, strip, samples, isEvenlyLit(strip) ? forShape : 1.5 / intervals);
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
  if (isOneRay(strip) || startPowerOf(strip) * FLAT_WITHIN < least * strip.gain) return;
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
    if (strip.samples === samples) break;
  }
}

const isWide = ({ leg: { segment: a } }, { leg: { segment: b } }) =>
  a.dx * b.dx + a.dy * b.dy < WIDEST_TUBE_COS || a.nx * b.nx + a.ny * b.ny < WIDEST_TUBE_COS;

/** By how much the power between `a` and `c` changes if the ray `b` is left out. */
const powerOwedTo = (a, b, c) =>
  abs(
    (atEnd(b.leg) - atEnd(a.leg)) * (c.share - b.share) +
      (atEnd(b.leg) - atEnd(c.leg)) * (b.share - a.share),
  ) / 2;

/** A strip with as many rays as its light deserves, about evenly spaced, with which to go on. */
export function respaced(layout, strip, fineness) {
  const { samples, gain, scale } = strip;
  const first = samples[0];
  const last = samples[samples.length - 1];
  if (first.t === last.t || isEvenBeam(strip))
    return samples.length === 2 ? strip : beamLike(strip, strip.way, [first, last]);
  const deserved = sqrt(endPowerOf(strip) / scale / fineness.tolerance) / 3;
  const { hasOrders, props } = layout.surfaces[strip.way.surface];
  const most = hasOrders && props.pitchMm > COARSE_GRATING_MM ? FEWEST_DIRECT_TUBES : MOST_TUBES;
  const spacing = (last.t - first.t) / clamp(deserved, 1, most);
  const least = (OWED_PER_TOLERANCE * fineness.tolerance * scale) / gain;
  const kept = [first];
  for (let i = 1; i + 1 < samples.length; i++) {
    const before = kept[kept.length - 1];
    const sample = samples[i];
    const after = samples[i + 1];
    const hasRoom = sample.t - before.t > 0.7 * spacing && last.t - sample.t > 0.3 * spacing;
    if (
      hasRoom ||
      sample.isPinned ||
      isWide(before, after) ||
      powerOwedTo(before, sample, after) > least
    )
      kept.push(sample);
  }
  kept.push(last);
  const widest = 1.1 * max(2 * spacing, (last.t - first.t) / FEWEST_DIRECT_TUBES);
  return beamLike(strip, strip.way, filledIn(layout, strip, kept, widest));
}
