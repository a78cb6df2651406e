// A light with many colours or many origins, as families that are spread evenly over both.
import { sumOf } from "../../basics/index.js";
import { familyOf, isWide, slicesOf } from "../sources/lamps.js";
import { Family } from "../tubes/Family.js";

/**
 * One family of a light, with the `places` of its first rays and its middle `start`.
 * @typedef {{family: Family, places: object[], start: object}} Sample
 */

const { ceil, floor, max, min, sqrt } = Math;

// Multiples of these, less their whole parts, fill a line and a square more evenly than any others.
const GOLDEN = (sqrt(5) - 1) / 2;
const PLASTIC = [0.7548776662466927, 0.5698402909980532];
const scattered = (i, step) => (0.5 + i * step) % 1;

const BAND = { fewestLines: 7, widestGapNm: 50, unevenness: 2 };
const CLEAR_OF_EDGE_NM = 1e-6;
const WIDEST_TUBE_DEG = 30;

/** The `[from, to]` of which some wavelengths are an even sample, or null if they are separate lines. */
export function bandOf(wavelengthsNm) {
  if (wavelengthsNm.length < BAND.fewestLines) return null;
  const lines = [...wavelengthsNm].sort((a, b) => a - b);
  const gaps = lines.slice(1).map((nm, i) => nm - lines[i]);
  const isEven = max(...gaps) <= min(BAND.widestGapNm, BAND.unevenness * min(...gaps));
  const edgeNm = min(...gaps) / 2;
  return isEven ? [lines[0] - edgeNm, lines.at(-1) + edgeNm] : null;
}

/** The bands that a layout's filters pass and its mirrors reflect. */
const selectedBandsOf = ({ surfaces }) =>
  surfaces.map(({ props }) => props.passBandNm ?? props.reflectBandNm).filter(Boolean);

/** Whether a filter or a mirror selects only some of a band. */
export const isDivided = (layout, [from, to]) =>
  selectedBandsOf(layout).some((ends) => ends.some((nm) => nm > from && nm < to));

/**
 * The wavelength at a part, 0 to 1, of a band's power. Each line is spread toward its neighbours, but
 * never across the edge of a filter, so that a filter passes just what it does of the lines.
 */
function wavelengthIn(layout, band, wavelengthsNm, part) {
  const lines = [...wavelengthsNm].sort((a, b) => a - b);
  const k = floor(part * lines.length);
  const line = lines[k];
  let from = k > 0 ? (lines[k - 1] + line) / 2 : band[0];
  let to = k + 1 < lines.length ? (line + lines[k + 1]) / 2 : band[1];
  for (const [low, high] of selectedBandsOf(layout)) {
    if (line < low) to = min(to, low - CLEAR_OF_EDGE_NM);
    else if (line > high) from = max(from, high + CLEAR_OF_EDGE_NM);
    else [from, to] = [max(from, low), min(to, high)];
  }
  return from + (part * lines.length - k) * (to - from);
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

/** @returns {Sample} Family i of the `count` that stand for a source, each with equal power. */
export function sampleOfSource(layout, element, i, count, { intervals }) {
  const { wavelengthsNm, spreadDeg } = element.props;
  const band = bandOf(wavelengthsNm);
  const inBand = (part) => wavelengthIn(layout, band, wavelengthsNm, part);
  const place = (i + 0.5) / count;
  const isThinned = count < wavelengthsNm.length;
  const line =
    wavelengthsNm[isThinned ? floor(place * wavelengthsNm.length) : i % wavelengthsNm.length];
  if (!isWide(element)) return familyOf(layout, element, band ? inBand(place) : line, intervals);
  const wavelengthNm = band ? inBand(isThinned ? place : scattered(i, GOLDEN)) : line;
  const startAt = slicesOf(element, wavelengthNm).startsAt(place);
  return shiftedFamily(layout, startAt, max(intervals, ceil(spreadDeg / WIDEST_TUBE_DEG)), i);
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
