import { cauchyIndex } from "../../materials/index.js";
import { ENDED, TRACE_LIMITS } from "../constants.js";
import { crossCrystalFace } from "./crystals.js";
import { Fresnel } from "./fresnel.js";

const { sqrt } = Math;
const { cutOff } = TRACE_LIMITS;

const fresnel = new Fresnel();
const { s, p, reflection, transmission } = fresnel;

function crossGlassFace(run, hit) {
  const { ray } = run;
  const n1 = cauchyIndex(ray.medium.glass, ray.wavelengthNm);
  const n2 = cauchyIndex(hit.beyond.glass, ray.wavelengthNm);
  const ratio = n1 / n2;
  const cos1 = hit.cos;
  // Snell's law, n1·sin θ1 = n2·sin θ2.
  const cos2Squared = 1 - ratio * ratio + ratio * ratio * cos1 * cos1;

  s.near = ratio * cos1;
  s.farSquared = cos2Squared;
  p.near = cos1;
  p.farSquared = ratio * ratio * cos2Squared;
  fresnel.solve(hit.isCoated);

  if (cos2Squared <= 0) {
    ray.bounce(hit);
    reflection.applyTo(ray);
    return;
  }

  const reflected =
    (ray.intensity * (reflection.p * (1 + ray.s1) + reflection.s * (1 - ray.s1))) / 2;
  const branches = reflected >= cutOff;
  if (branches) {
    const twin = run.twin.copy(ray);
    twin.bounce(hit);
    reflection.applyTo(twin);
  } else {
    run.power.dropped += reflected * ray.weight;
  }

  const bend = sqrt(cos2Squared) - ratio * cos1;
  ray.dx = ratio * ray.dx + bend * hit.nx;
  ray.dy = ratio * ray.dy + bend * hit.ny;
  ray.medium = hit.beyond;
  transmission.applyTo(ray);
  if (branches) run.keepBrighter();
}

export function meetBody(run, hit) {
  if (hit.surface.isRim) {
    run.absorb(run.ray, 0);
    return ENDED.ABSORBED;
  }
  if (run.ray.medium.crystal === null && hit.beyond.crystal === null) crossGlassFace(run, hit);
  else crossCrystalFace(run, hit);
  return ENDED.FACE;
}
