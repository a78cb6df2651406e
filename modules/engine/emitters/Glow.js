import { sumOf } from "../../basics/index.js";
import { BEGAN } from "../constants.js";
import { raysBySector, spreadOver } from "./sectors.js";

const EVEN_RAYS = 1597;
const MOST_ADDED_RAYS = 16_200;
// A lesser part of a glow, such as that of the pump's own reflection, is too small to spoil a reading.
const LEAST_SCOUTED_PORTION = 0.25;
// Unrelated to the lattice's golden ratio, so that no number of streaks falls in step with it.
const STREAK_STEP = Math.SQRT2;
const SCOUT_STEP = Math.sqrt(3);

/** The largest Fibonacci number up to `limit`, and the one before it. */
function fibonacciUpTo(limit) {
  let stride = 1;
  let count = 1;
  while (count + stride <= limit + 0.5) {
    count += stride;
    stride = count - stride;
  }
  return { count, stride };
}

/** The segment just traced by `ray`, of which a dye took the part `absorptance`. */
export class Streak {
  constructor(ray, intensity, absorptance) {
    this.x = ray.x;
    this.y = ray.y;
    this.dx = ray.dx;
    this.dy = ray.dy;
    this.dye = ray.medium;
    this.source = ray.source;
    this.parent = ray.parent;
    this.absorptance = absorptance;
    this.intensity = intensity;
    this.share = intensity * ray.weight;
  }
}

/**
 * The light that one dye gives back from some streaks of one source, as an emitter. Its rays are
 * a Fibonacci lattice: evenly spaced along the power absorbed in a streak, and in the list of
 * directions. Neighbouring directions are dealt to the streaks in proportion to their shares.
 */
export class Glow {
  constructor(streaks) {
    this.streaks = streaks;
    this.dye = streaks[0].dye;
    this.parent = streaks[0].parent;
    this.share = 0;
    this.runningShares = streaks.map(({ share }) => (this.share += share));
    this.wanted = 0;
    this.wantsScouting = false;
    this.isScouting = false;
    this.sectorRays = [1];
    this.lattice = null;
    this.directions = null;
  }

  /** `portion` is its part of all that this dye has given back from this source. */
  plan(scene, portion) {
    this.wanted = portion * EVEN_RAYS;
    this.wantsScouting =
      portion > LEAST_SCOUTED_PORTION && scene.parts.some((part) => part.takesReadings);
  }

  /** A lattice has empty lanes in which a narrow detector can hide, so scouts start off it. */
  prepareScouts() {
    this.isScouting = true;
    return this.prepare(1);
  }

  /** Learns from a trial at full density which detector, or null, read each of its rays. */
  heedScouts(detectors) {
    this.isScouting = false;
    const landings = detectors
      .map((detector, i) => ({ detector, turn: this.directions.turns[this.slotOf(i)] }))
      .filter(({ detector }) => detector !== null);
    if (landings.length === 0) return;
    this.sectorRays = raysBySector(landings, detectors.length, this.wanted, MOST_ADDED_RAYS);
    this.wanted = sumOf(this.sectorRays);
  }

  slotOf(i) {
    return (i * this.lattice.stride) % this.lattice.count;
  }

  countAt(density) {
    return fibonacciUpTo(this.wanted * density).count;
  }

  prepare(density) {
    this.lattice = fibonacciUpTo(this.wanted * density);
    const fillsEverySector = Math.min(...this.sectorRays) * this.lattice.count > this.wanted;
    this.directions = spreadOver(fillsEverySector ? this.sectorRays : [1], this.lattice.count);
    return this.lattice.count;
  }

  /** The streak at a part of the way through all their shares. */
  streakAt(part) {
    const share = part * this.share;
    let low = 0;
    for (let high = this.streaks.length - 1; low < high;) {
      const middle = (low + high) >> 1;
      if (this.runningShares[middle] < share) low = middle + 1;
      else high = middle;
    }
    return this.streaks[low];
  }

  launch({ ray }, i) {
    const { dye, directions } = this;
    const slot = this.slotOf(i);
    const place = this.isScouting ? slot * slot : slot;
    const streak = this.streakAt(((place + 0.5) * STREAK_STEP) % 1);
    const part = this.isScouting
      ? ((place + 0.5) * SCOUT_STEP) % 1
      : (i + 0.5) / this.lattice.count;
    const depthMm = -Math.log1p(-part * streak.absorptance) / dye.props.absorptionPerMm;
    const angle = 2 * Math.PI * directions.turns[slot];
    const cos = Math.cos(angle);
    const sin = Math.sin(angle);

    ray.beginAs(BEGAN.FLUORESCED, streak.source, streak.parent);
    ray.x = streak.x + depthMm * streak.dx;
    ray.y = streak.y + depthMm * streak.dy;
    ray.dx = cos * dye.cos - sin * dye.sin;
    ray.dy = cos * dye.sin + sin * dye.cos;
    ray.medium = dye;
    ray.wavelengthNm = dye.props.emissionNm;
    ray.intensity = streak.intensity;
    ray.weight = (this.share * directions.parts[slot]) / ray.intensity;
    ray.s1 = 0;
    ray.s2 = 0;
    ray.s3 = 0;
  }
}
