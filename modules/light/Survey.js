import { clamp, groupBy, sumOf } from "../basics/index.js";
import { BEGAN, MM_PER_NM } from "../engine/index.js";
import { diffract, NARROW_MM } from "./diffraction/diffract.js";
import { keepsTotals } from "./diffraction/keepsTotals.js";
import { Arrival } from "./screens/Arrival.js";
import { expose } from "./screens/overlaps.js";
import { linesOf, mayBeParted, partedColoursOf } from "./sources/colours.js";
import { familyOf, fieldOfStart, isWide, slicesOf } from "./sources/lamps.js";
import { followSlices } from "./sources/slices.js";
import { lightsOf, originsOn } from "./sources/spread.js";
import { followFamily } from "./tubes/followFamily.js";

const { ceil, floor, min, round } = Math;

// About what one ray costs for each element on the bench, and how many rays a slice needs.
const WORK_PER_ELEMENT = 6;
const RAYS_PER_SLICE = 12;
const FEWEST_INTERVALS = 2;
// The parts of what is left that go to tubes before their waves, and to sources before their glows.
const SHARES = { scouts: 0.1, tubes: 0.6, sources: 0.7, firstSpread: 0.6, laterSpread: 0.3 };
// A band is cut into more colours only if the budget has room for so many times its own.
const ROOM_FOR_PARTING = 5;
const MOST_GENERATIONS = 40;
const FAINTEST_SPREAD = 2e-4;
// Light that is scattered again is followed roughly, once it is under this part of the first.
const ROUGH_HAZE = 0.25;
// A dye's band is some 40 nm wide.
const GLOW_COHERENCE_MM = 0.005;
// A reading is good while the light that the budget lost is under one of these parts.
const GOOD_WITHIN = { ofEmitted: 2e-4, ofReading: 5e-3 };
const WHOLE = [{ part: 1, sheetsByWay: () => null }];

/** Up to `count` of some items, evenly spread. */
const someOf = (items, count) =>
  items.length <= count
    ? items
    : Array.from({ length: count }, (_, i) => items[floor(((i + 0.5) * items.length) / count)]);

/** Follows all the light of a layout, and gathers what lands and the account of the rest. */
export class Survey {
  constructor(layout) {
    this.layout = layout;
    this.rayWork = WORK_PER_ELEMENT * (layout.elements.length - layout.tracer.sources.length + 1);
    /** @type {import("./screens/reading.js").Patch[]} */
    this.patches = [];
    this.power = { emitted: 0, absorbed: 0, escaped: 0, dropped: 0, truncated: 0, cut: 0 };
    /** Whether the budget cost some light its colours, slices or fans. */
    this.isCut = false;
    /** For each source, the origins of the light that is next to spread. */
    this.origins = new Map();
    /** The `origins` of what the sources' own light spread, and the power that was `lost` from that. */
    this.firstSpread = null;
    /** The families whose diffraction no reading needs. */
    this.unrippled = [];
  }

  raysAfforded() {
    return (SHARES.tubes * this.layout.budget.left()) / this.rayWork;
  }

  addLosses({ absorbed, escaped, dropped, truncated, cut }, weight) {
    const { power } = this;
    power.absorbed += weight * absorbed;
    power.escaped += weight * escaped;
    power.dropped += weight * dropped;
    power.truncated += weight * truncated;
    power.cut += weight * cut;
  }

  /** Books the one family of a light, or one slice of it. Returns its patches by screen. */
  *book(light, tubes, sliceWidth = 0, sliceShift = 0) {
    const { layout } = this;
    const { source, wavelengthNm, coherenceMm, start, sharedFans = null } = light;
    const weight = light.power * (sliceWidth || 1);
    const colour = {
      wavelengthMm: wavelengthNm * MM_PER_NM,
      coherenceMm,
      jones: fieldOfStart(start),
      sliceWidth,
      sliceShift,
      sharedFans,
    };
    this.addLosses(tubes.power, weight);
    for (const strip of tubes.spreading)
      this.origins.get(source).push(...originsOn(layout, strip, weight));

    const family = { light, tubes, colour, weight };
    const canWait = sliceWidth === 0 && keepsTotals(layout, tubes, colour);
    // In a wide light the ripples of a wide opening are washed out.
    const widestMm = sliceWidth > 0 ? NARROW_MM : Infinity;
    const patches = yield* this.patchesOf(family, canWait ? 0 : widestMm);
    this.keep(family, patches, canWait);
    return patches;
  }

  keep(family, patches, lacksRipples) {
    if (lacksRipples) this.unrippled.push({ family, patches });
    for (const patch of patches.values()) this.patches.push(patch);
  }

  /** Whether the limit on work may have spoilt a reading of this size. */
  mayHaveSpoilt(intensity) {
    const { emitted, cut } = this.power;
    return (
      this.isCut ||
      this.layout.surfaces.some(({ plate }) => plate?.isCut) ||
      cut > Math.max(GOOD_WITHIN.ofEmitted * emitted, GOOD_WITHIN.ofReading * intensity)
    );
  }

  /** Gives the patches the diffraction that only their patterns show. */
  *addRipples() {
    const survey = this;
    yield* this.layout.budget.among(this.unrippled.splice(0), function* ({ family, patches }) {
      const rippled = yield* survey.patchesOf(family, Infinity);
      patches.forEach((patch, surface) => Object.assign(patch, rippled.get(surface)));
    });
  }

  /** A family's patches by screen, when openings up to `widestMm` diffract. */
  *patchesOf({ light, tubes, colour, weight }, widestMm) {
    const { layout } = this;
    const { source, began, lineNm: wavelengthNm = light.wavelengthNm } = light;
    const landed = tubes.landings
      .map((strip) => new Arrival(layout, strip, colour))
      .filter(({ power }) => power > 0);
    let arrivals = landed;
    if (tubes.inOpenings.length > 0 && widestMm > 0) {
      const diffracted = yield* diffract(layout, tubes, landed, colour, widestMm);
      arrivals = diffracted.arrivals;
      this.isCut ||= diffracted.isCut;
    }
    const patches = new Map();
    const isEmitted = began === BEGAN.EMITTED;
    const brightness = isEmitted ? 1 : light.power / source.element.props.power;
    const landedOn = groupBy(landed, ({ way }) => way.surface);
    const arrivedOn = arrivals === landed ? landedOn : groupBy(arrivals, ({ way }) => way.surface);
    for (const own of arrivedOn.values()) {
      const { surface } = own[0].way;
      if (!layout.surfaces[surface].isRead) continue;
      const exposure = yield* expose(layout, own, colour, isEmitted);
      patches.set(surface, {
        surface,
        sourceId: source.id,
        wavelengthNm,
        weight,
        brightness,
        isSpread: !isEmitted,
        colour,
        exposure,
        arrivals: own,
        landed: landedOn.get(surface) ?? [],
        sides: WHOLE,
      });
    }
    return patches;
  }

  *bookSlice(light, slice) {
    const { tubes, below, above } = slice;
    slice.patches = yield* this.book(light, tubes, below + above, (above - below) / 2);
  }

  *followWide(given, wanted) {
    const { budget, quality } = this.layout;
    const count = clamp(floor(this.raysAfforded() / RAYS_PER_SLICE), 1, wanted);
    const mostSlices = round((count * quality.mostSlices) / quality.slices);
    const light = {
      ...given,
      count,
      mostSlices,
      startsAt: given.startsAt ?? given.slicedInto(count),
    };
    const slices = yield* budget.within(SHARES.tubes, followSlices(this.layout, light));
    if (count < wanted) this.power.cut += light.power / count ** 2;
    const sliced = { ...light, start: light.startsAt(0.5)(0.5), sharedFans: [] };
    yield* budget.among(slices, (slice) => this.bookSlice(sliced, slice));
    slices.forEach(({ patches, below, above }, i) =>
      patches.forEach((patch, surface) => {
        const side = (width, neighbour) =>
          sideOf(width / (below + above), neighbour?.patches.get(surface));
        patch.sides = [side(below, slices[i - 1]), side(above, slices[i + 1])];
      }),
    );
  }

  *followColour(source, { wavelengthNm, lineNm, part }) {
    const { layout } = this;
    const { element } = source;
    const { coherenceMm } = element.props;
    const power = part * element.props.power;
    const light = {
      source,
      wavelengthNm,
      lineNm,
      power,
      coherenceMm,
      began: BEGAN.EMITTED,
      start: null,
    };
    if (isWide(element)) {
      const rules = { isSmooth: true, tolerance: 5e-4, fineness: this.layout.quality.slice };
      yield* this.followWide(
        { ...light, ...rules, ...slicesOf(element, wavelengthNm) },
        layout.quality.slices,
      );
      return;
    }
    const fineness = this.layout.quality.source;
    const intervals = clamp(floor(this.raysAfforded()), FEWEST_INTERVALS, fineness.intervals);
    const { family, places, start } = familyOf(layout, element, wavelengthNm, intervals, true);
    const steps = followFamily(layout, family, places, fineness, coherenceMm);
    light.start = start;
    yield* this.book(light, yield* layout.budget.within(SHARES.tubes, steps));
  }

  *followSource(source) {
    const { layout } = this;
    const { element } = source;
    const { wavelengthsNm, power } = element.props;
    const most = Math.max(1, floor(this.raysAfforded() / (FEWEST_INTERVALS + 1)));
    const colours =
      most >= ROOM_FOR_PARTING * wavelengthsNm.length && mayBeParted(layout, element)
        ? yield* layout.budget.within(SHARES.scouts, partedColoursOf(layout, element))
        : linesOf(someOf(wavelengthsNm, most));
    this.isCut ||= most < wavelengthsNm.length;
    this.power.emitted += power;
    this.origins.set(source, []);
    yield* layout.budget.among(colours, (colour) => this.followColour(source, colour));
  }

  /** The lights that wait to spread. `firstPowers` is how much of each source's light first did. */
  takeSpread(firstPowers) {
    const { slices, spread, lateSpread = spread } = this.layout.quality;
    return Array.from(this.origins).flatMap(([source, origins]) => {
      if (origins.length === 0) return [];
      const lights = lightsOf(origins.splice(0));
      if (!firstPowers.has(source))
        firstPowers.set(
          source,
          sumOf(lights, ({ power }) => power),
        );
      const isLate = sumOf(lights, ({ power }) => power) < ROUGH_HAZE * firstPowers.get(source);
      return lights.flatMap(({ cause, ...light }) => {
        const part = light.power / firstPowers.get(source);
        if (part < FAINTEST_SPREAD) this.power.dropped += light.power;
        if (part < FAINTEST_SPREAD) return [];
        const coherenceMm = min(
          source.element.props.coherenceMm,
          cause === BEGAN.FLUORESCED ? GLOW_COHERENCE_MM : Infinity,
        );
        const rules = {
          tolerance: 2e-3,
          hasPhase: this.layout.surfaces.some(({ plate }) => plate !== null),
          fineness: isLate && cause === BEGAN.SCATTERED ? lateSpread : spread,
          wanted: ceil(slices * Math.cbrt(part)),
        };
        return { ...light, ...rules, source, coherenceMm, began: cause };
      });
    });
  }

  *followAll() {
    const { budget, tracer } = this.layout;
    const coloursOf = ({ element }) => element.props.wavelengthsNm.length;
    const sources = budget.among(tracer.sources, (source) => this.followSource(source), coloursOf);
    yield* budget.within(SHARES.sources, sources);
    const origins = [];
    for (const own of this.origins.values()) for (const origin of own) origins.push(origin);
    if (origins.length > 0) yield* this.followSpread(origins);
  }

  *followSpread(origins) {
    const { budget } = this.layout;
    const lostBefore = this.power.truncated + this.power.cut;
    const firstPowers = new Map();
    let lights = this.takeSpread(firstPowers);
    for (let generation = 0; generation < MOST_GENERATIONS && lights.length > 0; generation++) {
      if (budget.isSpent()) break;
      const steps = budget.among(
        lights,
        (light) => this.followWide(light, light.wanted),
        ({ wanted }) => wanted,
      );
      yield* budget.within(generation === 0 ? SHARES.firstSpread : SHARES.laterSpread, steps);
      lights = this.takeSpread(firstPowers);
    }
    const left = sumOf(lights, ({ power }) => power);
    this.power.truncated += left;
    this.power.cut += left;
    this.firstSpread = { origins, lost: this.power.truncated + this.power.cut - lostBefore };
  }
}

function sideOf(part, patch) {
  let byWay;
  return {
    part,
    sheetsByWay: () => patch && (byWay ??= groupBy(patch.exposure.sheets, ({ way }) => way)),
  };
}
