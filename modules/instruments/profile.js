import { clamp, groupBy } from "../basics/index.js";
import { BEGAN, startsFringes, startsGlow } from "../engine/index.js";
import { landingsOn, measureSpot } from "./spot.js";

const BINS = 120;
const NARROWEST_RANGE_MM = 0.02;
const RANGE_PER_SPOT = 1.5;
const SKIRT = 0.03;
/** A gap this many times wider than the one beside it is a shadow, not the spacing of rays. */
const SHADOW_RATIO = 2;

/** Rays with equal keys are neighbouring samples of one beam. Grating orders and glows stand alone. */
function beamKey(rays, segment) {
  const { parent, began, source, wavelengthNm } = rays;
  let depth = 0;
  for (let i = segment; parent[i] >= 0; i = parent[i], depth++) {
    if (began[i] === BEGAN.DIFFRACTED)
      return startsFringes(rays, i) ? `fan ${parent[i]} ${depth}` : i;
    if (startsGlow(rays, i)) return i;
  }
  return `${source[segment]} ${wavelengthNm[segment]} ${depth}`;
}

function beamsOf(rays, landings) {
  const beams = groupBy(landings, ({ segment }) => beamKey(rays, segment));
  return Array.from(beams.values(), (beam) => beam.sort((a, b) => a.positionMm - b.positionMm));
}

/** The stretch that ray `k` of a beam stands for: halfway to each of its neighbours. */
function footprint(beam, k) {
  const { positionMm } = beam[k];
  const below = k > 0 ? positionMm - beam[k - 1].positionMm : Infinity;
  const above = k + 1 < beam.length ? beam[k + 1].positionMm - positionMm : Infinity;
  const spacing = beam.length > 1 ? Math.min(below, above) : 0;
  const reach = (gap) => (gap > SHADOW_RATIO * spacing ? spacing : gap) / 2;
  return [positionMm - reach(below), positionMm + reach(above)];
}

/** The first place, going through the landings in order, by which they add up to `share`. */
function placeOfShare(landings, share) {
  let sum = 0;
  return landings.find((landing) => (sum += landing.share) >= share).positionMm;
}

/** Around most of the light: the faint skirts of a fringe pattern would reach to the screen's ends. */
function litRange(landings, { share }, halfLength) {
  const sorted = [...landings].sort((a, b) => a.positionMm - b.positionMm);
  const low = placeOfShare(sorted, SKIRT * share);
  const high = placeOfShare(sorted.reverse(), SKIRT * share);
  const middle = (low + high) / 2;
  const half = Math.max(NARROWEST_RANGE_MM, RANGE_PER_SPOT * (high - low)) / 2;
  return [Math.max(-halfLength, middle - half), Math.min(halfLength, middle + half)];
}

function spectrumOf(rays, landings) {
  const shares = new Map();
  for (const { segment, share } of landings) {
    const nm = rays.wavelengthNm[segment];
    shares.set(nm, (shares.get(nm) ?? 0) + share);
  }
  return Array.from(shares, ([wavelengthNm, share]) => ({ wavelengthNm, share })).sort(
    (a, b) => a.wavelengthNm - b.wavelengthNm,
  );
}

/**
 * All that a screen or detector shows, or null when it is dark: the figures of `measureSpot`, a
 * `spectrum` of `{wavelengthNm, share}`, and `bins` across `rangeMm`, which is the lit part when
 * `closeUp` and else the whole length. Each bin lists its share of every line of the spectrum.
 */
export function profileOf(rays, target, { closeUp = false } = {}) {
  const landings = landingsOn(rays, rays.elements.indexOf(target));
  const spot = measureSpot(target, rays, landings);
  if (!spot) return null;
  const spectrum = spectrumOf(rays, landings);
  const lineOf = new Map(spectrum.map(({ wavelengthNm }, line) => [wavelengthNm, line]));
  const halfLength = target.props.lengthMm / 2;
  const rangeMm = closeUp ? litRange(landings, spot, halfLength) : [-halfLength, halfLength];
  const inBins = (positionMm) => (BINS * (positionMm - rangeMm[0])) / (rangeMm[1] - rangeMm[0]);
  const onTarget = (positionMm) => clamp(positionMm, -halfLength, halfLength);
  const bins = Array.from({ length: BINS }, () => spectrum.map(() => 0));

  for (const beam of beamsOf(rays, landings)) {
    beam.forEach(({ segment, share }, k) => {
      const line = lineOf.get(rays.wavelengthNm[segment]);
      const [from, to] = footprint(beam, k).map((end) => inBins(onTarget(end)));
      for (let bin = Math.max(0, Math.floor(from)); bin <= to && bin < BINS; bin++) {
        const covered = to > from ? (Math.min(to, bin + 1) - Math.max(from, bin)) / (to - from) : 1;
        bins[bin][line] += share * covered;
      }
    });
  }
  return { ...spot, spectrum, rangeMm, bins };
}
