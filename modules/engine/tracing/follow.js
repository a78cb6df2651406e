import { BEGAN, ENDED, TIE_MM, TRACE_LIMITS, WAVE } from "../constants.js";
import { startInCrystal, wavesPartAt } from "../optics/crystals.js";
import { findNextStep, finishStep } from "../optics/curving.js";
import { crossMedium } from "../optics/media.js";
import { endingOf, meet } from "../optics/meet.js";

const { TRANSMITTED } = BEGAN;
const { ESCAPED } = ENDED;
const SLIVER_MM = 10 * TIE_MM;

/** A step between the layers of a joint is no segment, but every reading must have one. */
function makesSliver(ray, hit) {
  if (!hit.surface.part.takesReadings) return false;
  hit.x += SLIVER_MM * ray.dx;
  hit.y += SLIVER_MM * ray.dy;
  return true;
}

/** Finds the hit in a graded medium or a crystal. Waves that will part there set out as two rays. */
function findSteered(run, ray, hit) {
  if (ray.medium.isGraded) {
    findNextStep(run, ray, hit);
    return;
  }
  hit.find(run.scene, ray);
  const isTwoWaves = ray.wave === WAVE.ISOTROPIC && ray.medium.crystal !== null;
  if (isTwoWaves && wavesPartAt(run, ray, hit)) startInCrystal(run, ray);
}

/** Follows the run's current ray to its end, taking the brighter way at every split. */
export function follow(run) {
  const { scene, log, hit, budget, construction } = run;
  run.construction = null;
  let curveSteps = 0;
  for (let ray = run.ray; run.admits(ray); ray = run.ray) {
    if (log.count >= budget) {
      run.prune(ray.intensity * ray.weight, ray.parent);
      run.ranOutOfRoom = true;
      return;
    }
    const { steersLight, isGraded } = ray.medium;
    if (steersLight) {
      findSteered(run, ray, hit);
      // Parted from its other wave, the ray may now be too faint.
      if (!run.admits(ray)) return;
    } else {
      hit.find(scene, ray);
    }
    if (construction !== null && !isGraded) construction.steer(ray, hit);
    const { surface } = hit;
    const ending = endingOf(run, ray, hit);
    if (surface === null || !hit.isInSameJoint || makesSliver(ray, hit)) {
      ray.parent = log.add(ray, hit, ending);
      ray.began = TRANSMITTED;
      if (ray.medium.changesLight) {
        crossMedium(run, hit.distance);
        log.noteEnd(ray);
      }
    }
    if (isGraded) finishStep(run, ray, hit);

    if (surface !== null) {
      meet(run, ray, hit, ending);
    } else if (ending === ESCAPED) {
      run.power.escaped += ray.intensity * ray.weight;
      return;
    } else if (++curveSteps === TRACE_LIMITS.curveSteps) {
      run.truncate(ray.intensity * ray.weight, ray.parent);
      return;
    }
  }
}

/** Follows the brightest ray that waits. */
export function followBranch(run) {
  run.queue.popInto(run.ray, run.scene);
  follow(run);
}
