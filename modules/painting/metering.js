/** Finds the typical brightness of a picture, in which each part counts for as much as it is seen. */
export class LightMeter {
  constructor() {
    this.seen = 0;
    this.logSum = 0;
    this.logSquares = 0;
  }

  add(level, size = 1) {
    if (!(level > 0)) return;
    const seen = size * Math.sqrt(level);
    this.seen += seen;
    const log = Math.log(level);
    this.logSum += seen * log;
    this.logSquares += seen * log * log;
  }

  /** NaN in the dark. */
  typical() {
    return Math.exp(this.logSum / this.seen);
  }

  /** How many times brighter than that the highlights are: 1 where all the light is even. */
  contrast() {
    const variance = this.logSquares / this.seen - (this.logSum / this.seen) ** 2;
    return Math.exp(Math.sqrt(Math.max(0, variance)));
  }

  /** The size that would look as bright in all, at the typical level. */
  litSize() {
    return this.seen / Math.sqrt(this.typical());
  }
}

const LIFT_RANGE = 1.6;

/** The power to which faint light is raised, by the overlay's `brightness` from −1 to 1. */
export const liftOf = (brightness) => LIFT_RANGE ** -brightness;
