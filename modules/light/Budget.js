import { sumOf } from "../basics/index.js";

const WORK_BETWEEN_PAUSES = 1500;
const SURFACES_THAT_DOUBLE_COST = 1000;

/** A limit on work, which parts of the work share out. */
export class Budget {
  /** Among many surfaces a segment takes longer, so fewer are allowed. */
  constructor(work, surfaceCount) {
    const cost = 1 + surfaceCount / SURFACES_THAT_DOUBLE_COST;
    this.spent = 0;
    this.limit = work / cost;
    this.betweenPauses = WORK_BETWEEN_PAUSES / cost;
    this.pauseAt = this.betweenPauses;
  }

  left() {
    return Math.max(0, this.limit - this.spent);
  }

  isSpent() {
    return this.spent >= this.limit;
  }

  isPauseDue() {
    return this.spent >= this.pauseAt;
  }

  /** True every few milliseconds, when the caller should yield. */
  takesPause() {
    if (!this.isPauseDue()) return false;
    this.pauseAt = this.spent + this.betweenPauses;
    return true;
  }

  /** Runs a generator on a part of what is left. What it does not use is left for others. */
  *within(part, steps) {
    const { limit } = this;
    this.limit = this.spent + this.left() * part;
    const result = yield* steps;
    this.limit = limit;
    return result;
  }

  /** Runs a generator for each item, on a share in proportion to its need. */
  *among(items, stepsFor, needOf = () => 1) {
    let needed = sumOf(items, needOf);
    for (const item of items) {
      const part = needOf(item) / needed;
      yield* part < 1 ? this.within(part, stepsFor(item)) : stepsFor(item);
      needed -= needOf(item);
      if (this.takesPause()) yield;
    }
  }
}
