// A reading that rises and falls faster than a sweep's steps would be plotted as fringes that are
// not there. It is found by reading between the steps.
import { clamp, roundTo, roundToDigits, spreadOf } from "../basics/index.js";
import { isRange } from "./plan.js";

const { abs, max, min, round } = Math;

// The readings that can have fringes, each with the least change that is more than its own error.
const LEAST_SWING = { intensity: 2e-4, polarization: 0.02 };
const SWING_PART = { ofHeight: 0.05, ofReading: 0.002, ofRoughReading: 0.2 };
// Turns are counted over a stretch of this many steps. An edge or a peak makes too few to matter.
const STRETCH = { steps: 10, probes: 40 };
const TURNS = { tooMany: 8, smooth: 1 };
const EVEN_PLACES = [0, 0.25, 0.5, 0.75, 1];
const NARROWING = 3;
// Light of short coherence has all its fringes within one step. Probes close in on those by this ratio.
const BURST = { ratio: 0.75, probes: 32, turnsInFringe: 3 };

/** Parts from 0 to 1 that have no period, so that no fringe can keep in step with them. */
const unevenPart = (i) => ((i + 1) ** 2 * Math.SQRT2) % 1;

/** How often some readings change direction by more than `swing`. */
function turnsIn(readings, swing) {
  let [legs, heading, low, high] = [0, 0, Infinity, -Infinity];
  for (const reading of readings) {
    [low, high] = [min(low, reading), max(high, reading)];
    const rises = heading <= 0 && reading - low > swing;
    const falls = heading >= 0 && high - reading > swing;
    if (rises || falls) [legs, heading, low, high] = [legs + 1, rises ? 1 : -1, reading, reading];
  }
  return max(0, legs - 1);
}

/** As much of a range as is `width` wide, as nearly about `middle` as it can be. */
function partOf([from, to], middle, width) {
  const start = max(from, min(middle - width / 2, to - width));
  return [start, min(to, start + width)];
}

function* turnsAround(middle, step, { range, swing, readAt }) {
  const [from, to] = partOf(range, middle, STRETCH.steps * step);
  const readings = [];
  for (let i = 0; i < STRETCH.probes; i++) {
    const reading = yield* readAt(from + ((to - from) * (i + unevenPart(i))) / STRETCH.probes);
    if (reading !== null) readings.push(reading);
  }
  return turnsIn(readings, swing);
}

/** A quick first look: whether the reading leaves the plotted line in a step on either side of point i. */
function* straysNear(i, points, { swing, readAt }) {
  for (const k of new Set([i - 2, i + 1].map((k) => clamp(k, 0, points.length - 2)))) {
    const [[from, first], [to, last]] = points.slice(k, k + 2);
    if (first === null || last === null) continue;
    const part = 0.25 + unevenPart(k) / 2;
    const reading = yield* readAt(from + part * (to - from));
    if (abs(reading - first - part * (last - first)) > swing / 2) return true;
  }
  return false;
}

function sharpestBendOf(points) {
  const bends = points.map(
    ([, reading], i) => abs(points[i - 1]?.[1] - 2 * reading + points[i + 1]?.[1]) || 0,
  );
  return bends.indexOf(max(...bends));
}

/** If a burst of fringes lies about `middle`, how far its nearest ones reach; and otherwise null. */
function* burstAround(middle, step, around, { range, swing, readAt }) {
  const reachOf = (i) => step * BURST.ratio ** (BURST.probes - 1 - i);
  const probe = (offset) => readAt(clamp(middle + offset, ...range));
  const readings = [yield* probe(0)];
  const near = [readings[0], yield* probe(reachOf(2))];
  if (around.includes(null) || near.every((it) => abs(it - clamp(it, ...around)) <= swing))
    return null;
  let reach = null;
  for (let i = 0; i < BURST.probes; i++) {
    readings.unshift(yield* probe(-reachOf(i)));
    readings.push(yield* probe(reachOf(i)));
    const turns = turnsIn(
      readings.filter((reading) => reading !== null),
      swing,
    );
    if (turns >= BURST.turnsInFringe) reach ??= reachOf(i);
    if (turns >= TURNS.tooMany) return reach;
  }
  return null;
}

/** The range about `middle` in which that many steps, finer than `step`, draw each fringe smoothly; or null. */
function* smoothRangeAround(middle, steps, step, look) {
  for (;;) {
    step = roundToDigits(step / NARROWING, 1);
    const range = partOf(look.range, roundTo(middle, step), steps * step);
    if (!isRange(...range)) return null;
    if ((yield* turnsAround(middle, step, look)) <= TURNS.smooth) return range;
  }
}

/**
 * Null if a plan's steps follow its reading. If not, the `[from, to]` that they can follow, in fringes
 * near the element's own value. `readAt(value)` is a generator of one more reading.
 */
export function* rangeForFringes({ element, number, reading }, { points, isCut, error }, readAt) {
  const leastSwing = LEAST_SWING[reading.quantity[0]];
  const readings = points.flatMap((point) => point[1] ?? []);
  const range = [points[0][0], points.at(-1)[0]];
  if (!leastSwing || number.field.integer || readings.length === 0 || !isRange(...range))
    return null;
  const swing = max(
    leastSwing,
    2 * error,
    SWING_PART.ofHeight * spreadOf(readings),
    (isCut ? SWING_PART.ofRoughReading : SWING_PART.ofReading) * max(...readings),
  );
  const look = { range, swing, readAt };
  const steps = points.length - 1;
  const step = spreadOf(range) / steps;
  const own = clamp(number.get(element) ?? range[0], ...range);
  const nearest = round((own - range[0]) / step);
  const places = [nearest, sharpestBendOf(points), ...EVEN_PLACES.map((at) => round(at * steps))];
  for (const i of new Set(places.sort((a, b) => abs(a - nearest) - abs(b - nearest)))) {
    if (!(yield* straysNear(i, points, look))) continue;
    const middle = i === nearest ? own : points[i][0];
    if ((yield* turnsAround(middle, step, look)) >= TURNS.tooMany)
      return yield* smoothRangeAround(middle, steps, step, look);
  }
  const around = [-1, 1].map((side) => points[clamp(nearest + side, 0, steps)][1]);
  if (around[0] > around[1]) around.reverse();
  const reach = yield* burstAround(own, step, around, look);
  return reach && (yield* smoothRangeAround(own, steps, reach, look));
}
