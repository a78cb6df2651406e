import { BEGAN, TRACE_LIMITS } from "../constants.js";
import { WaitingFans } from "../emitters/WaitingFans.js";
import { Run } from "../optics/Run.js";
import { isAmongOpenings, isGrating, meetGrating, openPartOf } from "../optics/slits.js";

/** The state of one trace of the rays that are drawn, within a budget of segments. */
export class DrawnRun extends Run {
  constructor(scene, budget, log, queue) {
    super(scene, true);
    this.setLimits(TRACE_LIMITS.cutOff, TRACE_LIMITS.bounces);
    this.budget = budget;
    this.log = log;
    this.queue = queue;
    this.fans = new WaitingFans();
    this.readings = scene.partsByIndex.map(() => 0);
    /** What steers the next ray to be followed, if that is one of an Object's principal rays. */
    this.construction = null;
    this.ranOutOfRoom = false;
    this.pruned = false;
    this.thinned = false;
    /** The length of the log at which the run next pauses. */
    this.pauseAt = 0;
  }

  room() {
    return this.budget - this.log.count;
  }

  detect(ray, { surface: { part } }) {
    this.readings[part.index] += ray.intensity * ray.weight;
    super.detect(ray);
  }

  passesPlate(ray, hit) {
    return !hit.surface.part.isAperture && isAmongOpenings(hit, true);
  }

  meetOpenings(ray, hit) {
    const { part } = hit.surface;
    if (isGrating(part)) {
      meetGrating(this, hit);
      return;
    }
    ray.began = BEGAN.DIFFRACTED;
    this.absorb(ray, openPartOf(part.props));
    if (this.admits(ray)) this.fans.addFringes(ray);
    ray.intensity = 0;
  }

  spread(origin) {
    if (origin.intensity < this.faintest) this.power.dropped += origin.share;
    else this.fans.addStreak(origin);
  }

  truncate(share, lastSegment) {
    this.power.truncated += share;
    if (lastSegment >= 0) this.log.noteTruncation(lastSegment, share);
  }

  /** Writes off light for which the budget has no room. */
  prune(share, lastSegment) {
    this.truncate(share, lastSegment);
    this.pruned = true;
  }

  /** Queues a ray as it is now, unless the room would run out before its turn. */
  postpone(ray) {
    if (!this.admits(ray)) return;
    const { queue } = this;
    const room = this.room();
    if (queue.size >= room && queue.isFullFor(ray.intensity, room)) {
      this.prune(ray.intensity * ray.weight, ray.parent);
    } else {
      queue.push(ray);
    }
  }

  accounts() {
    return { power: { ...this.power }, readings: this.readings.slice() };
  }

  /** Counts the light that it has followed since some `accounts` so many more times. */
  countAgainSince(before, times) {
    const { power, readings } = this;
    for (const name in power) power[name] += times * (power[name] - before.power[name]);
    for (let i = 0; i < readings.length; i++)
      readings[i] += times * (readings[i] - before.readings[i]);
  }

  /** Taken while no fan waits. */
  checkpoint() {
    return {
      log: this.log.checkpoint(),
      queue: this.queue.checkpoint(),
      accounts: this.accounts(),
      pruned: this.pruned,
    };
  }

  restore({ log, queue, accounts: { power, readings }, pruned }) {
    const untilPause = this.pauseAt - this.log.count;
    this.log.restore(log);
    this.pauseAt = this.log.count + untilPause;
    this.queue.restore(queue);
    this.fans.clear();
    Object.assign(this.power, power);
    this.readings = readings.slice();
    this.pruned = pruned;
    this.ranOutOfRoom = false;
  }
}
