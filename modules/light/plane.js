// The light on the board itself, as tubes to paint.
import { between, clamp, groupBy, sumOf } from "../basics/index.js";
import { sinc } from "../engine/index.js";
import { angleOfSine, fanFamily } from "./diffraction/Piece.js";
import { lightOfWaves } from "./screens/overlaps.js";
import { followFamily } from "./tubes/followFamily.js";
import { atEnd, atStart, tubePower } from "./tubes/samples.js";
import { fieldOf } from "./waves/TubeWave.js";

const { ceil, floor, max, min } = Math;

const CORNERS = ["ax1", "ay1", "ax2", "ay2", "bx1", "by1", "bx2", "by2"];
const COLUMNS = [
  ...CORNERS,
  "power",
  "endPower",
  "pathA",
  "pathB",
  "index",
  "wavelengthNm",
  "source",
  "began",
];

const FAN = { lobes: 12, tubesPerFringe: 6, fewestTubes: 48, mostTubes: 360 };
// Openings further apart than this are seen to be apart, so each has a fan of its own.
const ONE_FAN_WITHIN_MM = 2;
const MOST_CURVE_STEPS = 24;

/** The far field of the light in one opening, as a Wave whose place is n·sin θ. */
function farWaveOf(wave, { wavelengthMm }) {
  const [middle, widthMm] = [(wave.from + wave.to) / 2, wave.to - wave.from];
  const { re, im, path, group, drift, jones } = fieldOf(wave, middle);
  const [sine, lobe] = [wave.slopeAt(middle), wavelengthMm / widthMm];
  const fieldAt = (turned, out) => {
    const size = (widthMm * sinc((turned - sine) / lobe)) / Math.sqrt(wavelengthMm);
    const shift = -turned * middle;
    Object.assign(out, {
      re: re * size,
      im: im * size,
      path: path + shift,
      group: group + shift,
      drift,
      jones,
    });
  };
  const knotAfter = (turned) => turned + lobe / 4;
  const { way } = wave;
  return {
    from: -Infinity,
    to: Infinity,
    way,
    beam: way,
    fold: way,
    fieldAt,
    knotAfter,
    middle,
    sine,
    lobe,
    path,
  };
}

function* followFringes(layout, lit, colour, fineness) {
  const { segment } = lit[0];
  const waves = lit.flatMap((arrival) => arrival.waves()).map((wave) => farWaveOf(wave, colour));
  if (waves.length === 0) return [];
  const reach = (side) => waves.map(({ sine, lobe }) => sine + side * FAN.lobes * lobe);
  const [from, to] = [max(-segment.index, min(...reach(-1))), min(segment.index, max(...reach(1)))];
  const litMm =
    max(...lit.map((arrival) => arrival.to)) - min(...lit.map((arrival) => arrival.from));
  const fringes = ((to - from) * litMm) / colour.wavelengthMm;
  const cells = clamp(ceil(FAN.tubesPerFringe * fringes), FAN.fewestTubes, FAN.mostTubes);
  const { powers, stokes } = yield* lightOfWaves(waves, colour, { from, to, cells }, layout.budget);
  if (!(stokes[0] > 0)) return [];

  let share = 0;
  const places = [0, ...powers].map((power, i) => ({
    t: angleOfSine((from + ((to - from) * i) / cells) / segment.index),
    share: (share += max(0, power) / stokes[0]),
    isPinned: true,
  }));
  const [s1, s2, s3] = stokes.slice(1).map((part) => part / stokes[0]);
  const middle = sumOf(waves, (wave) => wave.middle) / waves.length;
  const family = fanFamily(layout, segment, middle, {
    stokes: { s1, s2, s3 },
    pathAt: () => waves[0].path,
  });
  const { strips } = yield* followFamily(layout, family, places, fineness, 0);
  const isFine = ({ surface, opening }) => {
    const plate = layout.surfaces[surface]?.plate;
    return opening >= 0 && plate.isFine && !plate.isRuled;
  };
  return strips
    .filter(({ way }) => !way.comesAfter(isFine))
    .map((strip) => ({ ...strip, gain: strip.gain * stokes[0] }));
}

/** The strips of the fringes that leave the fine slits in which some arrivals are `lit`. */
export function* fringeStrips(layout, lit, colour, fineness) {
  const fanOf = ({ way: { surface, opening }, segment }) => {
    const { count, pitchMm } = layout.surfaces[surface].props;
    return `${surface} ${segment.isFromBehind} ${(count - 1) * pitchMm > ONE_FAN_WITHIN_MM && opening}`;
  };
  const fans = [];
  for (const together of groupBy(lit, fanOf).values()) {
    fans.push(yield* followFringes(layout, together, colour, fineness));
  }
  return fans.flat();
}

/** The point at a part of the way along a segment, which may be curved. */
function pointAlong({ x1, y1, x2, y2, bends }, part) {
  const points = [[x1, y1], ...(bends ?? []), [x2, y2]];
  const place = part * (points.length - 1);
  const i = min(points.length - 2, floor(place));
  return between(points[i], points[i + 1], place - i);
}

function addTube(rows, { family, gain }, a, b, { weight, wavelengthNm, source, began }) {
  const [left, right] = [a.leg.segment, b.leg.segment];
  const steps = min(MOST_CURVE_STEPS, 1 + max(left.bends?.length ?? 0, right.bends?.length ?? 0));
  const power = weight * gain * tubePower(a, b, atStart);
  const kept = tubePower(a, b, atEnd) / tubePower(a, b, atStart);
  const pathAt = ({ t, leg: { segment } }, part) =>
    family.pathAt(t) + segment.pathMm - (1 - part) * segment.index * segment.lengthMm;
  for (let step = 0; step < steps && power > 0; step++) {
    const [from, to] = [step / steps, (step + 1) / steps];
    rows.push(...pointAlong(left, from), ...pointAlong(left, to));
    rows.push(...pointAlong(right, from), ...pointAlong(right, to));
    rows.push(power * kept ** from, power * kept ** to, pathAt(a, from), pathAt(b, from));
    rows.push((left.index + right.index) / 2, wavelengthNm, source, began);
  }
}

/** From `{strips, weight, wavelengthNm, source, began}` of each family: `count`, and a Float32Array for each column. */
export function* planeOf(families, budget) {
  const rows = [];
  for (const family of families) {
    for (const strip of family.strips) {
      const { samples } = strip;
      for (let i = 1; i < samples.length; i++)
        addTube(rows, strip, samples[i - 1], samples[i], family);
      budget.spent += samples.length;
      if (budget.takesPause()) yield;
    }
  }
  const plane = { count: rows.length / COLUMNS.length };
  for (const [column, name] of COLUMNS.entries()) {
    const values = (plane[name] = new Float32Array(plane.count));
    for (let i = 0; i < values.length; i++) values[i] = rows[i * COLUMNS.length + column];
    yield;
  }
  return plane;
}
