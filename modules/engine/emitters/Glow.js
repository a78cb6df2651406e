import { sumOf } from "../../basics/index.js";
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

/**
 * The light that one dye gives back from some streaks of one source, as an emitter. Its rays are
 * a Fibonacci lattice: evenly spaced along the power absorbed in a streak, and in the list of
 * directions. Neighbouring directions are dealt to the streaks in proportion to their shares.
 */
export class Glow {
  constructor(streaks) {
    this.streaks = streaks;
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
  favourDetectors(detectors) {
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

  /** Returns the streak that the ray comes from. */
  launch({ ray }, i) {
    const { directions } = this;
    const slot = this.slotOf(i);
    const place = this.isScouting ? slot * slot : slot;
    const streak = this.streakAt(((place + 0.5) * STREAK_STEP) % 1);
    const part = this.isScouting
      ? ((place + 0.5) * SCOUT_STEP) % 1
      : (i + 0.5) / this.lattice.count;
    streak.emit(ray, part, directions.turns[slot]);
    ray.weight = (this.share * directions.parts[slot]) / ray.intensity;
    return streak;
  }
}
