// A face between two isotropic media. Most of a trace is spent here, so it has a short way of its
// own; crystals.js has the general one.
import { cauchyIndex } from "../../materials/index.js";
import { TRACE_LIMITS } from "../constants.js";
import { Fresnel, reflectedAmplitude } from "./fresnel.js";

const { sqrt } = Math;
const { cutOff } = TRACE_LIMITS;

const fresnel = new Fresnel();
const { reflection, transmission } = fresnel;

function reflectTotally(ray, hit, ratio, cos2Squared) {
  fresnel.s.near = ratio * hit.cos;
  fresnel.s.farSquared = cos2Squared;
  fresnel.p.near = hit.cos;
  fresnel.p.farSquared = ratio * ratio * cos2Squared;
  fresnel.solve(hit.isCoated);
  ray.bounce(hit);
  reflection.applyTo(ray);
}

export function crossGlassFace(run, hit) {
  const { ray } = run;
  const { wavelengthNm, s1 } = ray;
  const { beyond, cos: cos1 } = hit;
  // Snell's law, n1·sin θ1 = n2·sin θ2.
  const ratio =
    cauchyIndex(ray.medium.glass, wavelengthNm) / cauchyIndex(beyond.glass, wavelengthNm);
  const cos2Squared = 1 - ratio * ratio + ratio * ratio * cos1 * cos1;
  if (cos2Squared <= 0) {
    reflectTotally(ray, hit, ratio, cos2Squared);
    return;
  }
  const cos2 = sqrt(cos2Squared);

  let splits = false;
  if (!hit.isCoated) {
    const rs = reflectedAmplitude(ratio * cos1, cos2);
    const rp = reflectedAmplitude(cos1, ratio * cos2);
    const reflected = (ray.intensity * (rp * rp * (1 + s1) + rs * rs * (1 - s1))) / 2;
    splits = reflected >= cutOff;
    if (splits) {
      run.twin.copy(ray).bounce(hit);
      reflection.p = rp * rp;
      reflection.s = rs * rs;
      reflection.re = rp * rs;
      reflection.im = 0;
      reflection.applyTo(run.twin);
    } else {
      run.power.dropped += reflected * ray.weight;
    }
    transmission.p = 1 - rp * rp;
    transmission.s = 1 - rs * rs;
    transmission.re = sqrt(transmission.p * transmission.s);
    transmission.applyTo(ray);
  }

  const bend = cos2 - ratio * cos1;
  ray.dx = ratio * ray.dx + bend * hit.nx;
  ray.dy = ratio * ray.dy + bend * hit.ny;
  ray.medium = beyond;
  if (splits) run.keepBrighter();
}
