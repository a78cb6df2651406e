// Which of the arrivals on one screen interfere, and what they add up to.
import { clamp, groupBy, spreadOf, sumOf } from "../../basics/index.js";
import { sineOn } from "../tubes/legs.js";
import { isOneRay, shareAround } from "../tubes/samples.js";
import { interfere } from "../waves/interfere.js";
import { COHERENT_WITHIN } from "../waves/pairSum.js";
import { loneReachMm, loneWave, wavesByDirection } from "../waves/phase.js";
import { POINT_MM } from "./Sheet.js";

/**
 * One family's light on one screen, of 1 emitted.
 * @typedef {object} Exposure
 * @property {{sheet: Sheet, way: Way, gain: number}[]} sheets  light that adds in power
 * @property {{waves: Wave[], from: number, to: number, power: number}[]} groups  light that adds in field
 * @property {number[]} stokes  (I, Q, U, V) of it all, as seen from the screen's front
 * @property {boolean} isCut
 */

const { max, min } = Math;

// A beam is at a focus when it has narrowed this much, and has fewer lobes than this across it.
const FOCUS = { narrowing: 0.2, lobes: 16 };
const PARALLEL_WITHIN = 1e-7;
// So many change it by under 0.1%.
const MANY_FRINGES = 300;
const STRETCHES = 6;
const MOST_PLAIN_CELLS = 2000;

function rangeOf({ samples }, valueOf) {
  let least = Infinity;
  let most = -Infinity;
  for (let i = 0; i < samples.length; i++) {
    const value = valueOf(samples[i].leg.segment);
    least = min(least, value);
    most = max(most, value);
  }
  return [least, most];
}

/** The width of the diffraction spot of an arrival that is at a focus, and otherwise 0. */
function focusMm({ strip, segment, from, to, colour }) {
  const [least, most] = rangeOf(strip, sineOn);
  const lobeMm = colour.wavelengthMm / (most - least);
  const isNearCrossing = to - from < FOCUS.narrowing * (most - least) * segment.pathMm;
  if (!isNearCrossing || to - from > FOCUS.lobes * lobeMm) return 0;
  let [a, b] = [strip.samples[0].leg.segment, strip.samples.at(-1).leg.segment];
  for (; a !== null && a !== b; a = a.parent, b = b.parent) {
    if (to - from < FOCUS.narrowing * Math.hypot(b.x1 - a.x1, b.y1 - a.y1)) return lobeMm;
  }
  return 0;
}

/** Where, and with what group paths, an arrival can meet another. Null if it has no steady phase. */
function reachOf(arrival) {
  const { strip, segment, way, from, to } = arrival;
  if (arrival.isDiffracted) return { arrival, from, to, groupMm: [-Infinity, Infinity] };
  if (strip.isStandIn || !way.interferesWith(way)) return null;
  if (isOneRay(strip) && !segment.isLoneRay) return null;
  const spotMm = segment.isLoneRay ? 0 : focusMm(arrival);
  const reachMm = segment.isLoneRay ? loneReachMm(segment) : (FOCUS.lobes / 2) * spotMm;
  const [least, most] = rangeOf(strip, ({ groupMm }) => groupMm);
  const headStartMm = max(strip.family.pathAt(0), strip.family.pathAt(1));
  const groupMm = [least - reachMm, most + reachMm + headStartMm];
  return { arrival, from: from - reachMm, to: to + reachMm, groupMm, isAtFocus: spotMm > 0 };
}

/** The least and the greatest sine of those of a strip's rays that land between two places. */
function sinesBetween({ samples }, from, to) {
  const sines = [];
  for (let i = 1; i < samples.length; i++) {
    const [a, b] = [samples[i - 1].leg.segment, samples[i].leg.segment];
    if (max(a.v, b.v) < from || min(a.v, b.v) > to) continue;
    for (const end of [a, b]) {
      const part = (clamp(end.v, from, to) - end.v) / (b.v - a.v) || 0;
      sines.push(sineOn(end) + part * (sineOn(b) - sineOn(a)));
    }
  }
  return [min(...sines), max(...sines)];
}

/** Whether two beams cross so steeply that their fringes are too many to change the power on a screen. */
function crossSteeply({ arrival: a, isAtFocus }, { arrival: b, isAtFocus: isOtherAtFocus }) {
  const [from, to] = [max(a.from, b.from), min(a.to, b.to)];
  if (a.isDiffracted || b.isDiffracted || isAtFocus || isOtherAtFocus || !(to > from)) return false;
  const least =
    (MANY_FRINGES * a.colour.wavelengthMm) / Math.sqrt((a.to - a.from) * (b.to - b.from));
  const placeAt = (i) => from + ((to - from) * i) / STRETCHES;
  for (let i = 0; i < STRETCHES; i++) {
    const [own, other] = [a, b].map(({ strip }) => sinesBetween(strip, placeAt(i), placeAt(i + 1)));
    if (max(own[0] - other[1], other[0] - own[1]) < least) return false;
  }
  return true;
}

/** Sets of reaches, each of which overlaps and is coherent with another of its set. */
function clustersOf(reaches, { coherenceMm }, isPlaced) {
  const withinMm = COHERENT_WITHIN * coherenceMm;
  const meet = (a, b) =>
    a !== b &&
    max(a.from, b.from) < min(a.to, b.to) &&
    max(a.groupMm[0], b.groupMm[0]) < min(a.groupMm[1], b.groupMm[1]) + withinMm &&
    (a.arrival.way !== b.arrival.way || b.arrival.isDiffracted) &&
    a.arrival.way.interferesWith(b.arrival.way) &&
    (isPlaced || !crossSteeply(a, b));
  const clusters = [];
  let end = -Infinity;
  reaches
    .filter((a) => a.arrival.isDiffracted || reaches.some((b) => meet(a, b)))
    .sort((a, b) => a.from - b.from)
    .forEach((reach) => {
      if (reach.from > end) clusters.push([]);
      clusters.at(-1).push(reach);
      end = max(end, reach.to);
    });
  return clusters;
}

/** Light from the two sides of a screen does not interfere, nor do a grating's different orders. */
const kinOf = ({ arrival: { way, segment } }) =>
  `${segment.isFromBehind} ${segment.isLoneRay}${way.orders}`;

/** The light of waves that add in power. */
export function* lightWithoutFringes(waves, colour, window, budget) {
  const light = { powers: new Float64Array(window.cells), stokes: [0, 0, 0, 0], isCut: true };
  // A few cells for each wave keep this quick, however many waves there are.
  const merged = Math.ceil((window.cells * waves.length) / MOST_PLAIN_CELLS);
  const cells = Math.ceil(window.cells / merged);
  for (const wave of waves) {
    const { powers, stokes } = yield* interfere([wave], colour, { ...window, cells }, budget);
    light.powers.forEach((_, i) => {
      light.powers[i] += (powers[Math.floor((i * cells) / window.cells)] * cells) / window.cells;
    });
    stokes.forEach((value, i) => (light.stokes[i] += value));
  }
  return light;
}

/** `interfere`, or if the budget ends, the same waves without their fringes. */
export function* lightOfWaves(waves, colour, window, budget) {
  const whole = yield* interfere(waves, colour, window, budget);
  if (whole !== null) return { ...whole, isCut: false };
  return yield* lightWithoutFringes(waves, colour, window, budget);
}

class Exposer {
  constructor(layout, colour, lengthMm) {
    this.budget = layout.budget;
    this.isPlaced = layout.powerOn === null;
    this.colour = colour;
    this.lengthMm = lengthMm;
    this.exposure = { sheets: [], groups: [], stokes: [0, 0, 0, 0], isCut: false };
  }

  addStokes(added, { isFromBehind }, gain = 1) {
    const { stokes } = this.exposure;
    stokes[0] += gain * added[0];
    stokes[1] += gain * added[1];
    // Seen from behind, a slanted polarization leans the other way.
    stokes[2] += (isFromBehind ? -gain : gain) * added[2];
    stokes[3] += gain * added[3];
  }

  /** Lays an arrival's tubes on the screen, and returns the power that is within its ends. */
  addSheets(arrival, gain) {
    const { lengthMm } = this;
    return sumOf(arrival.sheets(), (sheet) => {
      this.exposure.sheets.push({ sheet, way: arrival.way, gain: gain * arrival.kept });
      return arrival.kept * (sheet.powerBelow(lengthMm / 2) - sheet.powerBelow(-lengthMm / 2));
    });
  }

  addPlain(arrival) {
    const { strip, power, segment } = arrival;
    const { samples, gain } = strip;
    const stokes = [power, 0, 0, 0];
    for (let i = 0; i < samples.length; i++) {
      const { endIntensity, s1, s2, s3 } = samples[i].leg.segment;
      const own = gain * endIntensity * shareAround(samples, i);
      stokes[1] += own * s1;
      stokes[2] += own * s2;
      stokes[3] += own * s3;
    }
    const landed = this.isPlaced ? this.addSheets(arrival, 1) / power : arrival.kept;
    this.addStokes(stokes, segment, landed);
  }

  *lightOf(waves, from, to) {
    const light = yield* lightOfWaves(waves, this.colour, { from, to, cells: 1 }, this.budget);
    this.exposure.isCut ||= light.isCut;
    return light.stokes;
  }

  *addFringes(arrivals) {
    const waves = arrivals.flatMap((arrival) => arrival.waves());
    const [from, to] = [-this.lengthMm / 2, this.lengthMm / 2];
    const stokes = yield* this.lightOf(waves, from, to);
    this.exposure.groups.push({ waves, from, to, power: stokes[0] });
    this.addStokes(stokes, arrivals[0].segment);
  }

  /** Lone rays and foci stay points, which interference makes brighter or darker as a whole. */
  *addPoints(arrivals, wavesFor) {
    const waves = arrivals.flatMap((arrival) => wavesFor(arrival.way, arrival.rays()));
    const from = waves.reduce((least, wave) => min(least, wave.from), Infinity);
    const to = waves.reduce((most, wave) => max(most, wave.to), from);
    const stokes = yield* this.lightOf(waves, from, to);
    const apart = sumOf(arrivals, ({ power, kept }) => power * kept);
    const landed = sumOf(arrivals, (arrival) => this.addSheets(arrival, max(0, stokes[0]) / apart));
    this.addStokes(stokes, arrivals[0].segment, landed / apart);
  }

  /** Adds those arrivals of a cluster that can be added in field, and returns them. */
  *addCluster(reaches) {
    const arrivalsOf = (some) => some.map(({ arrival }) => arrival);
    const all = arrivalsOf(reaches);
    if (all[0].segment.isLoneRay) {
      yield* this.addPoints(all, loneWave);
      return all;
    }
    const brightest = reaches.reduce((a, b) => (b.arrival.power > a.arrival.power ? b : a));
    if (brightest.isAtFocus && !all.some(({ isDiffracted }) => isDiffracted)) {
      const converging = all.filter(
        ({ strip }) => spreadOf(rangeOf(strip, sineOn)) > PARALLEL_WITHIN,
      );
      if (converging.length > 0) yield* this.addPoints(converging, wavesByDirection);
      return converging;
    }
    const wide = all.filter(({ from, to, isDiffracted }) => isDiffracted || to - from > POINT_MM);
    if (wide.length > 0) yield* this.addFringes(wide);
    return wide;
  }
}

/**
 * Adds up one family's arrivals on a screen. Unless `isCoherent`, only diffracted light interferes.
 * @returns {Generator<undefined, Exposure>}
 */
export function* expose(layout, arrivals, colour, isCoherent) {
  const exposer = new Exposer(
    layout,
    colour,
    layout.surfaces[arrivals[0].way.surface].props.lengthMm,
  );
  const mayInterfere = isCoherent && arrivals.length > 1;
  if (!mayInterfere && !arrivals.some(({ isDiffracted }) => isDiffracted)) {
    arrivals.forEach((arrival) => exposer.addPlain(arrival));
    return exposer.exposure;
  }
  const plain = new Set(arrivals);
  const reaches = arrivals
    .filter(({ isDiffracted }) => isDiffracted || mayInterfere)
    .map(reachOf)
    .filter((reach) => reach !== null);
  for (const kin of groupBy(reaches, kinOf).values()) {
    for (const cluster of clustersOf(kin, colour, exposer.isPlaced)) {
      for (const arrival of yield* exposer.addCluster(cluster)) plain.delete(arrival);
    }
  }
  plain.forEach((arrival) => exposer.addPlain(arrival));
  return exposer.exposure;
}
