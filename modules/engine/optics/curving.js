// In a graded medium a ray goes by short chords of its curve. It points along the chord from
// `findNextStep` until `finishStep`, and along the curve at all other times.
import { GRAZING, TIE_MM } from "../constants.js";
import { isClearFor } from "../scene/nearest.js";
import { LAST } from "../scene/Part.js";
import { AIR } from "../scene/Scene.js";

// A step is stretched this far to reach a surface, so that the next is never a sliver.
const MOST_STRETCH = 1.25;
const MOST_SHRINKING = 1 / 8;
const MOST_TRIES = 20;

/** The angle between a ray and the surface that it starts on. Its chord must not turn back into that. */
const clearanceOf = (ray, foot) =>
  ray.surface?.isAt(ray, foot)
    ? Math.max(GRAZING, Math.abs(ray.dx * foot.nx + ray.dy * foot.ny))
    : 1;

function endOnNothing({ chordMm }, ray, hit) {
  hit.surface = null;
  hit.distance = chordMm;
  hit.x = ray.x + chordMm * ray.dx;
  hit.y = ray.y + chordMm * ray.dy;
}

/** Ends the hit on the next surface, if the curve meets one within a step, or else on nothing. */
export function findNextStep({ scene, curveStep: step }, ray, hit) {
  step.beginAt(ray);
  let lengthMm = step.longestMm(clearanceOf(ray, hit.foot));
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    step.take(lengthMm);
    ray.dx = step.chordX;
    ray.dy = step.chordY;
    // From a surface it looks all the way, to be sure that it is in the body.
    if (ray.surface === null && isClearFor(scene, ray, hit, MOST_STRETCH * step.chordMm))
      return endOnNothing(step, ray, hit);
    hit.find(scene, ray);
    if (hit.surface === null) ray.medium = AIR;
    if (ray.medium !== step.body || Math.abs(hit.distance - step.chordMm) < TIE_MM) return;
    if (hit.distance > MOST_STRETCH * step.chordMm) return endOnNothing(step, ray, hit);
    // Newton's method: the end of the step moves along the curve, and not along the chord.
    const approach = Math.max(hit.cos / 2, step.endDx * hit.nx + step.endDy * hit.ny);
    const shortMm = ((hit.distance - step.chordMm) * hit.cos) / approach;
    lengthMm = Math.max(MOST_SHRINKING * lengthMm, lengthMm + shortMm);
  }
}

export function finishStep({ curveStep: { endDx, endDy } }, ray, hit) {
  if (hit.surface === null) {
    ray.x = hit.x;
    ray.y = hit.y;
    ray.surface = null;
    ray.passed = LAST;
  } else {
    const cos = endDx * hit.nx + endDy * hit.ny;
    // Where a curve only touches a surface, its chord decides that it crosses.
    if (cos <= GRAZING) return;
    hit.cos = cos;
  }
  ray.dx = endDx;
  ray.dy = endDy;
}
