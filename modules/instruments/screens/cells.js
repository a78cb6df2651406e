import { clamp, sumOf } from "../../basics/index.js";

/**
 * The light on a stretch of a screen, in equal cells.
 * @typedef {object} Pattern
 * @property {string} elementId
 * @property {number} fromMm  with `toMm`, along the screen's v
 * @property {Float64Array} powers
 * @property {{sourceId: string, wavelengthNm: number, powers: Float64Array}[]} layers
 * @property {Float64Array} pathDifferenceMm  at the middle of each cell; NaN where there is none
 */

const BLUR_IN_CELLS = 0.85;

export const cellWidthOf = ({ fromMm, toMm, powers }) => (toMm - fromMm) / powers.length;

export const middleOfCell = (pattern, cell) => pattern.fromMm + (cell + 0.5) * cellWidthOf(pattern);

/** The first cell by the end of which the powers add up to `amount`. */
export function cellReaching(powers, amount) {
  let cell = 0;
  for (let sum = powers[0]; sum < amount && cell < powers.length - 1;) sum += powers[++cell];
  return cell;
}

/** The cell with as much light on one side as on the other. */
export const medianCell = ({ powers }) => cellReaching(powers, sumOf(powers) / 2);

/** One of a pattern's columns at any place, between the middles of its cells. */
export function valueAt(pattern, values, positionMm) {
  const place = (positionMm - pattern.fromMm) / cellWidthOf(pattern) - 0.5;
  const cell = clamp(Math.floor(place), 0, values.length - 2);
  return values[cell] + (place - cell) * (values[cell + 1] - values[cell]);
}

/**
 * The same light in fewer cells. Plain sums would beat with fringes about as fine as the cells, and
 * show wide ones that are not there. A Gaussian blur evens those out.
 */
export function resampled(powers, count) {
  const ratio = powers.length / count;
  const sigma = BLUR_IN_CELLS * ratio;
  const cells = new Float64Array(count);
  for (let cell = 0; cell < count; cell++) {
    const middle = (cell + 0.5) * ratio - 0.5;
    const last = Math.min(powers.length - 1, Math.ceil(middle + 3 * sigma));
    let sum = 0;
    let weights = 0;
    for (let i = Math.max(0, Math.floor(middle - 3 * sigma)); i <= last; i++) {
      const weight = Math.exp(-(((i - middle) / sigma) ** 2) / 2);
      sum += weight * powers[i];
      weights += weight;
    }
    cells[cell] = (ratio * sum) / weights;
  }
  return cells;
}
