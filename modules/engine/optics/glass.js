// A face between two isotropic media, for light that carries no phase. Most of a trace is spent
// here, so it has this short way of its own. A test holds it to the general one in faces.js.
import { reflectedAmplitude, refractedCosSquared } from "../laws/faces.js";
import { AIR } from "../scene/Scene.js";

const { sqrt } = Math;

export function crossGlassFace(run, ray, hit) {
  const { medium } = ray;
  const { beyond, cos: cos1 } = hit;
  const n1 = medium === AIR ? 1 : medium.indexFor(ray);
  const n2 = beyond === AIR ? 1 : beyond.indexFor(ray);
  const ratio = n1 / n2;
  const cos2Squared = refractedCosSquared(ratio, cos1);
  if (cos2Squared <= 0) {
    ray.bounce(hit);
    return;
  }
  const cos2 = sqrt(cos2Squared);

  let hasTwin = false;
  if (!hit.isCoated) {
    const { s1 } = ray;
    const rp = reflectedAmplitude(cos1, ratio * cos2);
    const rs = reflectedAmplitude(ratio * cos1, cos2);
    hasTwin = splitOffReflection(
      run,
      ray,
      hit,
      rp * rp * (0.5 + 0.5 * s1),
      rs * rs * (0.5 - 0.5 * s1),
    );
  }

  const bend = cos2 - ratio * cos1;
  ray.dx = ratio * ray.dx + bend * hit.nx;
  ray.dy = ratio * ray.dy + bend * hit.ny;
  ray.medium = beyond;
  if (hasTwin) run.keepBrighter();
}

/**
 * Takes the reflected parts of a ray's power from it. They are nearly always the dimmer light, and
 * are then queued without a copy. Returns whether they are the brighter, and wait as the run's twin.
 */
function splitOffReflection(run, ray, hit, reflectedP, reflectedS) {
  const { dx, dy, intensity, s1, bounces, began } = ray;
  const reflected = reflectedP + reflectedS;
  const isBrighter = reflected > 0.5;
  if (isBrighter || intensity * reflected >= run.faintest) {
    const reflection = isBrighter ? run.twin.copy(ray) : ray;
    reflection.bounce(hit);
    reflection.intensity = intensity * reflected;
    reflection.s1 = (reflectedP - reflectedS) / reflected;
    if (!isBrighter) run.postpone(reflection);
    ray.dx = dx;
    ray.dy = dy;
    ray.bounces = bounces;
    ray.began = began;
  } else {
    run.power.dropped += intensity * reflected * ray.weight;
  }
  ray.intensity = intensity * (1 - reflected);
  ray.s1 = (s1 - reflectedP + reflectedS) / (1 - reflected);
  return isBrighter;
}
