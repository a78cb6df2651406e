import { TRACE_LIMITS } from "../constants.js";
import { WaitingFans } from "../emitters/WaitingFans.js";
import { Ray } from "../optics/Ray.js";
import { Hit } from "../scene/Hit.js";
import { Scene } from "../scene/Scene.js";
import { BranchQueue } from "./BranchQueue.js";

const MOST_BOUNCES = TRACE_LIMITS.bounces;
// Rounding must not drop a ray that is exactly at the cut-off, nor choose between equal halves.
const FAINTEST = TRACE_LIMITS.cutOff * (1 - 1e-12);
const CLEARLY_BRIGHTER = 1 + 1e-9;

// A drag traces every frame, so a finished run leaves its parts and its queue's buffers for the next.
let spareScene = null;
let spareQueue = null;

/** The state of one trace, and its account of where the light goes. */
export class Run {
  constructor(elements, budget, log) {
    this.scene = new Scene(elements, spareScene);
    spareScene = null;
    this.budget = budget;
    this.log = log;
    this.queue = spareQueue ?? new BranchQueue();
    spareQueue = null;
    this.fans = new WaitingFans();

    /** The ray being followed, and room for a second one where it splits. */
    this.ray = new Ray();
    this.twin = new Ray();
    this.hit = new Hit();

    this.power = { absorbed: 0, escaped: 0, dropped: 0, truncated: 0 };
    this.readings = elements.map(() => 0);
    this.lastDetector = null;
    this.ranOutOfRoom = false;
    this.pruned = false;
    this.thinned = false;
    /** The length of the log at which the run next pauses. */
    this.pauseAt = 0;
  }

  room() {
    return this.budget - this.log.count;
  }

  /** Absorbs all of a ray but the part `kept`. */
  absorb(ray, kept) {
    this.power.absorbed += (1 - kept) * ray.intensity * ray.weight;
    ray.intensity *= kept;
  }

  /** Whether a ray is within the cut-off and the bounce limit. If not, it is written off. */
  admits(ray) {
    if (ray.intensity < FAINTEST) this.power.dropped += ray.intensity * ray.weight;
    else if (ray.bounces > MOST_BOUNCES) this.truncate(ray.intensity * ray.weight, ray.parent);
    else return true;
    return false;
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

  /** After a split into `ray` and `twin`, goes on with the brighter and queues the other. */
  keepBrighter() {
    const { ray, twin } = this;
    if (twin.intensity > ray.intensity * CLEARLY_BRIGHTER) {
      this.ray = twin;
      this.twin = ray;
    }
    this.postpone(this.twin);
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

  /** Taken while no fan waits. */
  checkpoint() {
    return {
      log: this.log.checkpoint(),
      queue: this.queue.checkpoint(),
      power: { ...this.power },
      readings: this.readings.slice(),
      pruned: this.pruned,
    };
  }

  restore({ log, queue, power, readings, pruned }) {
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

  /** Leaves the scene and the queue, which is empty by now, to the next run. */
  release() {
    spareScene = this.scene;
    spareQueue = this.queue;
  }
}
