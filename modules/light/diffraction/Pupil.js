import { clamp } from "../../basics/index.js";
import { jonesProduct } from "../../engine/index.js";
import { chirpIntegral, createScratch, edgeIntegral } from "../waves/integrals.js";
import { createField, fieldOf, squaredSize } from "../waves/TubeWave.js";

const { abs, ceil, cos, PI, sin } = Math;

const MOST_PARTS = { forAberration: 24, inAll: 128 };
const PART_ERROR = 0.0025;
const PARTS_PER_LOBE = 16;
const BESIDE_EDGE = 0.04;
// Fans end a hair short of a screen's ends, each at its own place.
const OVERHANG = 2e-3;

/** In how many parts the phase across a piece is a parabola, and the light even. */
function partsFor({ piece, fans, offsets, unevenness }) {
  const slope = fans.length > 1 ? offsets[1] / (fans[1].x - fans[0].x) : 0;
  const crooked = Math.max(...fans.map(({ x }, i) => abs(offsets[i] - slope * (x - fans[0].x))));
  const forPhase = Math.cbrt(crooked / piece.lobe / PART_ERROR);
  const forLight = fans.length > 2 ? 2 * Math.sqrt(unevenness / PART_ERROR) : 1;
  const forAberration = clamp(Math.max(forPhase, forLight), 1, MOST_PARTS.forAberration);
  return Math.min(MOST_PARTS.inAll, ceil(forAberration + PARTS_PER_LOBE * piece.lobes));
}

/** Turns the first `count` values, at some places, into the coefficients of a polynomial through them. */
function fitPolynomial(places, values, count) {
  for (let level = 1; level < count; level++) {
    for (let i = count - 1; i >= level; i--) {
      values[i] = (values[i] - values[i - 1]) / (places[i] - places[i - level]);
    }
  }
  for (let level = count - 2; level >= 0; level--) {
    for (let i = level; i < count - 1; i++) values[i] -= places[level] * values[i + 1];
  }
}

/**
 * Huygens' principle for one View: the field at a point is the sum of wavelets from the piece. Fans
 * give the sine at which light leaves a few places for that point, and the sine's integral across
 * the piece is the path.
 */
export class Pupil {
  /** With a `reference`, another Pupil of the same plate, its path is reckoned from that one's. */
  constructor(view, reference = null) {
    const { piece, fans } = view;
    this.view = view;
    this.piece = piece;
    this.anchor = fans[0];
    this.reference = reference;
    this.wavenumber = (2 * PI) / piece.colour.wavelengthMm;
    /** Added to every path. */
    this.shiftMm = 0;
    this.arriving = fieldOf(piece.wave, piece.heightAt(this.anchor.x));
    this.parts = null;
    this.edges = [-1, 1].map((x) => ({
      ...this.lightAt(x),
      sine: piece.sineAt(x),
      bend: (piece.sineAt(x) - piece.sineAt(x * (1 - BESIDE_EDGE))) / (x * BESIDE_EDGE),
    }));
    this.wavelet = createField();
    this.places = fans.map(() => 0.5);
    /** The leaving sine as a polynomial in x, lowest power first, with `terms` of them in use. */
    this.sines = [0.5, 0, 0, 0, 0];
    this.terms = 0;
    this.densities = [0.5, 0, 0, 0, 0];
    this.pathAtZero = 0.5;
    this.scratch = createScratch();
  }

  /** The arriving path, and amplitude in the polarization that arrives at the anchor. */
  lightAt(x) {
    const { re, im, path, jones } = fieldOf(this.piece.wave, this.piece.heightAt(x));
    const main = this.arriving.jones;
    let [likeRe, likeIm] = [0, 0];
    for (let j = 0; j < main.length; j += 2) {
      likeRe += jones[j] * main[j] + jones[j + 1] * main[j + 1];
      likeIm += jones[j + 1] * main[j] - jones[j] * main[j + 1];
    }
    const size = squaredSize(main) || 1;
    return { path, re: (re * likeRe - im * likeIm) / size, im: (re * likeIm + im * likeRe) / size };
  }

  /** Fits `sines` and `densities` to the fans that reach v. */
  fitFans(v) {
    const { places, sines, densities, view } = this;
    let count = 0;
    for (let i = 0; i < view.fans.length; i++) {
      const { x, wave } = view.fans[i];
      const overhang = OVERHANG * (wave.to - wave.from);
      if (i > 0 && (v < wave.from - overhang || v > wave.to + overhang)) continue;
      places[count] = x;
      sines[count] = sineTo(wave, v);
      if (view.fans.length > 2)
        densities[count] = wave.amounts.slopeAt(clamp(v, wave.from, wave.to));
      count++;
    }
    fitPolynomial(places, sines, count);
    if (count === 1) [sines[0], sines[1]] = [sines[0] - places[0] * view.tilt, view.tilt];
    this.terms = Math.max(2, count);
    if (count > 2) fitPolynomial(places, densities, count);
  }

  /** How much stronger than the anchor's, which is at x = 0, the wavelet from x arrives. */
  strengthFrom(x) {
    const { densities, terms } = this;
    if (terms < 3) return 1;
    let density = 0;
    for (let i = terms - 1; i >= 0; i--) density = density * x + densities[i];
    return Math.sqrt(clamp(density / densities[0], 0.5, 2)) || 1;
  }

  /** The path from x to the point that it last looked from. */
  pathFrom(x) {
    let integral = 0;
    for (let i = this.terms - 1; i >= 0; i--) integral = (integral + this.sines[i] / (i + 1)) * x;
    return this.pathAtZero - this.piece.halfMm * integral;
  }

  lookFrom(v) {
    const { anchor, reference, wavelet, piece } = this;
    anchor.wave.fieldAt(v, wavelet);
    this.fitFans(v);
    let pathMm = wavelet.path;
    const other = reference?.anchor.wave;
    const overhang = OVERHANG * (anchor.wave.to - anchor.wave.from);
    if (other && v > other.from - overhang && v < other.to + overhang) {
      const apartMm = piece.heightAt(anchor.x) - reference.piece.heightAt(reference.anchor.x);
      pathMm = other.paths.valueAt(v) - (apartMm * (sineTo(other, v) + sineTo(anchor.wave, v))) / 2;
    }
    this.pathAtZero = 0;
    this.pathAtZero = this.shiftMm + pathMm - this.pathFrom(anchor.x);
  }

  /** Completes a field from the sum over the piece, re + i·im, and the path that its phase is from. */
  write(out, re, im, pathMm) {
    const { wavelet, arriving, piece } = this;
    // A line's wavelets are an eighth of a turn ahead, and 1/√λ as strong.
    const scale = piece.halfMm / Math.sqrt(2 * piece.colour.wavelengthMm);
    const waveletRe = scale * (wavelet.re + wavelet.im);
    const waveletIm = scale * (wavelet.im - wavelet.re);
    out.re = re * waveletRe - im * waveletIm;
    out.im = re * waveletIm + im * waveletRe;
    out.path = pathMm;
    out.group = pathMm + arriving.group - arriving.path + wavelet.group - wavelet.path;
    out.drift = arriving.drift;
    out.jones = jonesProduct(wavelet.jones, arriving.jones);
  }

  wholeFieldAt(v, out) {
    const { wavenumber, scratch } = this;
    this.parts ??= this.lightAcross(partsFor(this.view));
    const { parts } = this;
    const step = 2 / (parts.length - 1);
    this.lookFrom(v);
    const pathMm = parts[parts.length >> 1].path + this.pathFrom(0);
    let re = 0;
    let im = 0;
    let before = wavenumber * (parts[0].path + this.pathFrom(-1) - pathMm);
    for (let i = 1; i < parts.length; i += 2) {
      const x = i * step - 1;
      const middle = wavenumber * (parts[i].path + this.pathFrom(x) - pathMm);
      const after = wavenumber * (parts[i + 1].path + this.pathFrom(x + step) - pathMm);
      chirpIntegral((after - before) / 2 + parts[i].turn, (after + before) / 2 - middle, scratch);
      const size = step * this.strengthFrom(x);
      const turnRe = size * cos(middle);
      const turnIm = size * sin(middle);
      const lightRe = parts[i].re * turnRe - parts[i].im * turnIm;
      const lightIm = parts[i].re * turnIm + parts[i].im * turnRe;
      re += lightRe * scratch.re - lightIm * scratch.im;
      im += lightRe * scratch.im + lightIm * scratch.re;
      before = after;
    }
    this.piece.layout.budget.spent += parts.length / 8;
    this.write(out, re, im, pathMm);
  }

  /** The light at the ends and middles of some parts. `turn` is half of that of its phase across one. */
  lightAcross(count) {
    const lights = Array.from({ length: 2 * count + 1 }, (_, i) => this.lightAt(i / count - 1));
    return lights.map(({ path, re, im }, i) => {
      const [a, b] = [lights[i - 1] ?? lights[i], lights[i + 1] ?? lights[i]];
      const [along, across] = [a.re * b.re + a.im * b.im, a.re * b.im - a.im * b.re];
      // Across a dark fringe the phase jumps, and does not turn.
      const isSteady = re * re + im * im > Math.hypot(along, across) / 2 && along > -abs(across);
      return { path, re, im, turn: isSteady ? Math.atan2(across, along) / 2 : 0 };
    });
  }

  /** The wave that seems to come from the end at x = `side`, which is ±1. */
  edgeFieldAt(side, v, out) {
    const { scratch, sines, piece } = this;
    const edge = this.edges[(side + 1) / 2];
    this.lookFrom(v);
    let [sine, tilt] = [0, 0];
    for (let i = this.terms - 1; i >= 0; i--) {
      tilt = tilt * side + sine;
      sine = sine * side + sines[i];
    }
    const perSine = this.wavenumber * piece.halfMm;
    edgeIntegral(perSine * (edge.sine - sine), (perSine * (edge.bend - tilt)) / 2, scratch);
    // At a caustic of its own it would be brighter than the whole piece can be.
    const scale =
      (-side * this.strengthFrom(side)) / Math.max(1, Math.hypot(scratch.re, scratch.im) / 2);
    const re = scale * (edge.re * scratch.re - edge.im * scratch.im);
    const im = scale * (edge.re * scratch.im + edge.im * scratch.re);
    this.write(out, re, im, edge.path + this.pathFrom(side));
  }

  /** The path to v through its middle, and the difference between those through its two ends. */
  pathsAt(v) {
    const [low, high] = this.edges;
    this.lookFrom(v);
    return {
      pathMm: this.arriving.path + this.pathFrom(this.anchor.x),
      acrossMm: low.path + this.pathFrom(-1) - high.path - this.pathFrom(1),
    };
  }
}

/** The sine of a fan's ray to v, going straight on past the fan's ends. */
function sineTo({ amounts, from, to }, v) {
  if (v >= from && v <= to) return amounts.valueAt(v);
  const end = clamp(v, from, to);
  return amounts.valueAt(end) + amounts.slopeAt(end) * (v - end);
}
