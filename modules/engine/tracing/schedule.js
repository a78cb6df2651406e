// The order in which light is traced, so that whatever the budget, the brightest is there: the
// direct rays of the sources, then of the fans that they make, then branches from bright to dim.
//
// Sources and fans are emitters, which can give their light in more or fewer rays:
//   countAt(density)  about how many rays it has at a density from 0 (one ray) to 1 (all it wants)
//   prepare(density)  gets those rays ready, and returns their exact number
//   launch(run, i)    makes ray i the run's current ray; called in order
import { emitterOf } from "../objects/emitter.js";
import { follow, followBranch } from "./follow.js";
import { traceByRepeats } from "./repeats.js";

// The part of the room that thinned rays aim to fill. The rest is for their fans and branches.
const FILL = 0.7;
const TRIAL_RAYS = 16;
// How far a trial's estimate may exceed the room before the full pass is not even tried.
const TRIAL_DOUBT = 1.25;

/** Traces an emitter's direct rays from `first` until a pause is due, and returns the next one. */
function launchSome(run, emitter, first, count) {
  const { log, queue } = run;
  let next = first;
  while (next < count && log.count < run.pauseAt) {
    emitter.launch(run, next++);
    follow(run);
    while (queue.hasDirectLight()) followBranch(run);
    if (run.ranOutOfRoom) break;
  }
  return next;
}

/** Returns how many rays were launched. Only the last pass goes on when the room runs out. */
function* launchAll(run, emitters, density, isLastPass) {
  let launched = 0;
  for (let i = 0; i < emitters.length; i++) {
    const count = emitters[i].prepare(density);
    for (let next = 0; next < count;) {
      if (run.log.count >= run.pauseAt) yield;
      next = launchSome(run, emitters[i], next, count);
      if (run.ranOutOfRoom && !isLastPass) return launched + next;
    }
    launched += count;
  }
  return launched;
}

const countRays = (emitters, density) =>
  emitters.reduce((sum, emitter) => sum + emitter.countAt(density), 0);

/** The highest density, up to `limit`, at which the emitters have no more than so many rays. */
function densityFor(emitters, rays, limit) {
  if (rays <= emitters.length) return 0;
  let density = limit;
  for (let count = countRays(emitters, limit); count > rays; count = countRays(emitters, density)) {
    density *= Math.min(0.9, Math.sqrt(rays / count));
  }
  return density;
}

/** A pass that overflows is wasted, so where one might, a few rays measure the cost first. */
function deservesTrial(run, emitters, wanted) {
  const isCheap = wanted > 4 * Math.max(TRIAL_RAYS, emitters.length);
  return isCheap && wanted * (run.scene.surfaces.length + 1) > run.room();
}

/** Traces the emitters' direct rays as densely as fits, up to `limit`, and returns that density. */
function* launchWithinBudget(run, emitters, limit) {
  const room = run.room();
  const wanted = countRays(emitters, limit);
  const start = run.checkpoint();
  let isTrial = deservesTrial(run, emitters, wanted);
  let density = isTrial ? densityFor(emitters, TRIAL_RAYS, limit) : limit;
  let hasOverflowed = false;
  for (;;) {
    const planned = countRays(emitters, density);
    const isFewest = planned === emitters.length;
    const launched = yield* launchAll(run, emitters, density, isFewest);
    const affordable = (launched * room) / Math.max(1, room - run.room());
    hasOverflowed ||= run.ranOutOfRoom;
    if (run.ranOutOfRoom && !isFewest) {
      density = densityFor(emitters, FILL * Math.min(affordable, planned), density);
    } else if (!hasOverflowed && planned < wanted && wanted <= affordable * TRIAL_DOUBT) {
      density = limit;
    } else if (!hasOverflowed && isTrial) {
      density = densityFor(emitters, FILL * affordable, limit);
    } else {
      if (planned < wanted) run.thinned = true;
      return density;
    }
    isTrial = false;
    run.restore(start);
  }
}

function followBranches(run) {
  const { log, queue, fans } = run;
  const stopAt = Math.min(run.pauseAt, run.budget);
  while (log.count < stopAt && queue.hasBrighterThan(fans.brightest)) followBranch(run);
}

/** Traces a whole run, yielding whenever its log reaches `run.pauseAt`. */
export function* traceRun(run) {
  const { scene, log, queue, fans } = run;
  const lamps = scene.sources.map((source) => emitterOf(source, scene));
  if (yield* traceByRepeats(run, lamps)) return;
  yield* launchWithinBudget(run, lamps, 1);

  let fanDensity = 1;
  while (run.room() > 0 && (fans.brightest > 0 || queue.size > 0)) {
    while (run.room() > 0 && fans.brightest > 0) {
      fanDensity = yield* launchWithinBudget(run, fans.take(scene), fanDensity);
    }
    while (run.room() > 0 && queue.hasBrighterThan(fans.brightest)) {
      if (log.count >= run.pauseAt) yield;
      followBranches(run);
    }
  }

  while (queue.size > 0) {
    queue.popInto(run.ray, scene);
    run.prune(run.ray.intensity * run.ray.weight, run.ray.parent);
  }
  if (fans.brightest > 0) fans.take(scene).forEach((fan) => run.prune(fan.share, fan.parent));
}
