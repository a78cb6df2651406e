import { addFieldSum, planFieldSum } from "./fieldSum.js";
import { addOverlap, mayInterfere, meanSquareOf, PairSum } from "./pairSum.js";
import { createField, squaredSize } from "./TubeWave.js";

/** @typedef {{from: number, to: number, cells: number}} Window  a stretch of a screen, in equal cells */

const { floor, max, min } = Math;

// The error allowed in one piece, as a part of the light of the cell that holds it.
const TOLERANCE = 3e-4;
const MOST_HALVINGS = 24;
const MANY_WAVES = 8;
const SAME_END = 1e-9;
const MOST_BULGE = 1;
// How many of each take as long as tracing a segment.
const PER_SEGMENT = { tracks: 2, pairs: 6, skippedPairs: 60, terms: 40 };

const trackOf = (wave) => ({
  wave,
  start: createField(),
  middle: createField(),
  end: createField(),
  endsAt: NaN,
  power: 0.5,
});

function sample(track, from, to) {
  const { wave, start, end } = track;
  if (track.endsAt === from) {
    track.start = end;
    track.end = start;
  } else {
    wave.fieldAt(from, start);
  }
  wave.fieldAt((from + to) / 2, track.middle);
  wave.fieldAt(to, track.end);
  track.endsAt = to;
  track.power = meanSquareOf(track) * squaredSize(track.middle.jones);
}

/** Puts first the tracks that all interfere with one another, and returns how many those are. */
function gatherCrowd(tracks) {
  if (tracks.length <= MANY_WAVES) return 0;
  const folds = new Map();
  const joins = ({ wave: { way, beam, fold } }) => {
    if (!folds.has(beam)) folds.set(beam, fold);
    return way.faces.length === 0 && folds.get(beam) === fold;
  };
  const crowd = tracks.filter(joins);
  tracks.splice(0, tracks.length, ...crowd, ...tracks.filter((track) => !joins(track)));
  return crowd.length;
}

class Sum {
  constructor(colour, window, budget) {
    this.colour = colour;
    this.budget = budget;
    this.pairs = new PairSum(colour);
    this.powers = new Float64Array(window.cells);
    this.stokes = [0, 0, 0, 0];
    this.mean = [0.5, 0, 0, 0];
    this.tracks = [];
    this.crowd = [];
  }

  /** Sets `mean` from the sampled tracks, and returns its likely error. */
  addTracks() {
    const { tracks, crowd, mean, pairs, budget } = this;
    const plan = crowd.length > MANY_WAVES ? planFieldSum(crowd, this.colour) : null;
    const pairsCost = crowd.length ** 2 / 2 / PER_SEGMENT.pairs;
    const summed = plan !== null && plan.cost / PER_SEGMENT.terms < pairsCost ? crowd.length : 0;
    if (summed > 0) {
      if (plan.bulge > MOST_BULGE) return Infinity;
      addFieldSum(mean, crowd, plan, this.colour);
      budget.spent += plan.cost / PER_SEGMENT.terms;
    }
    let error = 0;
    for (let i = summed; i < tracks.length; i++) {
      const a = tracks[i];
      addOverlap(mean, a.middle.jones, a.middle.jones, meanSquareOf(a) / 2, 0);
      budget.spent += i / PER_SEGMENT.skippedPairs;
      for (let j = 0; j < i; j++) {
        const b = tracks[j];
        if (!pairs.areCoherent(a, b) || !mayInterfere(a.wave, b.wave)) continue;
        error = max(error, pairs.add(mean, a, b));
        budget.spent += 1 / PER_SEGMENT.pairs;
      }
    }
    return error;
  }

  /** Adds the light from `from` toward `to`, as far as it can in one piece, and returns how far. */
  addPiece(cell, from, farthest, cellMm) {
    const { tracks, mean } = this;
    for (let to = farthest, halvings = 0; ; to = (from + to) / 2, halvings++) {
      let power = 0;
      for (let i = 0; i < tracks.length; i++) {
        sample(tracks[i], from, to);
        power += tracks[i].power;
      }
      this.budget.spent += tracks.length / PER_SEGMENT.tracks;
      mean.fill(0);
      const error = this.addTracks();
      if (error * (to - from) > TOLERANCE * power * cellMm && halvings < MOST_HALVINGS) continue;
      this.powers[cell] += mean[0] * (to - from);
      for (let i = 0; i < mean.length; i++) this.stokes[i] += mean[i] * (to - from);
      return to;
    }
  }

  knotAfter(v, farthest) {
    const { tracks } = this;
    let knot = farthest;
    for (let i = 0; i < tracks.length; i++) {
      const own = tracks[i].wave.knotAfter(v, tracks.length > MANY_WAVES / 2);
      if (own > v && own < knot) knot = own;
    }
    return knot;
  }
}

/** The places where a wave begins or ends, with the window's own ends. */
function endsWithin(waves, { from, to }) {
  const ends = waves.flatMap((wave) => [wave.from, wave.to]).filter((v) => v > from && v < to);
  return [from, ...ends.sort((a, b) => a - b), to];
}

/**
 * The light of waves of one Colour in a Window: the `powers` in its cells, and its whole `stokes`
 * (I, Q, U, V). Null if the budget ends first, which it cannot for a single wave.
 */
export function* interfere(waves, colour, window, budget) {
  const sum = new Sum(colour, window, budget);
  const tracks = waves.map(trackOf);
  const cellMm = (window.to - window.from) / window.cells;
  const ends = endsWithin(waves, window);
  for (let i = 1; i < ends.length; i++) {
    const [from, to] = [ends[i - 1], ends[i]];
    if (to - from < SAME_END) continue;
    sum.tracks = tracks.filter(({ wave }) => wave.from <= from && wave.to >= to);
    if (sum.tracks.length === 0) continue;
    sum.crowd = sum.tracks.slice(0, gatherCrowd(sum.tracks));
    let cell = min(window.cells - 1, floor((from - window.from) / cellMm));
    for (let v = from, stepMm = Infinity; v < to;) {
      const cellEnd = cell + 1 === window.cells ? to : min(to, window.from + (cell + 1) * cellMm);
      if (v < cellEnd) {
        const farthest = sum.knotAfter(v, min(cellEnd, v + stepMm));
        const reached = sum.addPiece(cell, v, farthest, min(cellMm, to - from));
        stepMm = reached < farthest ? max(SAME_END, 1.5 * (reached - v)) : 1.5 * stepMm;
        v = reached;
      }
      if (v >= cellEnd) cell++;
      if (waves.length > 1 && budget.isSpent()) return null;
      if (budget.takesPause()) yield;
    }
  }
  return { powers: sum.powers, stokes: sum.stokes };
}
