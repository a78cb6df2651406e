// A light with many colours or many origins, as families that are spread evenly over both.
import { middleItem, sumOf } from "../../basics/index.js";
import { continuousBandOf } from "../../materials/index.js";
import { familyOf, isWide, slicesOf } from "../sources/lamps.js";
import { setsOf, wavelengthIn } from "../sources/spectrum.js";
import { Family } from "../tubes/Family.js";

/**
 * One family of a light, with the `places` of its first rays and its middle `start`. It has an equal
 * `share` of the power, unless it says otherwise.
 * @typedef {{family: Family, places: object[], start: object, share?: number}} Sample
 */

const { ceil, floor, max, min, sqrt } = Math;

// Multiples of these, less their whole parts, fill a line and a square more evenly than any others.
const GOLDEN = (sqrt(5) - 1) / 2;
const PLASTIC = [0.7548776662466927, 0.5698402909980532];
const scattered = (i, step) => (0.5 + i * step) % 1;

const WIDEST_TUBE_DEG = 30;

/** Some sets of wavelengths as `count` sets, by halving the largest. */
function halvedTo(count, sets) {
  if (sets.length >= count) return sets;
  const [largest, ...others] = [...sets].sort((a, b) => b.length - a.length);
  const half = largest.length >> 1;
  return halvedTo(count, [largest.slice(0, half), largest.slice(half), ...others]);
}

/** The middles of `count` equal parts of 0 to 1, in an order that keeps neighbours far apart. */
function shuffled(i, count) {
  const sharesFactor = (a, b) => (b === 0 ? a > 1 : sharesFactor(b, a % b));
  let stride = Math.round(count * GOLDEN);
  while (sharesFactor(count, stride)) stride++;
  return (((i * stride) % count) + 0.5) / count;
}

/** A family whose rays are not at the same places as those of the next, so that no edge builds up. */
function shiftedFamily(layout, startAt, intervals, i) {
  const shift = i === 0 ? 0 : scattered(i, Math.SQRT2);
  const first = floor(shift * intervals + 0.25) + 1;
  const inside = Array.from({ length: intervals }, (_, k) => (first + k) / intervals);
  const ts = [shift, ...inside.filter((t) => t < 1 + shift - 0.25 / intervals), 1 + shift];
  return {
    family: Family.ofStarts(layout, (t) => startAt(min(1, t - shift))),
    places: ts.map((t) => ({ t, share: t - shift })),
    start: startAt(0.5),
  };
}

/** `{wavelengthNm, share}` of family i. Where there are too few for all, each filter still gets its own. */
function colourOf(layout, element, i, count) {
  const { wavelengthsNm } = element.props;
  const isThinned = count < wavelengthsNm.length;
  const sets = isThinned ? setsOf(layout, wavelengthsNm) : [];
  if (sets.length > 1 && sets.length <= count) {
    const own = halvedTo(count, sets)[i];
    return { wavelengthNm: middleItem(own), share: own.length / wavelengthsNm.length };
  }
  const band = continuousBandOf(wavelengthsNm);
  const part = isWide(element) && !isThinned ? shuffled(i, count) : (i + 0.5) / count;
  if (band) return { wavelengthNm: wavelengthIn(layout, band, wavelengthsNm, part) };
  const line = isThinned ? floor(part * wavelengthsNm.length) : i % wavelengthsNm.length;
  return { wavelengthNm: wavelengthsNm[line] };
}

/** @returns {Sample} Family i of the `count` that stand for a source. */
export function sampleOfSource(layout, element, i, count, { intervals }) {
  const { wavelengthNm, share } = colourOf(layout, element, i, count);
  if (!isWide(element)) return { ...familyOf(layout, element, wavelengthNm, intervals), share };
  const startAt = slicesOf(element, wavelengthNm).startsAt((i + 0.5) / count);
  const tubes = max(intervals, ceil(element.props.spreadDeg / WIDEST_TUBE_DEG));
  return { ...shiftedFamily(layout, startAt, tubes, i), share };
}

/** `count` points of equal power on some Origins, each `{origin, across, along}`. */
export function pointsOn(origins, count) {
  const lot = sumOf(origins, ({ power }) => power) / count;
  const points = [];
  let before = 0;
  for (const origin of [...origins].sort((a, b) => a.wavelengthNm - b.wavelengthNm)) {
    for (let i = points.length; i < count && (i + 0.5) * lot < before + origin.power; i++) {
      const isAlone = origin.power > 8 * lot;
      const across = isAlone ? ((i + 0.5) * lot - before) / origin.power : scattered(i, PLASTIC[0]);
      points.push({ origin, across, along: scattered(i, isAlone ? GOLDEN : PLASTIC[1]) });
    }
    before += origin.power;
  }
  return points;
}

/** About how far each of some points is from the next, whether they fill an area or a line. */
export function spacingOf(points) {
  const places = points.map(({ origin, across, along }) => origin.placeOf(across, along));
  const mean = (valueOf) => sumOf(places, valueOf) / places.length;
  const [cx, cy] = [0, 1].map((axis) => mean((place) => place[axis]));
  const xx = mean(([x]) => (x - cx) ** 2);
  const yy = mean(([, y]) => (y - cy) ** 2);
  const xy = mean(([x, y]) => (x - cx) * (y - cy));
  // An even spread over a length L has the variance L²/12.
  const [lengthMm, areaMm2] = [sqrt(12 * (xx + yy)), 12 * sqrt(max(0, xx * yy - xy * xy))];
  return max(lengthMm / places.length, sqrt(areaMm2 / places.length));
}

/** @returns {Sample} What one of those points gives off. */
export const sampleOfPoint = (layout, { origin, across, along }, i, { intervals }) =>
  shiftedFamily(layout, origin.startsAt(across, along), intervals, i);
