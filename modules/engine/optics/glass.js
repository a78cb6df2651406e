// A face between two isotropic media, for light that carries no phase. Most of a trace is spent
// here, so it has this short way of its own. A test holds it to the general one in faces.js.
import { reflectedAmplitude, refractedCosSquared } from "../laws/faces.js";
import { AIR } from "../scene/Scene.js";

const { sqrt } = Math;

// It is one function because a fraction handed to another that is not inlined costs an allocation.
export function crossGlassFace(run, ray, hit) {
  const { medium } = ray;
  const { beyond, cos: cos1 } = hit;
  if (medium !== AIR && medium.lastNm !== ray.wavelengthNm) medium.noteIndexFor(ray);
  if (beyond !== AIR && beyond.lastNm !== ray.wavelengthNm) beyond.noteIndexFor(ray);
  const ratio = medium.lastIndex / beyond.lastIndex;
  const cos2Squared = refractedCosSquared(ratio, cos1);
  if (cos2Squared <= 0) {
    ray.bounce(hit);
    return;
  }
  const cos2 = sqrt(cos2Squared);

  const { dx, dy } = ray;
  let hasTwin = false;
  if (!hit.isCoated) {
    const { intensity, s1, bounces, began } = ray;
    const rp = reflectedAmplitude(cos1, ratio * cos2);
    const rs = reflectedAmplitude(ratio * cos1, cos2);
    const reflectedP = rp * rp * (0.5 + 0.5 * s1);
    const reflectedS = rs * rs * (0.5 - 0.5 * s1);
    const reflected = reflectedP + reflectedS;
    if (intensity * reflected >= run.faintest) {
      // The reflection is nearly always the dimmer part, and can then be queued without a copy.
      hasTwin = reflected > 0.5;
      const reflection = hasTwin ? run.twin.copy(ray) : ray;
      reflection.bounce(hit);
      reflection.intensity = intensity * reflected;
      reflection.s1 = (reflectedP - reflectedS) / reflected;
      if (!hasTwin) run.postpone(reflection);
      ray.bounces = bounces;
      ray.began = began;
    } else {
      run.power.dropped += intensity * reflected * ray.weight;
    }
    ray.intensity = intensity * (1 - reflected);
    ray.s1 = (s1 - reflectedP + reflectedS) / (1 - reflected);
  }

  const bend = cos2 - ratio * cos1;
  ray.dx = ratio * dx + bend * hit.nx;
  ray.dy = ratio * dy + bend * hit.ny;
  ray.medium = beyond;
  if (hasTwin) run.keepBrighter();
}
