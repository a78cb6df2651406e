// A face between two isotropic media, for light with no phase between its p and s parts. Most of a
// trace is spent here, so it has this short way of its own; faces.js has the general one.
import { cauchyIndex } from "../../materials/index.js";
import { TRACE_LIMITS } from "../constants.js";
import { AIR } from "../scene/Scene.js";
import { reflectedAmplitude } from "./fresnel.js";

const { sqrt } = Math;
const { cutOff } = TRACE_LIMITS;

export function crossGlassFace(run, ray, hit) {
  const { medium, wavelengthNm } = ray;
  const { beyond, cos: cos1 } = hit;
  const n1 = medium === AIR ? 1 : cauchyIndex(medium.glass, wavelengthNm);
  const n2 = beyond === AIR ? 1 : cauchyIndex(beyond.glass, wavelengthNm);
  // Snell's law, n1·sin θ1 = n2·sin θ2.
  const ratio = n1 / n2;
  const cos2Squared = 1 - ratio * ratio + ratio * ratio * cos1 * cos1;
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
    if (intensity * reflected >= cutOff) {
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
