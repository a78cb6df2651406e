// A face between any two media, for light of any polarization.
import { WAVE } from "../constants.js";
import { partIntoWaves, waveIn } from "./crystals.js";
import { BACK, ONWARD } from "./IndexSurface.js";

const { max, sqrt } = Math;

function setSides(amplitude, isP, waves, ray, hit, tangential) {
  amplitude.near = sqrt(max(0, waves.set(ray.medium, isP, ray, hit).fieldRatioSquared(tangential)));
  amplitude.farSquared = waves.set(hit.beyond, isP, ray, hit).fieldRatioSquared(tangential);
}

/** Fresnel's equations between any two media, solved in the caller's `fresnel`. */
export function solveAnyFace({ fresnel, waves }, ray, hit, tangential) {
  setSides(fresnel.s, false, waves, ray, hit, tangential);
  setSides(fresnel.p, true, waves, ray, hit, tangential);
  if (hit.film === null) fresnel.solve(hit.isCoated);
  else fresnel.solveFilm(hit.film, tangential, ray.wavelengthNm);
  return fresnel;
}

/** Aims a ray that leaves a surface ONWARD or BACK, in whatever medium it is now. */
function leaveSurface(run, ray, hit, tangential, side) {
  if (ray.medium.crystal !== null) {
    partIntoWaves(run, ray, hit, tangential, side);
  } else {
    ray.wave = WAVE.ISOTROPIC;
    if (!run.waves.setFor(ray, hit).aim(ray, tangential, side)) run.absorb(ray, 0);
  }
}

/** Reflects a ray in any medium. An extraordinary ray's two angles are not equal. */
export function reflect(run, ray, hit, response) {
  const isInCrystal = ray.medium.crystal !== null;
  const tangential = isInCrystal ? run.waves.setFor(ray, hit).tangentialOf(ray) : 0;
  ray.bounce(hit);
  response.applyTo(ray);
  if (isInCrystal) partIntoWaves(run, ray, hit, tangential, BACK);
}

/** The short way for one of a crystal's waves, with no phase: only its own equation is needed. */
export function leaveCrystal(run, ray, hit) {
  const { waves, farWaves, fresnel } = run;
  const isP = ray.s1 > 0;
  const tangential = waves.setFor(ray, hit).tangentialOf(ray);
  farWaves.set(hit.beyond, isP, ray, hit);
  const onward = run.twin.copy(ray);
  ray.bounce(hit);
  waves.aim(ray, tangential, BACK);
  if (!farWaves.aim(onward, tangential, ONWARD)) return;

  const amplitude = isP ? fresnel.p : fresnel.s;
  amplitude.near = sqrt(max(0, waves.fieldRatioSquared(tangential)));
  amplitude.farSquared = farWaves.fieldRatioSquared(tangential);
  amplitude.solve(hit.isCoated);
  ray.intensity *= amplitude.reflectance;
  onward.intensity *= 1 - amplitude.reflectance;
  onward.medium = hit.beyond;
  onward.wave = waveIn(hit.beyond, isP);
  run.keepBrighter();
}

export function crossAnyFace(run, ray, hit) {
  const tangential = run.waves.setFor(ray, hit).tangentialOf(ray);
  const { reflection, transmission } = solveAnyFace(run, ray, hit, tangential);
  const onward = run.twin.copy(ray);
  reflect(run, ray, hit, reflection);
  transmission.applyTo(onward);
  if (onward.intensity === 0) return;
  onward.medium = hit.beyond;
  leaveSurface(run, onward, hit, tangential, ONWARD);
  run.keepBrighter();
}
