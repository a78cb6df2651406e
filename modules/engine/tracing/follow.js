import { BEGAN, TIE_MM } from "../constants.js";
import { crossMedium } from "../optics/media.js";
import { endingOf, meet } from "../optics/meet.js";

const { TRANSMITTED } = BEGAN;
const SLIVER_MM = 10 * TIE_MM;

/** A step between the layers of a joint is no segment, but every reading must have one. */
function makesSliver(ray, hit) {
  if (!hit.surface.part.takesReadings) return false;
  hit.x += SLIVER_MM * ray.dx;
  hit.y += SLIVER_MM * ray.dy;
  return true;
}

/** Follows the run's current ray to its end, taking the brighter way at every split. */
export function follow(run) {
  const { scene, log, hit, budget } = run;
  for (let ray = run.ray; run.admits(ray); ray = run.ray) {
    if (log.count >= budget) {
      run.prune(ray.intensity * ray.weight, ray.parent);
      run.ranOutOfRoom = true;
      return;
    }
    hit.find(scene, ray);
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

    if (surface === null) {
      run.power.escaped += ray.intensity * ray.weight;
      return;
    }
    meet(run, ray, hit, ending);
  }
}
