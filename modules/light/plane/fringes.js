// Behind fine slits, the light on the board is a fan of tubes that carry the far pattern.
import { clamp, groupBy, sumOf } from "../../basics/index.js";
import { sinc } from "../../engine/index.js";
import { angleOfSine, fanFamily } from "../diffraction/Piece.js";
import { Arrival } from "../screens/Arrival.js";
import { lightOfWaves } from "../screens/overlaps.js";
import { evenPlaces } from "../tubes/Family.js";
import { sineOn } from "../tubes/legs.js";
import { isOneRay } from "../tubes/samples.js";
import { fieldOf } from "../waves/TubeWave.js";

const { ceil, floor, max, min } = Math;

const LOBES = { fewest: 2, most: 12 };
const FEWEST_TUBES = 36;
// Openings further apart than this are seen to be apart, so each has a fan of its own.
const ONE_FAN_WITHIN_MM = 2;
const FAINTEST_ARRIVAL = 0.02;

/** Whether a way ends in an opening so narrow that its light leaves as a fan. */
export function endsInFineSlit({ surfaces }, { surface, opening }) {
  const plate = opening >= 0 && surfaces[surface].plate;
  return Boolean(plate) && plate.isFine && !plate.isRuled;
}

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
  const reach = { from: -Infinity, to: Infinity };
  return { ...reach, way, beam: way, fold: way, fieldAt, knotAfter, middle, sine, lobe, path };
}

/** The sines that a fan spans, and its `cells`. Fine fringes are given fewer lobes. */
function windowOf(lit, waves, { wavelengthMm }, { tubesPerFringe, mostFanTubes }) {
  const { index } = lit[0].segment;
  const litMm = max(...lit.map(({ to }) => to)) - min(...lit.map(({ from }) => from));
  const cellsPerSine = (tubesPerFringe * litMm) / wavelengthMm;
  const lobesOf = (lobe) =>
    clamp(floor(mostFanTubes / (2 * lobe * cellsPerSine)), LOBES.fewest, LOBES.most);
  const reach = (side) => waves.map(({ sine, lobe }) => sine + side * lobesOf(lobe) * lobe);
  const [from, to] = [max(-index, min(...reach(-1))), min(index, max(...reach(1)))];
  return { from, to, cells: clamp(ceil((to - from) * cellsPerSine), FEWEST_TUBES, mostFanTubes) };
}

function* fanOf(layout, lit, colour, fineness) {
  const { segment } = lit[0];
  const waves = lit.flatMap((arrival) => arrival.waves()).map((wave) => farWaveOf(wave, colour));
  if (waves.length === 0) return null;
  const { from, to, cells } = windowOf(lit, waves, colour, fineness);
  const { powers, stokes } = yield* lightOfWaves(waves, colour, { from, to, cells }, layout.budget);
  const [power, ...polarized] = stokes;
  if (!(power > 0)) return null;

  let share = 0;
  const places = [0, ...powers].map((own, i) => ({
    t: angleOfSine((from + ((to - from) * i) / cells) / segment.index),
    share: (share += max(0, own) / power),
    isPinned: true,
  }));
  const [s1, s2, s3] = polarized.map((part) => part / power);
  const middle = sumOf(waves, (wave) => wave.middle) / waves.length;
  const family = fanFamily(layout, segment, middle, { s1, s2, s3, pathAt: () => waves[0].path });
  return { family, places, power, segment, props: layout.surfaces[segment.surface].props };
}

/** The half circle that leaves an opening which is drawn `parting` times as far from its plate's middle. */
function waveletOf(layout, arrival, parting) {
  const { segment, from, to, intensity } = arrival;
  const { s1, s2, s3 } = segment;
  const middle = (from + to) / 2;
  const pathMm = arrival.pathsAt(middle).pathMm + sineOn(segment) * middle * (parting - 1);
  const places = evenPlaces(FEWEST_TUBES).map(({ t }) => {
    const sine = -Math.cos(Math.PI * t);
    return { t: angleOfSine(sine), share: (1 + sine) / 2, isPinned: true };
  });
  const family = fanFamily(layout, segment, middle * parting, { s1, s2, s3, pathAt: () => pathMm });
  return { family, places, power: intensity, segment, isWavelet: true };
}

/** The `{family, places, power, segment, props}` of each fan that leaves the fine slits which some Tubes light. */
export function* fansBehind(layout, { inOpenings }, colour, fineness) {
  const arrivals = inOpenings
    .filter((strip) => endsInFineSlit(layout, strip.way) && !isOneRay(strip))
    .filter(({ way }) => !way.comesAfter((earlier) => endsInFineSlit(layout, earlier)))
    .map((strip) => new Arrival(layout, strip, colour));
  const least =
    FAINTEST_ARRIVAL * arrivals.reduce((most, { intensity }) => max(most, intensity), 0);
  const propsOf = ({ way }) => layout.surfaces[way.surface].props;
  const partingOf = (arrival) => layout.quality.partSlits?.(propsOf(arrival));
  function fanKeyOf(arrival) {
    const { way, segment } = arrival;
    const { count, pitchMm } = propsOf(arrival);
    const areApart = (count - 1) * pitchMm > ONE_FAN_WITHIN_MM || partingOf(arrival) > 0;
    return `${way.surface} ${segment.isFromBehind} ${areApart && way.opening}`;
  }
  const fans = [];
  for (const lit of groupBy(
    arrivals.filter(({ intensity }) => intensity > least),
    fanKeyOf,
  ).values()) {
    if (layout.budget.isSpent()) break;
    const parting = partingOf(lit[0]);
    fans.push(
      parting ? waveletOf(layout, lit[0], parting) : yield* fanOf(layout, lit, colour, fineness),
    );
  }
  return fans.filter(Boolean);
}
