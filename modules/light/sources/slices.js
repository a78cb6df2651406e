// Light from many points in many directions, as slices that are each one family.
import { clamp, nearest, sumOf } from "../../basics/index.js";
import { evenPlaces, Family } from "../tubes/Family.js";
import { followFamily } from "../tubes/followFamily.js";
import { endPowerOf } from "../tubes/samples.js";
import { spansOf } from "../tubes/stretches.js";

/**
 * Its power is even in the slice's place `a` and in the ray's place `t`, each from 0 to 1.
 * @typedef {object} WideLight
 * @property {(a: number) => (t: number) => object} startsAt  gives the engine's Starts
 * @property {(a: number, t: number) => number} [leadAt]  how far a slice's wave has come at a start
 * @property {boolean} isSmooth  whether slices of nearly equal `a` are nearly alike
 * @property {number} count  of the gaps between the first slices; `mostSlices` bounds those added
 * @property {number} tolerance  the error that one gap may have, as a part of a reading
 * @property {import("../quality.js").Fineness} fineness
 * @property {number} coherenceMm
 * @property {boolean} [hasPhase]  false if it cannot interfere
 */

const { abs, max, min } = Math;

// The very ends of a glow lie on the faces of its cell.
const INSET = 1e-4;
const FEWEST_TO_REFINE = 8;
const NARROWEST_GAP = 1e-5;
const MOST_SCOUTS = 6;
const MOST_SEEDS = 12;
const LEAST_READING = 1e-3;

function familyAt(layout, { startsAt, leadAt = () => 0, count, hasPhase }, a) {
  const inside = (place) => clamp(place, INSET, 1 - INSET);
  const startAt = startsAt(inside(a));
  const beside = [inside(a - 1 / count), inside(a + 1 / count)];
  let neighbours;
  let index;
  const inMedium = (lengthMm) =>
    lengthMm && lengthMm * (index ??= family.legsAt(0.5)[0].segment.index);
  const driftAt = (t) => {
    const [low, high] = (neighbours ??= beside.map(startsAt)).map((each) => each(t));
    const { dx, dy } = startAt(t);
    const aheadMm = dx * (high.x - low.x) + dy * (high.y - low.y);
    return (
      inMedium(leadAt(beside[1], t) - leadAt(beside[0], t) - aheadMm) / (beside[1] - beside[0])
    );
  };
  const family = Family.ofStarts(layout, startAt, {
    pathAt: (t) => inMedium(leadAt(inside(a), t)),
    driftAt,
    hasPhase,
  });
  return family;
}

/** The direct light on each screen and in each plate, which changes steadily from slice to slice. */
function readingsOf({ landings, inOpenings }) {
  const readings = new Map();
  for (const strip of [...landings, ...inOpenings]) {
    const { surface, faces } = strip.way;
    if (strip.isStandIn || faces.length > 0) continue;
    readings.set(surface, (readings.get(surface) ?? 0) + endPowerOf(strip));
  }
  return readings;
}

function* sliceAt(layout, light, a, part) {
  const { fineness, coherenceMm } = light;
  const family = familyAt(layout, light, a);
  const steps = followFamily(layout, family, evenPlaces(fineness.intervals), fineness, coherenceMm);
  const tubes = yield* layout.budget.within(part, steps);
  return { a, tubes, readings: readingsOf(tubes), error: 0, below: 0, above: 0 };
}

/**
 * A small detector in an image sees only a few slices. Rays of one direction from all the slices
 * show which: these are the places at which such rays land for a short stretch only.
 */
function* hiddenPlaces(layout, light, slices) {
  const spans = spansOf(slices[slices.length >> 1].tubes);
  const turns = [];
  const lensesFirst = Array.from(spans.keys())
    .filter(({ faces }) => faces.length === 0)
    .sort(
      (a, b) => Number(isImaging(layout, b)) - Number(isImaging(layout, a)) || a.depth - b.depth,
    );
  for (const [from, to] of lensesFirst.flatMap((way) => spans.get(way))) {
    if (turns.length < MOST_SCOUTS && !turns.some((t) => t > from && t < to))
      turns.push((from + to) / 2);
  }
  const fineness = {
    ...light.fineness,
    keepsStrips: false,
    mostStandIns: 0,
    faintest: 0.01,
    faintestEcho: 1,
  };
  const places = [];
  for (const turn of turns) {
    const family = Family.ofStarts(layout, (a) => light.startsAt(clamp(a, INSET, 1 - INSET))(turn));
    const { landings } = yield* followFamily(layout, family, evenPlaces(20), fineness, 0);
    for (const { samples, way } of landings) {
      const [from, to] = [samples[0].t, samples.at(-1).t];
      const isKnown = slices.some(({ a }) => a >= from && a <= to);
      if (!isKnown && way.faces.length === 0) places.push((from + to) / 2);
    }
  }
  return places.slice(0, MOST_SEEDS);
}

const isImaging = ({ surfaces }, { surface }) => surfaces[surface].bendsLight;

/** Gives each slice the light that lies nearer to it than to any other, `below` it and `above`. */
function shareOut(slices) {
  slices.forEach((slice, i) => {
    slice.below = i === 0 ? slice.a : (slice.a - slices[i - 1].a) / 2;
    slice.above = i + 1 === slices.length ? 1 - slice.a : (slices[i + 1].a - slice.a) / 2;
  });
}

/** Notes how far slice i is from what its neighbours foretold. A slice's `error` is of the gap above it. */
function judge(slices, i) {
  const [low, middle, high] = slices.slice(i - 1, i + 2);
  const part = (middle.a - low.a) / (high.a - low.a);
  let error = 0;
  for (const surface of new Set(
    [low, middle, high].flatMap(({ readings }) => [...readings.keys()]),
  )) {
    const read = ({ readings }) => readings.get(surface) ?? 0;
    const total = sumOf(slices, (slice) => (slice.below + slice.above) * read(slice));
    const surprise = abs(read(middle) - (1 - part) * read(low) - part * read(high));
    error = max(error, surprise / max(total, min(LEAST_READING, 100 * total)) || 0);
  }
  low.error = (error * (middle.a - low.a)) / 2;
  middle.error = (error * (high.a - middle.a)) / 2;
}

function* refine(layout, light, slices) {
  const { budget } = layout;
  function* insert(a) {
    const i = slices.findIndex((slice) => slice.a > a);
    if (i < 1 || a - slices[i - 1].a < NARROWEST_GAP / 2) return;
    const slice = yield* sliceAt(layout, light, a, 1);
    if (budget.isSpent()) return;
    slices.splice(i, 0, slice);
    shareOut(slices);
    judge(slices, i);
  }
  for (let i = 1; i + 1 < slices.length; i += 2) judge(slices, i);
  for (const a of yield* hiddenPlaces(layout, light, slices)) yield* insert(a);
  while (slices.length <= light.mostSlices && !budget.isSpent()) {
    const wide = slices.filter(({ above }) => above > NARROWEST_GAP);
    const worst = nearest(wide, ({ error }) => -error, -light.tolerance);
    if (worst === null) return;
    yield* insert(worst.a + worst.above);
  }
}

/** Returns the slices in order, each `{a, tubes, below, above}`. */
export function* followSlices(layout, light) {
  const { count, isSmooth, mostSlices } = light;
  const isRefined = isSmooth && count >= FEWEST_TO_REFINE && mostSlices > count;
  const places = isRefined
    ? evenPlaces(count + (count % 2)).map(({ t }) => t)
    : Array.from({ length: count }, (_, i) => (i + 0.5) / count);
  const slices = [];
  for (const a of places)
    slices.push(yield* sliceAt(layout, light, a, 1 / (places.length - slices.length)));
  shareOut(slices);
  if (isRefined && layout.surfaces.some(({ isScreen }) => isScreen))
    yield* refine(layout, light, slices);
  return slices;
}
