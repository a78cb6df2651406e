// The light of overlapping waves over a short stretch, one pair at a time. Each pair's fringes are
// integrated exactly, however many there are (Filon's method), so none can show falsely.
import { sinc, visibilityAt } from "../../engine/index.js";
import { createScratch, waveMoments } from "./integrals.js";

/**
 * A wave's Fields at the two ends and the middle of a stretch, and its mean `power` there.
 * @typedef {{wave: Wave, start: Field, middle: Field, end: Field, power: number}} Track
 */

const { abs, cos, min, PI, sin, sqrt } = Math;

/** In coherence lengths. Paths that differ by more leave a contrast under 0.003%. */
export const COHERENT_WITHIN = 2.6;

/** Adds to Stokes' (I, Q, U, V) the light of fields `a` and `b` that overlap by re + i·im, both ways round. */
export function addOverlap(stokes, a, b, re, im) {
  const ppRe = a[0] * b[0] + a[1] * b[1] + a[2] * b[2] + a[3] * b[3];
  const ppIm = a[1] * b[0] - a[0] * b[1] + a[3] * b[2] - a[2] * b[3];
  const ssRe = a[4] * b[4] + a[5] * b[5] + a[6] * b[6] + a[7] * b[7];
  const ssIm = a[5] * b[4] - a[4] * b[5] + a[7] * b[6] - a[6] * b[7];
  const spRe = a[4] * b[0] + a[5] * b[1] + a[6] * b[2] + a[7] * b[3];
  const spIm = a[5] * b[0] - a[4] * b[1] + a[7] * b[2] - a[6] * b[3];
  const psRe = a[0] * b[4] + a[1] * b[5] + a[2] * b[6] + a[3] * b[7];
  const psIm = a[1] * b[4] - a[0] * b[5] + a[3] * b[6] - a[2] * b[7];
  const p = re * ppRe - im * ppIm;
  const s = re * ssRe - im * ssIm;
  stokes[0] += 2 * (p + s);
  stokes[1] += 2 * (p - s);
  stokes[2] += 2 * (re * (spRe + psRe) - im * (spIm + psIm));
  stokes[3] += 2 * (re * (spIm - psIm) + im * (spRe - psRe));
}

const squared = ({ re, im }) => re * re + im * im;

/** The mean square of a track's amplitude, by Simpson's rule. */
export const meanSquareOf = ({ start, middle, end }) =>
  (squared(start) + 4 * squared(middle) + squared(end)) / 6;

export const mayInterfere = (a, b) =>
  (a.beam !== b.beam || a.fold === b.fold) && a.way.interferesWith(b.way);

export class PairSum {
  /** @param {import("./phase.js").Colour} colour */
  constructor({ wavelengthMm, coherenceMm, sliceWidth }) {
    this.wavenumber = (2 * PI) / wavelengthMm;
    this.coherenceMm = coherenceMm;
    this.fringesPerDrift = sliceWidth / wavelengthMm;
    this.scratch = createScratch();
  }

  areCoherent(a, b) {
    const reach = COHERENT_WITHIN * this.coherenceMm;
    const first = a.start.group - b.start.group;
    const middle = a.middle.group - b.middle.group;
    const last = a.end.group - b.end.group;
    return min(first, middle, last) < reach && Math.max(first, middle, last) > -reach;
  }

  /** Writes a·conj(b), times the contrast that the light's colours and width leave, to the scratch. */
  multiply(a, b) {
    const { scratch } = this;
    const contrast =
      visibilityAt(a.group - b.group, this.coherenceMm) *
      sinc((a.drift - b.drift) * this.fringesPerDrift);
    scratch.re = contrast * (a.re * b.re + a.im * b.im);
    scratch.im = contrast * (a.im * b.re - a.re * b.im);
    return scratch;
  }

  /** Adds a pair's mean cross term to `stokes`, and returns about how wrong that may be. */
  add(stokes, a, b) {
    const { wavenumber, scratch } = this;
    const first = wavenumber * (a.start.path - b.start.path);
    const last = wavenumber * (a.end.path - b.end.path);
    const mean = (first + last) / 2;
    const bulge = wavenumber * (a.middle.path - b.middle.path) - mean;
    const { re: startRe, im: startIm } = this.multiply(a.start, b.start);
    const { re: endRe, im: endIm } = this.multiply(a.end, b.end);
    const { re: plainRe, im: plainIm } = this.multiply(a.middle, b.middle);
    const middleRe = plainRe * cos(bulge) - plainIm * sin(bulge);
    const middleIm = plainRe * sin(bulge) + plainIm * cos(bulge);

    waveMoments((last - first) / 2, scratch);
    const { even, odd, square } = scratch;
    const re =
      middleRe * (even - square) + ((startRe + endRe) * square - (endIm - startIm) * odd) / 2;
    const im =
      middleIm * (even - square) + ((startIm + endIm) * square + (endRe - startRe) * odd) / 2;
    const [turnRe, turnIm] = [cos(mean), sin(mean)];
    addOverlap(
      stokes,
      a.middle.jones,
      b.middle.jones,
      re * turnRe - im * turnIm,
      re * turnIm + im * turnRe,
    );

    const fading = (a.end.group - b.end.group - a.start.group + b.start.group) / this.coherenceMm;
    return 2 * sqrt(a.power * b.power) * errorOf(abs(last - first), abs(bulge), abs(fading));
  }
}

/** The error in a cross term of size 1 whose phase makes a `turn`, with a `bulge` in the middle. */
function errorOf(turn, bulge, fading) {
  const ifSlow = min(1, (bulge * bulge + fading ** 4) / 10);
  const mayStandStill = turn < 8 * bulge;
  return min(
    ifSlow,
    mayStandStill ? 2 / sqrt(bulge) + 16 / (turn * turn) : (16 + 8 * bulge) / (turn * turn),
  );
}
