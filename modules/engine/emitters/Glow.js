import { BEGAN } from "../constants.js";
import { raysBySector, spreadOver } from "./sectors.js";

const EVEN_RAYS = 1597;
const MOST_ADDED_RAYS = 16_200;
// A lesser part of a glow, such as that of the pump's own reflection, is too small to spoil a reading.
const LEAST_SCOUTED_PORTION = 0.25;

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
 * a Fibonacci lattice: evenly spaced along the absorbed power, and in the list of directions.
 */
export class Glow {
  constructor(streaks) {
    this.streaks = streaks;
    this.dye = streaks[0].dye;
    this.parent = streaks[0].parent;
    this.share = streaks.reduce((sum, { share }) => sum + share, 0);
    this.wanted = 0;
    this.wantsScouting = false;
    this.sectorRays = [1];
    this.lattice = null;
    this.directions = null;
    this.cursor = 0;
    this.shareBeforeCursor = 0;
  }

  /** `portion` is its part of all that this dye has given back from this source. */
  plan(scene, portion) {
    this.wanted = portion * EVEN_RAYS;
    this.wantsScouting =
      portion > LEAST_SCOUTED_PORTION && scene.parts.some((part) => part.takesReadings);
  }

  /** Learns from a trial at full density which detector, or null, read each of its rays. */
  heedScouts(detectors) {
    const landings = detectors
      .map((detector, i) => ({ detector, turn: this.directions.turns[this.slotOf(i)] }))
      .filter(({ detector }) => detector !== null);
    if (landings.length === 0) return;
    this.sectorRays = raysBySector(landings, detectors.length, this.wanted, MOST_ADDED_RAYS);
    this.wanted = this.sectorRays.reduce((sum, rays) => sum + rays);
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
    this.cursor = 0;
    this.shareBeforeCursor = 0;
    return this.lattice.count;
  }

  launch({ ray }, i) {
    const { dye, streaks, directions } = this;
    const shareBefore = ((i + 0.5) / this.lattice.count) * this.share;
    // A ray that falls between two streaks goes to the first, whatever the rounding.
    while (this.shareBeforeCursor + streaks[this.cursor].share < shareBefore * (1 - 1e-9)) {
      this.shareBeforeCursor += streaks[this.cursor++].share;
    }
    const streak = streaks[this.cursor];
    const part = Math.min(1 - 1e-6, (shareBefore - this.shareBeforeCursor) / streak.share);
    const depthMm = -Math.log1p(-part * streak.absorptance) / dye.props.absorptionPerMm;
    const slot = this.slotOf(i);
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
