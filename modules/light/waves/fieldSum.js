// The light of many overlapping waves, as in a Fabry–Pérot, where pairs would be too many. Fields
// are added at a few points, for each of a few colours within the source's line.
import { visibilityAt } from "../../engine/index.js";
import { addOverlap, COHERENT_WITHIN } from "./pairSum.js";

const { ceil, cos, PI, sin } = Math;

// Gauss's two-point rule samples a cell this far to each side of its middle.
const GAUSS_OFFSET = 1 / Math.sqrt(12);
const TURN_PER_CELL = 1.5;
const MOST_DRIFT_IN_FRINGES = 0.1;

function rangeOf(tracks, valueOf) {
  let [least, most] = [Infinity, -Infinity];
  for (const track of tracks) {
    least = Math.min(least, valueOf(track));
    most = Math.max(most, valueOf(track));
  }
  return most - least;
}

/** How to add the fields of some tracks, and at what `cost` in terms; null if it cannot be done. */
export function planFieldSum(tracks, { wavelengthMm, coherenceMm, sliceWidth }) {
  const wavenumber = (2 * PI) / wavelengthMm;
  const drift = rangeOf(tracks, ({ middle }) => middle.drift);
  if (drift * sliceWidth > MOST_DRIFT_IN_FRINGES * wavelengthMm) return null;
  const turn = wavenumber * rangeOf(tracks, ({ start, end }) => end.path - start.path);
  const bulge =
    wavenumber *
    rangeOf(tracks, ({ start, middle, end }) => middle.path - (start.path + end.path) / 2);
  const delayMm = rangeOf(tracks, ({ middle }) => middle.group) + turn / wavenumber;
  // Colours this close together do not fall into step again within the longest delay.
  const step = (2 * PI) / (delayMm + COHERENT_WITHIN * coherenceMm);
  const sideColours = ceil((PI * COHERENT_WITHIN) / coherenceMm / step) - 1;
  const cells = 1 + Math.floor((turn + 4 * bulge) / TURN_PER_CELL);
  return {
    cells,
    step,
    sideColours,
    bulge,
    cost: 2 * cells * (2 * sideColours + 1) * tracks.length,
  };
}

/** The value at x, from −1 to 1, of the parabola through three. */
const along = (start, middle, end, x) =>
  middle + (x * (end - start)) / 2 + x * x * ((start + end) / 2 - middle);

function addFields(sums, { start, middle, end }, first, x, { step, sideColours }, wavenumber) {
  const shift = step * (along(start.group, middle.group, end.group, x) - first.group);
  const phase =
    wavenumber * (along(start.path, middle.path, end.path, x) - first.path) - sideColours * shift;
  const sizeRe = along(start.re, middle.re, end.re, x);
  const sizeIm = along(start.im, middle.im, end.im, x);
  const [shiftRe, shiftIm] = [cos(shift), sin(shift)];
  const { jones } = middle;
  let re = sizeRe * cos(phase) - sizeIm * sin(phase);
  let im = sizeRe * sin(phase) + sizeIm * cos(phase);
  for (let c = 0; c < sums.length; c++) {
    const sum = sums[c];
    for (let j = 0; j < sum.length; j += 2) {
      sum[j] += re * jones[j] - im * jones[j + 1];
      sum[j + 1] += re * jones[j + 1] + im * jones[j];
    }
    const nextRe = re * shiftRe - im * shiftIm;
    im = re * shiftIm + im * shiftRe;
    re = nextRe;
  }
}

/** Adds the tracks' mean light, their own and their cross terms, to `stokes`. */
export function addFieldSum(stokes, tracks, plan, { wavelengthMm, coherenceMm }) {
  const { cells, step, sideColours } = plan;
  // The line's shape is the Fourier transform of the visibility, which is a Gaussian too.
  const weights = Array.from({ length: 2 * sideColours + 1 }, (_, c) =>
    visibilityAt(((c - sideColours) * step * coherenceMm ** 2) / PI, coherenceMm),
  );
  const scale = 1 / (4 * cells * weights.reduce((a, b) => a + b));
  const sums = weights.map(() => [...tracks[0].middle.jones]);
  for (let point = 0; point < 2 * cells; point++) {
    const x = (2 * ((point >> 1) + 0.5 + (point % 2 ? 1 : -1) * GAUSS_OFFSET)) / cells - 1;
    sums.forEach((sum) => sum.fill(0));
    for (const track of tracks)
      addFields(sums, track, tracks[0].middle, x, plan, (2 * PI) / wavelengthMm);
    sums.forEach((sum, c) => addOverlap(stokes, sum, sum, scale * weights[c], 0));
  }
}
