// Light that a dye, a haze or a rough mirror gives off where strips reach it.
import {
  distance,
  groupBy,
  meanPoint,
  nearest,
  spreadOf,
  sumOf,
  toLocal,
} from "../../basics/index.js";
import { BEGAN } from "../../engine/index.js";
import { legAt, legsAfter } from "../tubes/legs.js";
import { isOneRay, runningPowers } from "../tubes/samples.js";

const { abs, floor, min } = Math;

// Slices run through a lit area along a zigzag, which crosses the beam this often.
const CROSSINGS = 5;
const LEAST_PART_ALONE = 0.15;
const POINTS_PER_SLICE = 16;
const GOLDEN = (Math.sqrt(5) - 1) / 2;

const lightOf = (leg, cause) => leg.segment.spread.find((light) => light.cause === cause);

/** What one strip gives off for one cause. Its points are `across` it and `along` it, each 0 to 1. */
class Origin {
  constructor(layout, strip, { cause, wavelengthNm }, weight) {
    const { medium, element } = strip.samples[0].leg.segment;
    this.layout = layout;
    this.strip = strip;
    this.cause = cause;
    this.wavelengthNm = wavelengthNm;
    this.element = cause === BEGAN.DIFFUSED ? element : medium;
    this.powers = runningPowers(strip, (leg) => lightOf(leg, cause)?.power ?? 0);
    this.power = weight * this.powers.at(-1);
  }

  /** The tube that holds a part of the power, and the part of the way across it. */
  tubeAt(across) {
    const { powers, strip } = this;
    const power = across * powers.at(-1);
    const i = Math.max(
      1,
      powers.findIndex((each) => each > 0 && each >= power),
    );
    const part = (power - powers[i - 1]) / (powers[i] - powers[i - 1]);
    return { ends: strip.samples.slice(i - 1, i + 1), part };
  }

  /** Where a point is, as nearly as the rays that are traced already can tell. */
  placeOf(across, along) {
    const { ends, part } = this.tubeAt(across);
    const [a, b = a] = ends.flatMap(({ leg }) => lightOf(leg, this.cause)?.start(along, 0.5) ?? []);
    return [a.x + part * (b.x - a.x), a.y + part * (b.y - a.y)];
  }

  /** What one of its rays gives off. */
  lightAt(across) {
    const { layout, strip, cause } = this;
    if (isOneRay(strip)) return lightOf(strip.samples[0].leg, cause);
    const { ends, part } = this.tubeAt(across);
    const leg = legAt(layout, strip, ends[0].t + part * (ends[1].t - ends[0].t));
    if (leg !== null && leg.surface >= 0 && cause === BEGAN.DIFFUSED) legsAfter(layout, leg);
    return [leg, ...ends.map((end) => end.leg)]
      .map((each) => each && lightOf(each, cause))
      .find(Boolean);
  }

  startsAt(across, along) {
    const light = this.lightAt(across);
    return (turn) => light.start(along, turn);
  }

  /** As a WideLight's. */
  startsOnZigzag(a) {
    if (this.cause === BEGAN.DIFFUSED) return this.startsAt(a, 0.5);
    return this.startsAt(isOneRay(this.strip) ? 0.5 : 1 - abs(((a * CROSSINGS) % 2) - 1), a);
  }
}

/** The origins on a strip of a family whose power is `weight`, one for each cause. */
export function originsOn(layout, strip, weight) {
  const origins = [];
  for (const { leg } of strip.samples) {
    for (const light of leg.segment.spread) {
      if (!origins.some(({ cause }) => cause === light.cause))
        origins.push(new Origin(layout, strip, light, weight));
    }
  }
  return origins.filter(({ power }) => power > 0);
}

/** Points of equal power on many origins, each with its `place` in a frame. */
function cloudOf(origins, count, frame) {
  const lot = sumOf(origins, ({ power }) => power) / count;
  const points = [];
  let before = 0;
  for (const origin of origins) {
    for (let i = points.length; i < count && (i + 0.5) * lot < before + origin.power; i++) {
      const [across, along] = [((i + 0.5) * lot - before) / origin.power, ((i + 0.5) * GOLDEN) % 1];
      points.push({ origin, across, along, place: toLocal(frame, origin.placeOf(across, along)) });
    }
    before += origin.power;
  }
  return points;
}

/** Halves a cloud across its length until it is `count` parts, and returns the middle point of each. */
function middlesOf(points, count) {
  if (count === 1) {
    const middle = meanPoint(points.map(({ place }) => place));
    return [nearest(points, ({ place }) => distance(place, middle), Infinity)];
  }
  const [width, height] = [0, 1].map((axis) => spreadOf(points.map(({ place }) => place[axis])));
  const axis = Number(height > width);
  points.sort((a, b) => a.place[axis] - b.place[axis]);
  const half = count >> 1;
  return [
    ...middlesOf(points.slice(0, half * POINTS_PER_SLICE), half),
    ...middlesOf(points.slice(half * POINTS_PER_SLICE), count - half),
  ];
}

function lightOfCloud(origins) {
  const [{ layout, element }] = origins;
  function slicedInto(count) {
    const points = middlesOf(
      cloudOf(origins, count * POINTS_PER_SLICE, layout.elements[element]),
      count,
    );
    const starts = points.map(({ origin, across, along }) => origin.startsAt(across, along));
    return (a) => starts[min(count - 1, floor(a * count))];
  }
  return { slicedInto, isSmooth: false, power: sumOf(origins, ({ power }) => power) };
}

/**
 * The origins of one source's light as a few lights, each `{startsAt, isSmooth, power, cause,
 * wavelengthNm}`. A bright origin is one by itself, and the others of an element are pooled.
 * A pool has no `startsAt` until it is `slicedInto(count)`.
 */
export function lightsOf(origins) {
  const pools = groupBy(
    origins,
    ({ element, cause, wavelengthNm }) => `${element} ${cause} ${wavelengthNm}`,
  );
  return Array.from(pools.values()).flatMap((pool) => {
    const [{ cause, wavelengthNm }] = pool;
    const least = LEAST_PART_ALONE * sumOf(pool, ({ power }) => power);
    const faint = pool.filter(({ power }) => power < least);
    const lights = pool
      .filter(({ power }) => power >= least)
      .map((origin) => ({
        startsAt: (a) => origin.startsOnZigzag(a),
        isSmooth: true,
        power: origin.power,
      }));
    if (faint.length > 0) lights.push(lightOfCloud(faint));
    return lights.map((light) => ({ ...light, cause, wavelengthNm }));
  });
}
