import { groupBy, sumOf } from "../../basics/index.js";
import { patternOf } from "./pattern.js";

/**
 * One family's light on one screen.
 * @typedef {object} Patch
 * @property {string} sourceId
 * @property {number} wavelengthNm
 * @property {number} weight  the family's power
 * @property {number} brightness  the intensity with which its rays start, of 1 at the source
 * @property {import("./Arrival.js").Arrival[]} landed  its rays; `arrivals` are those after diffraction
 * @property {import("./overlaps.js").Exposure} exposure
 * @property {{part: number, sheetsByWay: Function}[]} sides  how much of it lies toward each
 *   neighbouring slice, and that one's sheets
 */

const { max, min } = Math;

/** Rays under this part of the brightest are stray light, which would swamp the size of a focus. */
const STRAY_BELOW = 0.02;
// Interference leaves this part of the light that it cancels, from rounding alone.
const DARK_BELOW = 1e-12;
const CELLS_FOR_SPOT = 64;
const NO_SPOT = { centroidMm: null, spotMm: null, spanMm: null };

const stokesOf = (patches, i) =>
  sumOf(patches, ({ weight, exposure }) => weight * exposure.stokes[i]);

export function intensityOf(patches) {
  const intensity = stokesOf(patches, 0);
  const asRays = sumOf(
    patches,
    ({ weight, landed }) => weight * sumOf(landed, ({ power }) => power),
  );
  return intensity > DARK_BELOW * asRays ? intensity : 0;
}

/** From parts `{power, mean, variance, from, to}`. */
function spotOf(parts) {
  const power = sumOf(parts, (part) => part.power);
  if (!(power > 0)) return NO_SPOT;
  const centroidMm = sumOf(parts, (part) => part.power * part.mean) / power;
  const squares = sumOf(
    parts,
    (part) => part.power * (part.variance + (part.mean - centroidMm) ** 2),
  );
  return {
    centroidMm,
    spotMm: Math.sqrt(squares / power),
    spanMm: [
      parts.reduce((least, { from }) => min(least, from), Infinity),
      parts.reduce((most, { to }) => max(most, to), -Infinity),
    ],
  };
}

function spotOfRays(patches) {
  let brightest = 0;
  for (const { landed, brightness } of patches)
    for (const { intensity } of landed) brightest = max(brightest, brightness * intensity);
  const parts = [];
  for (const { landed, weight, brightness } of patches) {
    for (const arrival of landed) {
      if (brightness * arrival.intensity < STRAY_BELOW * brightest) continue;
      for (const sheet of arrival.sheets()) {
        const { mean, variance } = sheet.moments();
        parts.push({ power: weight * sheet.power, from: sheet.from, to: sheet.to, mean, variance });
      }
    }
  }
  return spotOf(parts);
}

/** The spot is that of the rays. Where only diffracted light lands, it is that of the pattern. */
function* spotOn(patches, lengthMm, budget) {
  if (intensityOf(patches) === 0) return NO_SPOT;
  if (patches.some(({ landed }) => landed.length > 0)) return spotOfRays(patches);
  const window = { from: -lengthMm / 2, to: lengthMm / 2, cells: CELLS_FOR_SPOT };
  const cellMm = lengthMm / CELLS_FOR_SPOT;
  const { powers } = yield* patternOf(patches, window, budget);
  const partOf = (power, i) => {
    const from = window.from + i * cellMm;
    return { power, from, to: from + cellMm, mean: from + cellMm / 2, variance: cellMm ** 2 / 12 };
  };
  return spotOf(Array.from(powers, partOf).filter(({ power }) => power > 0));
}

/** All the figures of a screen or detector, from the patches on it. */
export function* readingOf(patches, lengthMm, budget) {
  const intensity = intensityOf(patches);
  const spot = yield* spotOn(patches, lengthMm, budget);
  const sources = [];
  for (const [sourceId, own] of groupBy(patches, (patch) => patch.sourceId)) {
    const ownSpot = own.length === patches.length ? spot : yield* spotOn(own, lengthMm, budget);
    sources.push({ sourceId, intensity: intensityOf(own), ...ownSpot });
  }
  const spectrum = Array.from(
    groupBy(patches, (patch) => patch.wavelengthNm),
    ([wavelengthNm, own]) => ({ wavelengthNm, intensity: intensityOf(own) }),
  );
  const isLit = (part) => part.intensity > 0;
  return {
    intensity,
    ...spot,
    stokes: intensity > 0 ? [1, 2, 3].map((i) => stokesOf(patches, i) / intensity) : null,
    spectrum: spectrum.filter(isLit).sort((a, b) => a.wavelengthNm - b.wavelengthNm),
    sources: sources.filter(isLit),
  };
}
