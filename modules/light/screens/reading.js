import { groupBy, sumOf } from "../../basics/index.js";
import { patternOf } from "./pattern.js";

/**
 * One family's light on one screen.
 * @typedef {object} Patch
 * @property {string} sourceId
 * @property {number} wavelengthNm  in a band, the source's own that stands for it
 * @property {number} weight  the family's power
 * @property {number} brightness  the intensity with which its rays start, of 1 at the source
 * @property {boolean} isSpread  whether a dye, a haze or a rough mirror gave it off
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

const hasRays = ({ landed }) => landed.length > 0;

/** Where only diffracted light lands, the spot is that of the pattern. */
function* spotOfPattern(patches, lengthMm, budget) {
  const window = { from: -lengthMm / 2, to: lengthMm / 2, cells: CELLS_FOR_SPOT };
  const cellMm = lengthMm / CELLS_FOR_SPOT;
  const { powers } = yield* patternOf(patches, window, budget);
  const partOf = (power, i) => {
    const from = window.from + i * cellMm;
    return { power, from, to: from + cellMm, mean: from + cellMm / 2, variance: cellMm ** 2 / 12 };
  };
  return spotOf(Array.from(powers, partOf).filter(({ power }) => power > 0));
}

/** The `intensity` of some patches, and their spot. */
function* lightOf(patches, lengthMm, budget) {
  const intensity = intensityOf(patches);
  let spot = NO_SPOT;
  if (intensity > 0 && patches.some(hasRays)) spot = spotOfRays(patches);
  else if (intensity > 0) spot = yield* spotOfPattern(patches, lengthMm, budget);
  return { intensity, spot };
}

function spectrumOf(patches) {
  const spectrum = [];
  groupBy(patches, (patch) => patch.wavelengthNm).forEach((own, wavelengthNm) => {
    const intensity = intensityOf(own);
    if (intensity > 0) spectrum.push({ wavelengthNm, intensity });
  });
  return spectrum.length > 1 ? spectrum.sort((a, b) => a.wavelengthNm - b.wavelengthNm) : spectrum;
}

/** All the figures of a screen or detector, from the patches on it. */
export function* readingOf({ id: elementId, props: { lengthMm } }, patches, budget) {
  const all = yield* lightOf(patches, lengthMm, budget);
  const sources = [];
  for (const own of groupBy(patches, (patch) => patch.sourceId).values()) {
    const { intensity, spot } =
      own.length === patches.length ? all : yield* lightOf(own, lengthMm, budget);
    const { centroidMm, spotMm, spanMm } = spot;
    if (intensity > 0)
      sources.push({ sourceId: own[0].sourceId, intensity, centroidMm, spotMm, spanMm });
  }
  const { intensity, spot } = all;
  const stokesPart = (i) => stokesOf(patches, i) / intensity;
  return {
    elementId,
    intensity,
    centroidMm: spot.centroidMm,
    spotMm: spot.spotMm,
    spanMm: spot.spanMm,
    stokes: intensity > 0 ? [stokesPart(1), stokesPart(2), stokesPart(3)] : null,
    spectrum: spectrumOf(patches),
    sources,
    isCut: patches.some(({ exposure }) => exposure.isCut),
  };
}
