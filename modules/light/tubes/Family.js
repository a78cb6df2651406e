import { firstLegs } from "./legs.js";
import { sampleOf } from "./samples.js";

const NONE = () => 0;

/** Rays with one parameter, t, that are parts of one wave. */
export class Family {
  /**
   * `pathAt(t)` is how far the wave has gone where a ray starts. For one slice of a wider light,
   * `driftAt(t)` is how fast a ray's path changes from slice to slice. One that `startsAsEdges`
   * is a parallel beam, which gets more rays only where it needs them.
   */
  constructor(root, launch, { pathAt = NONE, driftAt = NONE, startsAsEdges = false } = {}) {
    this.root = root;
    this.launch = launch;
    this.pathAt = pathAt;
    this.driftAt = driftAt;
    this.startsAsEdges = startsAsEdges;
    this.launched = new Map();
  }

  /** From a function that gives each of the engine's Starts. */
  static ofStarts(layout, startAt, options = {}) {
    const { root = layout.root, hasPhase = true } = options;
    return new Family(root, (t) => firstLegs(layout, startAt(t), hasPhase), options);
  }

  legsAt(t) {
    let legs = this.launched.get(t);
    if (legs === undefined) this.launched.set(t, (legs = this.launch(t)));
    return legs;
  }
}

/** Even places from 0 to 1, for a family whose power is even in t. */
export function evenPlaces(intervals) {
  const places = [];
  for (let i = 0; i <= intervals; i++) places.push(sampleOf(i / intervals, i / intervals, null));
  return places;
}
