import { BEGAN, TIE_MM } from "../constants.js";
import { attenuate } from "../optics/absorption.js";
import { meetDiffractor } from "../optics/diffraction.js";
import { meetBody } from "../optics/faces.js";
import { meetDetector, meetFilter, meetIdealLens, meetMirror, meetWall } from "../optics/sheets.js";
import { LAST, ROLE } from "../scene/Part.js";

const { TRANSMITTED } = BEGAN;

function meetSheet(run, hit) {
  switch (hit.surface.part.role) {
    case ROLE.MIRROR:
      return meetMirror(run, hit);
    case ROLE.DETECTOR:
    case ROLE.SCREEN:
      return meetDetector(run, hit);
    case ROLE.FILTER:
      return meetFilter(run, hit);
    case ROLE.IDEAL_LENS:
      return meetIdealLens(run, hit);
    case ROLE.DIFFRACTOR:
      return meetDiffractor(run, hit);
    default:
      return meetWall(run);
  }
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

    // A step between the layers of a joint is no segment. Every reading needs one, though, so a
    // detector that lies under another sheet gets a sliver.
    const isSegment = !hit.isInSameJoint || surface.part.takesReadings;
    if (isSegment) {
      if (hit.isInSameJoint) {
        hit.x += 10 * TIE_MM * ray.dx;
        hit.y += 10 * TIE_MM * ray.dy;
      }
      ray.parent = log.add(ray, hit);
      ray.began = TRANSMITTED;
      if (ray.medium.absorbs) attenuate(run, ray.parent, hit);
    }
    if (surface === null) {
      run.power.escaped += ray.intensity * ray.weight;
      return;
    }

    const segment = ray.parent;
    const { isBody, order } = surface.part;
    ray.x = hit.x;
    ray.y = hit.y;
    ray.surface = surface;
    ray.passed = isBody ? LAST : order;
    const ended = isBody ? meetBody(run, hit) : meetSheet(run, hit);
    if (isSegment) log.ended[segment] = ended;
  }
}
