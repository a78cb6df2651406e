const RAYS = 1597;
// Unrelated to the lattice's golden ratio, so that no number of streaks falls in step with it.
const STREAK_STEP = Math.SQRT2;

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
    this.lattice = null;
  }

  /** `portion` is its part of all that this dye has given back from this source. */
  plan(portion) {
    this.wanted = portion * RAYS;
  }

  slotOf(i) {
    return (i * this.lattice.stride) % this.lattice.count;
  }

  /** The direction of ray i, as a part of the circle. */
  turnOf(i) {
    return (this.slotOf(i) + 0.5) / this.lattice.count;
  }

  countAt(density) {
    return fibonacciUpTo(this.wanted * density).count;
  }

  prepare(density) {
    this.lattice = fibonacciUpTo(this.wanted * density);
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
    const { count } = this.lattice;
    const streak = this.streakAt(((this.slotOf(i) + 0.5) * STREAK_STEP) % 1);
    streak.emit(ray, (i + 0.5) / count, this.turnOf(i));
    ray.weight = this.share / count / ray.intensity;
    return streak;
  }
}
