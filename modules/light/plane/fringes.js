// The fringes behind fine slits, as strips to paint. They are those of the far field.
import { clamp, groupBy, sumOf } from "../../basics/index.js";
import { sinc } from "../../engine/index.js";
import { angleOfSine, fanFamily } from "../diffraction/Piece.js";
import { lightOfWaves } from "../screens/overlaps.js";
import { followFamily } from "../tubes/followFamily.js";
import { fieldOf } from "../waves/TubeWave.js";

const { ceil, max, min } = Math;

const FAN = { lobes: 12, tubesPerFringe: 6, fewestTubes: 48, mostTubes: 360 };
// Openings further apart than this are seen to be apart, so each has a fan of its own.
const ONE_FAN_WITHIN_MM = 2;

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
    s1,
    s2,
    s3,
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
