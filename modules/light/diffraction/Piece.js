import { clamp, groupBy } from "../../basics/index.js";
import { Family } from "../tubes/Family.js";
import { followFamily } from "../tubes/followFamily.js";
import { heightAxisOf } from "../tubes/legs.js";
import { isOneRay } from "../tubes/samples.js";
import { spansOf } from "../tubes/stretches.js";
import { raysOf, wavesOf } from "../waves/phase.js";

const { abs, asin, max, min, PI, sin } = Math;

// A fan reaches this many lobes to each side, which hold all but 0.03% of the light, or this angle.
const REACH = { lobes: 400, angle: 0.1 };
const WIDEST_STEP = 0.15;
const GRAZING = PI / 2 - 1e-3;
// Slices share a fan that starts within this part of a piece, and is centred within so many lobes.
const SHARED_WITHIN = { place: 0.004, lobes: 2 };

/** How far to each side a fan reaches, in sin θ. */
export const reachOf = (lobe) => max(REACH.lobes * lobe, REACH.angle);

const UNPOLARIZED = { s1: 0, s2: 0, s3: 0 };

/** The Start of a ray that leaves a plate at height v, where `segment` ended on it. */
export function startInOpening(segment, v, angle, { s1, s2, s3 } = UNPOLARIZED) {
  const { x2, y2, nx, ny, wavelengthNm } = segment;
  const [alongX, alongY] = heightAxisOf(segment);
  return {
    x: x2 + (v - segment.v) * alongX,
    y: y2 + (v - segment.v) * alongY,
    dx: Math.cos(angle) * nx + sin(angle) * alongX,
    dy: Math.cos(angle) * ny + sin(angle) * alongY,
    wavelengthNm,
    after: segment,
    s1,
    s2,
    s3,
  };
}

/** All such rays from one height. A ray's t is its angle. */
export function fanFamily(layout, segment, v, light = UNPOLARIZED) {
  const { root } = layout.surfaces[segment.surface].plate;
  const startAt = (angle) => startInOpening(segment, v, angle, light);
  return Family.ofStarts(layout, startAt, { root, pathAt: light.pathAt });
}

export const angleOfSine = (sine) => clamp(asin(clamp(sine, -1, 1)), -GRAZING, GRAZING);

/** Angles around that of the undiffracted ray, in steps that grow away from it. */
function anglesAround(sine, lobe) {
  const middle = angleOfSine(sine);
  const reach = reachOf(lobe);
  const outward = (side) => {
    const farthest = side * (angleOfSine(sine + side * reach) - middle);
    const offsets = [];
    for (let offset = min(4 * lobe, WIDEST_STEP); offset < farthest;) {
      offsets.push(offset);
      offset += min(3 * offset, WIDEST_STEP);
    }
    return farthest > 0 ? [...offsets, farthest].map((offset) => middle + side * offset) : [];
  };
  return [...outward(-1).reverse(), middle, ...outward(1)];
}

/** The wavelet from one point of an opening, wherever it lands. */
class Fan {
  constructor({ layout, colour, segment }, x, tubes) {
    this.layout = layout;
    this.colour = { ...colour, jones: null };
    this.index = segment.index;
    this.x = x;
    this.spans = spansOf(tubes);
    this.isCut = tubes.power.cut > 0;
    this.strips = groupBy([...tubes.landings, ...tubes.inOpenings], ({ way }) => way);
    this.waves = new Map();
  }

  /** The same light, as the fan of another piece. */
  seenAt(x) {
    return Object.assign(Object.create(Fan.prototype), this, { x });
  }

  /** Its waves at the end of a way. A ray's amount is the n·sin θ at which it left the plate. */
  wavesBy(way) {
    const wavesIn = (strip) => {
      const rays = raysOf(this.layout, strip, this.colour);
      for (const ray of rays) ray.amount = this.index * sin(ray.t);
      return wavesOf(way, rays);
    };
    if (!this.waves.has(way)) {
      const strips = (this.strips.get(way) ?? []).filter((strip) => !isOneRay(strip));
      const folds = strips.flatMap(wavesIn);
      for (const wave of folds) wave.beam = folds;
      this.waves.set(way, folds);
    }
    return this.waves.get(way);
  }
}

/** A stretch of an opening that one wave lights. Places on it are x, from −1 to 1. */
export class Piece {
  /** `lobes` counts the bright bands of an earlier slit's pattern that lie across it. */
  constructor({ layout, colour, fineness }, { segment, lobes = 0 }, wave, from, to) {
    Object.assign(this, { layout, colour, fineness, segment, lobes, wave, from, to });
    this.halfMm = (to - from) / 2;
    /** The change of n·sin θ from one dark fringe of its pattern to the next. */
    this.lobe = colour.wavelengthMm / (to - from);
    this.fans = [];
  }

  heightAt(x) {
    return this.from + (x + 1) * this.halfMm;
  }

  /** The n·sin θ of the light that arrives. */
  sineAt(x) {
    return this.wave.slopeAt(this.heightAt(x));
  }

  *fanFrom(x) {
    const { layout, segment, colour, fineness } = this;
    const angles = anglesAround(this.sineAt(x) / segment.index, this.lobe / segment.index);
    const shareAt = (angle) => (angle - angles[0]) / (angles.at(-1) - angles[0]);
    const places = angles.map((t) => ({ t, share: shareAt(t), isPinned: true }));
    const family = fanFamily(layout, segment, this.heightAt(x));
    return new Fan(
      this,
      x,
      yield* followFamily(layout, family, places, fineness, colour.coherenceMm),
    );
  }

  /** A wavelet does not depend on the light that makes it, so the slices of a wide light share it. */
  *sharedFanFrom(x) {
    const { surface, isFromBehind, medium } = this.segment;
    const plate = `${surface} ${isFromBehind} ${medium}`;
    const [v, sine] = [this.heightAt(x), this.sineAt(x)];
    const { sharedFans } = this.colour;
    const known = sharedFans.find(
      (each) =>
        abs(each.v - v) + abs(each.halfMm - this.halfMm) < SHARED_WITHIN.place * this.halfMm &&
        abs(each.sine - sine) < SHARED_WITHIN.lobes * this.lobe &&
        each.plate === plate,
    );
    if (known) return known.fan.seenAt(x + (known.v - v) / this.halfMm);
    const fan = yield* this.fanFrom(x);
    if (!fan.isCut) sharedFans.push({ plate, v, sine, halfMm: this.halfMm, fan });
    return fan;
  }

  /** Makes sure that `fans` begins with those from the given places. */
  *traceFans(places) {
    for (const x of places.slice(this.fans.length))
      this.fans.push(yield* this.colour.sharedFans ? this.sharedFanFrom(x) : this.fanFrom(x));
  }
}
