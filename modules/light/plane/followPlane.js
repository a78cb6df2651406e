// The light on the board itself, as ribbons to paint.
import { clamp, groupBy, sumOf } from "../../basics/index.js";
import { BEGAN, MM_PER_NM } from "../../engine/index.js";
import { continuousBandOf } from "../../materials/index.js";
import { layOut } from "../layout.js";
import { fieldOfStart, isWide } from "../sources/lamps.js";
import { isDivided, setsOf } from "../sources/spectrum.js";
import { originsOn } from "../sources/spread.js";
import { followFamily } from "../tubes/followFamily.js";
import { isOneRay } from "../tubes/samples.js";
import { FINENESS } from "./fineness.js";
import { endsInFineSlit, fansBehind } from "./fringes.js";
import { mergedInField } from "./inStep.js";
import { ribbonsOf } from "./ribbons.js";
import { pointsOn, sampleOfPoint, sampleOfSource, spacingOf } from "./sampling.js";
import { shiftOf } from "./shifts.js";

/**
 * What a picture asks of the plane. Each count is a most, which a heavy scheme does not reach.
 * @typedef {object} PlaneQuality
 * @property {number} work  in traced segments
 * @property {number} lines  the families for a source's separate wavelengths
 * @property {number} colours  those for a band of wavelengths; a lone ray has `loneColours`
 * @property {number} slices  those for an extended source
 * @property {number} points  those for what a dye, a haze or a rough mirror first gives off
 * @property {number} generations  how many times such light is given off again
 * @property {boolean} [isSharp]  whether a light of few families is followed more closely
 * @property {number} loneWidthMm  the width that a source of one ray is given
 * @property {boolean} [hasPaths]  whether paths must be in step behind ideal lenses too
 * @property {(props: object) => ?number} [partSlits]  how many times further apart than they are
 *   a plate's openings send out a wavelet each; null leaves them one fan, with its fringes
 *
 * What the plane adds to a Ribbon.
 * @typedef {object} PlaneRibbon
 * @property {number[]} wavelengthsNm  one, or all of a source's where nothing can have parted them
 * @property {number} part  of its light whose tubes have their edges where its own are
 * @property {boolean} isDiffuse  whether a dye, a haze or a rough mirror gave it off
 * @property {number} coreMm  if it leaves a point that stands for a small area, that area's radius
 * @property {number} earlierShift  the waves to add to each ray's `shift`, for its way to any slits
 */

const { ceil, floor, max, min } = Math;

const MOST_SHARP_FAMILIES = 5;
const SHARES = { sources: 0.4, generation: 0.6, trial: 0.4, tubes: 0.6 };
const FAINTEST_GENERATION = 0.02;
const MOST_CUT = 0.05;
const MOST_SLITS_IN_SERIES = 3;
// Too little light passes a fine slit to be seen. It is made as bright, this far on, as what fell on it.
const FAN_MATCHED_AT_MM = 50;
const MIDDLE_WAVELENGTH_MM = 550 * MM_PER_NM;

const fanGainOf = ({ count, widthMm }) =>
  max(1, (FAN_MATCHED_AT_MM * MIDDLE_WAVELENGTH_MM) / (count * widthMm * widthMm));

const maySpread = ({ props }) => props.fluorescent || props.scatterPerMm > 0 || props.roughness > 0;

/** Whether every wavelength from a source would have come as a segment has, with all of its power. */
function isUnparted({ surfaces }, segment) {
  let ray = segment;
  for (; ray.parent !== null && ray.medium < 0; ray = ray.parent) {
    const { passBandNm, reflectBandNm } = surfaces[ray.parent.surface].props;
    if (passBandNm || reflectBandNm) return false;
  }
  return ray.medium < 0 && ray.began === BEGAN.EMITTED && segment.intensity === 1;
}

class Plane {
  constructor(layout) {
    this.layout = layout;
    this.ribbons = [];
    /** Of the light that is next to spread. */
    this.origins = [];
    /** The most by which light behind slits has been brightened. */
    this.fanGain = 1;
    /** The power that the budget had no room for. */
    this.cut = 0;
  }

  addStrip(strip, weight, light, leavesOrigin) {
    const { layout } = this;
    const { fineness, allNm, ownNm, lastRays, part, isDiffuse, earlierShift } = light;
    const { segment } = strip.samples[0].leg;
    const wavelengthsNm = allNm && isUnparted(layout, segment) ? allNm : ownNm;
    const coreMm = leavesOrigin ? light.coreMm : 0;
    const ribbons = ribbonsOf(layout, strip, weight, fineness, lastRays?.get(strip.way));
    lastRays?.set(strip.way, segment);
    for (const { rays, powers, lossPerMm, foci } of ribbons) {
      this.ribbons.push({
        rays,
        powers,
        lossPerMm,
        foci,
        wavelengthsNm,
        part,
        isDiffuse,
        coreMm,
        earlierShift,
      });
    }
  }

  /** Adds one family with the power `weight`, and then the fans that it lights. */
  *add({ family, places }, weight, light, slitsPassed = 0) {
    const { layout } = this;
    const { fineness, colour, isLoneRay } = light;
    const steps = followFamily(layout, family, places, fineness, colour.coherenceMm);
    const tubes = yield* layout.budget.within(SHARES.tubes, steps);
    if (slitsPassed === 0) this.cut += weight * tubes.power.cut;
    const isFine = (way) => endsInFineSlit(layout, way);
    const isShown = ({ way }) => tubes.inOpenings.length === 0 || !way.comesAfter(isFine);
    const shown = tubes.strips.filter(isShown);
    for (const strip of colour.coherenceMm > 0 ? mergedInField(shown, colour) : shown) {
      this.addStrip(strip, weight, light, strip.way.depth === 1 && slitsPassed === 0);
      if (layout.budget.takesPause()) yield;
    }
    for (const strip of tubes.spreading.filter(isShown))
      this.origins.push(...originsOn(layout, strip, weight));
    if (tubes.inOpenings.length === 0 || slitsPassed === MOST_SLITS_IN_SERIES) return;

    yield* layout.budget.among(yield* fansBehind(layout, tubes, colour, fineness), (fan) => {
      // A lone ray goes into the openings whole.
      const gain = fan.isWavelet || (isLoneRay && slitsPassed === 0) ? 1 : fanGainOf(fan.props);
      this.fanGain = max(this.fanGain, gain);
      const earlierShift = light.earlierShift + shiftOf(layout, fan.segment);
      return this.add(fan, weight * fan.power * gain, { ...light, earlierShift }, slitsPassed + 1);
    });
  }

  *addSample(sample, { power, coherenceMm, ...shared }, count, coreMm = 0) {
    const { wavelengthNm, isLoneRay, began = BEGAN.EMITTED } = sample.start;
    const colour = {
      wavelengthMm: wavelengthNm * MM_PER_NM,
      coherenceMm,
      jones: fieldOfStart(sample.start),
      sliceWidth: 0,
      sliceShift: 0,
    };
    const light = {
      ...shared,
      colour,
      ownNm: [wavelengthNm],
      isLoneRay,
      coreMm,
      earlierShift: 0,
      part: shared.isStaggered ? 1 / count : 1,
      isDiffuse: began !== BEGAN.EMITTED,
    };
    yield* this.add(sample, power * (sample.share ?? 1 / count), light);
  }

  /** How many families the budget has room for, judged by following one. */
  *countFor(trial, light, wanted) {
    const { budget } = this.layout;
    if (wanted === 1) return 1;
    const before = budget.spent;
    yield* budget.within(SHARES.trial, new Plane(this.layout).addSample(trial, light, 1));
    return clamp(floor(budget.left() / (budget.spent - before + 1)), 1, wanted);
  }

  /** Each family may cost a few times its share, since one that was cut short would leave a gap. */
  *addEach(count, stepsFor) {
    const { budget } = this.layout;
    const { limit } = budget;
    const each = min(3 / count, 1) * budget.left();
    for (let i = 0; i < count; i++) {
      budget.limit = budget.spent + each;
      yield* stepsFor(i);
    }
    budget.limit = limit;
  }

  *addSource({ element }) {
    const { layout } = this;
    const { quality } = layout;
    const { wavelengthsNm, power, coherenceMm, beamWidthMm, spreadDeg } = element.props;
    const band = continuousBandOf(wavelengthsNm);
    const lines = band ? 0 : wavelengthsNm.length;
    const bandColours = beamWidthMm + spreadDeg > 0 ? quality.colours : quality.loneColours;
    const fewestColours = setsOf(layout, wavelengthsNm).length;
    const colours = max(fewestColours, min(lines, quality.lines) || bandColours);
    const wanted = isWide(element) ? max(colours, quality.slices) : colours;
    const isSharp = quality.isSharp && wanted <= MOST_SHARP_FAMILIES;
    const narrow = isSharp ? FINENESS.sharp : FINENESS.fine;
    const fineness = wanted > colours ? FINENESS.soft : narrow;
    const light = { power, coherenceMm, fineness, isStaggered: isWide(element) };
    const sampleOf = (i, count) => sampleOfSource(layout, element, i, count, fineness);
    const afforded = yield* this.countFor(sampleOf(0, 1), light, wanted);
    // Wavelengths that can be told apart have equal power, and so equally many families.
    const lot = band && !isDivided(layout, band) ? 1 : wavelengthsNm.length;
    const count = afforded - (afforded > lot ? afforded % lot : 0);
    // Many families blend into one light: slices share their colours, and one ray's colours touch.
    if (count > MOST_SHARP_FAMILIES && isWide(element)) light.allNm = wavelengthsNm;
    if (count > MOST_SHARP_FAMILIES && lines === 0) light.lastRays = new Map();
    yield* this.addEach(count, (i) => this.addSample(sampleOf(i, count), light, count));
  }

  *addSpread(origins, most) {
    const { layout } = this;
    const isDiffused = origins[0].cause === BEGAN.DIFFUSED;
    const isOnePoint = isDiffused && origins.length === 1 && isOneRay(origins[0].strip);
    const wanted = isOnePoint ? 1 : most;
    const fineness = wanted > MOST_SHARP_FAMILIES ? FINENESS.hazy : FINENESS.fine;
    const light = {
      power: sumOf(origins, ({ power }) => power),
      coherenceMm: 0,
      fineness,
      isStaggered: true,
    };
    const trial = sampleOfPoint(layout, pointsOn(origins, 1)[0], 0, fineness);
    const points = pointsOn(origins, yield* this.countFor(trial, light, wanted));
    const coreMm = isDiffused ? 0 : spacingOf(points);
    yield* this.addEach(points.length, (i) =>
      this.addSample(sampleOfPoint(layout, points[i], i, fineness), light, points.length, coreMm),
    );
  }

  *addAll() {
    const { budget, tracer, elements, quality } = this.layout;
    const sources = budget.among(tracer.sources, (source) => this.addSource(source));
    yield* budget.within(elements.some(maySpread) ? SHARES.sources : 1, sources);

    const powerOf = (origins) => sumOf(origins, ({ power }) => power);
    const firstPower = powerOf(this.origins);
    const wantedFor = (origins) => ceil(quality.points * Math.sqrt(powerOf(origins) / firstPower));
    for (let generation = 0; generation < quality.generations; generation++) {
      const pools = groupBy(this.origins.splice(0), ({ element, cause }) => `${element} ${cause}`);
      const bright = [...pools.values()].filter(
        (pool) => powerOf(pool) > FAINTEST_GENERATION * firstPower,
      );
      const steps = budget.among(
        bright,
        (pool) => this.addSpread(pool, wantedFor(pool)),
        wantedFor,
      );
      yield* budget.within(SHARES.generation, steps);
    }
  }
}

/** Follows all the light of some elements for a picture. Returns `{ribbons, fanGain, isCut}`. */
export function* followPlane(elements, quality) {
  const plane = new Plane(layOut(elements, quality));
  yield* plane.addAll();
  const emitted = sumOf(plane.layout.tracer.sources, ({ element }) => element.props.power);
  return { ribbons: plane.ribbons, fanGain: plane.fanGain, isCut: plane.cut > MOST_CUT * emitted };
}
