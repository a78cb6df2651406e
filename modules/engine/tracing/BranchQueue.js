import { TRACE_LIMITS } from "../constants.js";
import { RayStack } from "./RayStack.js";

const TOP_LEVEL = 63;
const NONE = -1;

// Branches from about a tenth up, such as a beam splitter's, are direct light: the top level. The
// figure is not round, so that no common intensity lies where rounding would choose its level.
const DIRECT_INTENSITY = 0.0987;

// Below that, levels go as the fourth root of the intensity, which is quicker to look up.
const SHADES = 2048;
const SHADES_PER_UNIT = SHADES / DIRECT_INTENSITY;
const LEVEL_OF_SHADE = new Uint8Array(SHADES + 1).map((_, i) => TOP_LEVEL * (i / SHADES) ** 0.25);

const levelOf = (intensity) =>
  intensity >= DIRECT_INTENSITY ? TOP_LEVEL : LEVEL_OF_SHADE[(intensity * SHADES_PER_UNIT) | 0];

const LOWEST_LEVEL = levelOf(TRACE_LIMITS.cutOff);

/** Rays that wait to be traced, brightest first: one stack for each level of intensity. */
export class BranchQueue {
  constructor() {
    this.levels = Array.from({ length: TOP_LEVEL + 1 }, () => new RayStack());
    this.size = 0;
    /** The brightest level that holds a ray. */
    this.level = NONE;
  }

  hasDirectLight() {
    return this.level === TOP_LEVEL;
  }

  hasBrighterThan(intensity) {
    return this.level > (intensity === 0 ? NONE : levelOf(intensity));
  }

  /** Whether `room` rays would be traced before one of this intensity had its turn. */
  isFullFor(intensity, room) {
    let ahead = this.size;
    for (let level = levelOf(intensity) - 1; level >= LOWEST_LEVEL && ahead >= room; level--)
      ahead -= this.levels[level].count;
    return ahead >= room && intensity < DIRECT_INTENSITY;
  }

  push(ray) {
    const level = levelOf(ray.intensity);
    this.levels[level].push(ray);
    this.size += 1;
    if (level > this.level) this.level = level;
  }

  popInto(ray, scene) {
    const { levels } = this;
    levels[this.level].popInto(ray, scene);
    this.size -= 1;
    if (this.size === 0) this.level = NONE;
    else while (levels[this.level].count === 0) this.level -= 1;
  }

  checkpoint() {
    return this.levels.slice(0, this.level + 1).map(({ count }) => count);
  }

  /** Takes back the rays queued since a checkpoint. */
  restore(counts) {
    for (let level = Math.max(this.level, counts.length - 1); level >= 0; level--) {
      const stack = this.levels[level];
      const count = level < counts.length ? counts[level] : 0;
      this.size += count - stack.count;
      stack.count = count;
    }
    this.level = counts.length - 1;
  }
}
