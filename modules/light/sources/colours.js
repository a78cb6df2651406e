// Where a prism or a grating parts a band, a screen may begin or end between two of its wavelengths.
// Scouts find such places: families of one ray in every colour.
import { continuousBandOf } from "../../materials/index.js";
import { SCOUT } from "../quality.js";
import { evenPlaces, Family } from "../tubes/Family.js";
import { followFamily } from "../tubes/followFamily.js";
import { sampleOf, shareOf, startPowerOf } from "../tubes/samples.js";
import { familyOf, startOf } from "./lamps.js";
import { setsOf, wavelengthIn } from "./spectrum.js";

/**
 * A `part` of a source's power, which is traced at `wavelengthNm` and booked to its own `lineNm`.
 * @typedef {{wavelengthNm: number, lineNm: number, part: number}} SourceColour
 */

const MOST_BEAMS = 2;
const MOST_CUTS = 24;
// A beam's edges are scouted this part of the way in, so as to clear what made them.
const INSET = 0.002;
// As parts of a band: beside a filter's edge, and between two cuts that are one.
const HAIR = 1e-9;
const SAME_CUT = 1e-7;
// Light under this part of the brightest on a screen changes too little there to be cut for.
const FAINTEST_CUT = 0.1;

/** @returns {SourceColour[]} */
export const linesOf = (wavelengthsNm) =>
  wavelengthsNm.map((nm) => ({ wavelengthNm: nm, lineNm: nm, part: 1 / wavelengthsNm.length }));

export const mayBeParted = ({ surfaces }, { props }) =>
  continuousBandOf(props.wavelengthsNm) !== null &&
  surfaces.some(({ partsColours }) => partsColours) &&
  surfaces.some(({ isScreen, isRead }) => isScreen && isRead);

/** The places t of a source's rays that bound the beams which are parted last, and of their middles. */
function* raysToScout(layout, element, wavelengthNm) {
  const { beamWidthMm, spreadDeg } = element.props;
  if (beamWidthMm + spreadDeg === 0) return [0.5];
  const { family, places } = familyOf(layout, element, wavelengthNm, SCOUT.intervals, true);
  const fineness = { ...SCOUT, glassReflections: 0 };
  const { stretches } = yield* followFamily(layout, family, places, fineness, 0);
  const parted = stretches.filter(({ way }) => layout.surfaces[way.surface].partsColours);
  return parted
    .filter(({ way }) => !parted.some((later) => later.way.comesAfter((each) => each === way)))
    .slice(0, MOST_BEAMS)
    .flatMap(({ from, to }) => [INSET, 0.5, 1 - INSET].map((part) => from + part * (to - from)));
}

/** A scout's first places: even ones, and one on each side of every filter's edge. */
function placesIn(layout, wavelengthsNm) {
  let lines = 0;
  const edges = setsOf(layout, wavelengthsNm)
    .slice(0, -1)
    .flatMap(({ length }) => {
      const edge = (lines += length) / wavelengthsNm.length;
      return [edge - HAIR, edge + HAIR].map((t) => sampleOf(t, t, null, true));
    });
  return [...evenPlaces(SCOUT.intervals), ...edges].sort((a, b) => a.t - b.t);
}

/** The parts of a band at which the bright light of some scouts begins or ceases to land. */
function cutsOf(landings) {
  const brightnessOf = (strip) => startPowerOf(strip) / shareOf(strip);
  const brightest = new Map();
  for (const strip of landings) {
    const { surface } = strip.way;
    brightest.set(surface, Math.max(brightest.get(surface) ?? 0, brightnessOf(strip)));
  }
  return landings
    .filter((strip) => brightnessOf(strip) >= FAINTEST_CUT * brightest.get(strip.way.surface))
    .flatMap(({ samples }) => [samples[0].t, samples.at(-1).t])
    .filter((t) => t > 0 && t < 1)
    .slice(0, MOST_CUTS)
    .sort((a, b) => a - b);
}

/**
 * The colours of a source that `mayBeParted`. They are its own wavelengths, but for those whose
 * stretch of the band has a screen's end in it. Such a stretch is cut there, and each piece traced.
 * @returns {Generator<undefined, SourceColour[]>}
 */
export function* partedColoursOf(layout, element) {
  const lines = [...element.props.wavelengthsNm].sort((a, b) => a - b);
  const band = continuousBandOf(lines);
  const wavelengthAt = (part) => wavelengthIn(layout, band, lines, Math.min(part, 1 - HAIR));
  const landings = [];
  for (const t of yield* raysToScout(layout, element, wavelengthAt(0.5))) {
    const startAt = (part) => startOf(element, wavelengthAt(part), t, t, false);
    const scout = Family.ofStarts(layout, startAt, { hasPhase: false });
    const tubes = yield* followFamily(layout, scout, placesIn(layout, lines), SCOUT, 0);
    landings.push(...tubes.landings);
  }
  const cuts = cutsOf(landings);
  return linesOf(lines).flatMap((line, k) => {
    const ends = [k * line.part];
    const last = (k + 1) * line.part;
    for (const cut of cuts)
      if (cut > ends.at(-1) + SAME_CUT && cut < last - SAME_CUT) ends.push(cut);
    if (ends.length === 1) return line;
    return ends.map((from, i) => {
      const to = ends[i + 1] ?? last;
      return { ...line, wavelengthNm: wavelengthAt((from + to) / 2), part: to - from };
    });
  });
}
