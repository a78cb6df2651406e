// Generators that choose what to ask of followLight's `light`.
import { sumOf } from "../../basics/index.js";
import { cellReaching, cellWidthOf, middleOfCell, resampled, valueAt } from "./cells.js";

const SURVEY_CELLS = 64;
const ENOUGH_CELLS = 12;
const NARROWEST_CLOSE_UP_MM = 0.02;
const ROOM = 1.5;
/** Fringes wider than this many cells cannot beat with them. */
export const CELLS_PER_FRINGE = 8;
const OVERSAMPLINGS = [8, 7, 6, 5];

export const patternIn = (light, elementId, [fromMm, toMm], cells) =>
  light.pattern({ elementId, fromMm, toMm, cells });

/** A stretch of a screen around a place, moved or cut to fit it. */
export function rangeOn({ props: { lengthMm } }, middleMm, widthMm) {
  const width = Math.min(lengthMm, widthMm);
  const from = Math.max(-lengthMm / 2, Math.min(lengthMm / 2 - width, middleMm - width / 2));
  return [from, from + width];
}

/** The stretch that holds a screen's light, but for a `skirt` of it on each side, with some room. */
export function* litRange(light, screen, skirt) {
  let range = rangeOn(screen, 0, Infinity);
  let amounts = null;
  for (let isClose = false; !isClose;) {
    const pattern = yield* patternIn(light, screen.id, range, SURVEY_CELLS);
    const { powers, fromMm } = pattern;
    amounts ??= [skirt, 1 - skirt].map((part) => part * sumOf(powers));
    const [first, last] = amounts.map((amount) => cellReaching(powers, amount));
    amounts = amounts.map((amount) => amount - sumOf(powers.subarray(0, first)));
    range = [first, last + 1].map((edge) => fromMm + edge * cellWidthOf(pattern));
    isClose = last - first >= ENOUGH_CELLS || ROOM * (range[1] - range[0]) <= NARROWEST_CLOSE_UP_MM;
  }
  const widthMm = Math.max(NARROWEST_CLOSE_UP_MM, ROOM * (range[1] - range[0]));
  return rangeOn(screen, (range[0] + range[1]) / 2, widthMm);
}

/** How many fringes fit in each cell that has any, from the least up. */
export function fringesPerCell({ pathDifferenceMm, layers }) {
  const wavelengthMm = 1e-6 * Math.min(...layers.map(({ wavelengthNm }) => wavelengthNm));
  return pathDifferenceMm
    .map((difference, cell) => Math.abs(pathDifferenceMm[cell + 1] - difference) / wavelengthMm)
    .filter((count) => count > 0)
    .sort();
}

/** Sampling beats least with fringes that fit its cells least nearly a whole number of times. */
function oversamplingFor(fringes) {
  const mismatch = (factor) =>
    Math.abs(fringes / factor - Math.max(1, Math.round(fringes / factor)));
  return OVERSAMPLINGS.find((factor) => mismatch(factor) > 0.1) ?? OVERSAMPLINGS[0];
}

/**
 * The light in a range, with fringes that are too fine for its cells evened out.
 * @returns {Generator<void, import("./cells.js").Pattern>}
 */
export function* smoothPattern(light, elementId, range, cells) {
  const plain = yield* patternIn(light, elementId, range, cells);
  const fringes = fringesPerCell(plain);
  const areFine = fringes.at(-1) > 1 / CELLS_PER_FRINGE;
  // Only the brightest source's path difference is known.
  const mayBeFine = plain.layers.some(({ sourceId }) => sourceId !== plain.layers[0].sourceId);
  if (!areFine && !mayBeFine) return plain;

  const factor = oversamplingFor(fringes[fringes.length >> 1] ?? 0);
  const fine = yield* patternIn(light, elementId, range, factor * cells);
  const smoothed = ({ powers }) => resampled(powers, cells);
  const layers = fine.layers.map((layer) => ({ ...layer, powers: smoothed(layer) }));
  return { ...plain, powers: smoothed(fine), layers, isCut: fine.isCut };
}

/** The path difference gained over each millimetre, at a cell. */
export function pathSlopeAt(pattern, cell) {
  const [middleMm, widthMm] = [middleOfCell(pattern, cell), cellWidthOf(pattern)];
  const at = (side) => valueAt(pattern, pattern.pathDifferenceMm, middleMm + (side * widthMm) / 2);
  return Math.abs(at(1) - at(-1)) / widthMm;
}
