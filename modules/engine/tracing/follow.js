import { BEGAN, TIE_MM } from "../constants.js";
import { attenuate, transmittanceTo } from "../optics/absorption.js";
import { meetBody, meetSheet } from "../optics/meet.js";
import { LAST } from "../scene/Part.js";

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
    if (surface === null || !hit.isInSameJoint || makesSliver(ray, hit)) {
      const transmittance = ray.medium.absorbs ? transmittanceTo(hit, ray) : 1;
      ray.parent = log.add(ray, hit, transmittance);
      ray.began = TRANSMITTED;
      if (transmittance < 1) attenuate(run, transmittance);
    }

    if (surface === null) {
      run.power.escaped += ray.intensity * ray.weight;
      return;
    }
    ray.x = hit.x;
    ray.y = hit.y;
    ray.surface = surface;
    if (surface.isSheet) {
      ray.passed = surface.order;
      meetSheet(run, hit);
    } else {
      ray.passed = LAST;
      meetBody(run, hit);
    }
  }
}
