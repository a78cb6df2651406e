// The arrivals that a View makes.
import { clamp } from "../../basics/index.js";
import { fieldOf } from "../waves/TubeWave.js";
import { Pupil } from "./Pupil.js";

const { abs, max, min, sign, sqrt } = Math;

// Beyond this many lobes from the beam, a pattern is its two edges' waves, whose fringes can be
// integrated without being sampled.
const CORE_LOBES = 3;
const STEP_IN_LOBES = 1 / 4;
// An edge's wave fades with the angle, by this part in one step.
const FADE_PER_STEP = 0.25;
// With aberration, the light between two fans may be turned this much more than that of either.
const MOST_OFFSET = 1.4;
const HAIR = 1e-9;

/** A Wave of a pupil. `stepAt(sine)` is how far the anchor's sine may go on in one piece. */
function waveOf(pupil, way, from, to, fieldAt, stepAt) {
  const { wave } = pupil.anchor;
  const { amounts } = wave;
  const hand = sign(amounts.ys.at(-1) - amounts.ys[0]);
  const knotAfter = (v, isRough) => {
    const sine = amounts.valueAt(v);
    const bySine = v + stepAt(sine) / abs(amounts.slopeAt(v));
    const byTable = amounts.placeOf(sine + 2 * hand * stepAt(sine));
    return min(bySine, byTable > v ? byTable : Infinity, wave.knotAfter(v, isRough));
  };
  return {
    from,
    to,
    way,
    beam: wave.beam,
    fold: wave,
    fieldAt,
    knotAfter,
    slopeAt: (v) => wave.slopeAt(v),
  };
}

function edgeWave(pupil, way, side, from, to) {
  const { piece, view, edges, anchor } = pupil;
  const curving = abs(edges[(side + 1) / 2].bend - view.tilt) / piece.halfMm;
  const zone = sqrt(piece.colour.wavelengthMm * curving);
  const unturned = piece.sineAt(side) - view.tilt * (side - anchor.x);
  const stepAt = (sine) => FADE_PER_STEP * max(abs(sine - unturned), zone, piece.lobe);
  return waveOf(pupil, way, from, to, (v, out) => pupil.edgeFieldAt(side, v, out), stepAt);
}

function arrivalOf(pupil, way, intensity, waves) {
  const { piece, view, anchor } = pupil;
  const { wave } = anchor;
  const { segment } = wave.rays[0];
  const ends = [wave.rays[0], wave.rays.at(-1)].map(({ amount }) => amount - piece.sineAt(0));
  return {
    isDiffracted: true,
    way,
    segment,
    from: wave.from,
    to: wave.to,
    intensity: intensity * segment.endIntensity,
    lobes: abs(ends[1] - ends[0]) / piece.lobe,
    lobesToEnd: (min(...ends.map(abs)) - max(...view.offsets.map(abs))) / piece.lobe,
    waves: () => waves.filter(({ from, to }) => to > from),
    pathsAt: (v) => pupil.pathsAt(v),
  };
}

/** All the light of a pupil's piece. In a later opening, `isWhole`, it is one wave. */
export function diffractedArrival(pupil, way, intensity, isWhole) {
  const { piece, view, anchor } = pupil;
  const { from, to, amounts } = anchor.wave;
  const margin = (CORE_LOBES + min(4 * piece.lobes, CORE_LOBES + piece.lobes)) * piece.lobe;
  const reach = margin + MOST_OFFSET * max(...view.offsets.map(abs));
  const [low, high] = isWhole
    ? [from, to]
    : [-reach, reach]
        .map((offset) => amounts.placeOf(piece.sineAt(0) + offset, 2))
        .sort((a, b) => a - b);
  const fieldAt = (v, out) => pupil.wholeFieldAt(v, out);
  return arrivalOf(pupil, way, intensity, [
    waveOf(pupil, way, low, high, fieldAt, () => STEP_IN_LOBES * piece.lobe),
    ...[-1, 1].flatMap((side) => [
      edgeWave(pupil, way, side, from, low),
      edgeWave(pupil, way, side, high, to),
    ]),
  ]);
}

/** Behind an ideal lens, a fan and the beam that it borders do not agree on their paths. */
function keepInStep(pupil, side, shadowAt, beams) {
  const { piece, view, edges, anchor } = pupil;
  const gapTo = ({ from, to }) => abs(shadowAt - clamp(shadowAt, from, to));
  const beam = beams.reduce((a, b) => (gapTo(b) < gapTo(a) ? b : a));
  const v = clamp(shadowAt, beam.from, beam.to);
  if (v < anchor.wave.from || v > anchor.wave.to) return;
  const edge = edges[(side + 1) / 2];
  const turn = edge.sine - anchor.wave.amounts.valueAt(v);
  const detourMm = (turn * turn * piece.halfMm) / (2 * (edge.bend - view.tilt));
  pupil.shiftMm = fieldOf(beam, v).path + detourMm - pupil.pathsAt(v).pathMm;
}

/** The knife-edge ripple that one edge adds to `beams`. It changes sign at the edge's shadow. */
export function rippleArrival(view, way, intensity, beams) {
  const pupil = new Pupil(view);
  const { x: side, wave } = pupil.anchor;
  const shadowAt = wave.amounts.placeOf(view.piece.sineAt(side), 4);
  if (wave.way.hasIdealLens && beams.length > 0) keepInStep(pupil, side, shadowAt, beams);
  const hairMm = HAIR / abs(wave.amounts.slopeAt(shadowAt));
  const waves = [
    edgeWave(pupil, way, side, wave.from, shadowAt - hairMm),
    edgeWave(pupil, way, side, shadowAt + hairMm, wave.to),
  ];
  return { ...arrivalOf(pupil, way, intensity, waves), pathsAt: null };
}
