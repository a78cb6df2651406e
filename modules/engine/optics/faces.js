// A face between any two media. With a crystal's optic axis in the board or square to it, s and p
// never mix: each is one of its two waves, and crosses a face by its own index surface.
import { WAVE } from "../constants.js";
import { Fresnel } from "./fresnel.js";
import { BACK, IndexSurface, ONWARD } from "./IndexSurface.js";
import { BOTH, ONLY_P, ONLY_S } from "./polarization.js";
import { Ray } from "./Ray.js";

const { max, sqrt } = Math;

const fresnel = new Fresnel();
const waves = new IndexSurface();
const farWaves = new IndexSurface();
const unparted = new Ray();

export function waveOf({ medium, s1 }) {
  return s1 > 0 === medium.crystal.axisOutOfPlane ? WAVE.ORDINARY : WAVE.EXTRAORDINARY;
}

function setSides(amplitude, isP, ray, hit, tangential) {
  amplitude.near = sqrt(max(0, waves.set(ray.medium, isP, ray, hit).fieldRatioSquared(tangential)));
  amplitude.farSquared = waves.set(hit.beyond, isP, ray, hit).fieldRatioSquared(tangential);
}

/** Fresnel's equations between any two media. The result holds until the next call. */
export function solveAnyFace(ray, hit, tangential) {
  setSides(fresnel.s, false, ray, hit, tangential);
  setSides(fresnel.p, true, ray, hit, tangential);
  fresnel.solve(hit.isCoated);
  return fresnel;
}

/** Reflects a ray in any medium. An extraordinary ray's two angles are not equal. */
export function reflect(ray, hit) {
  if (ray.medium.crystal === null) {
    ray.bounce(hit);
    return;
  }
  const tangential = waves.setFor(ray, hit).tangentialOf(ray);
  ray.bounce(hit);
  waves.aim(ray, tangential, BACK);
}

function sendWave(run, only, hit, tangential) {
  const wave = run.twin.copy(unparted);
  only.applyTo(wave);
  if (wave.intensity === 0) return;
  if (hit === null || waves.setFor(wave, hit).aim(wave, tangential, ONWARD)) run.keepBrighter();
  else run.absorb(wave, 0);
}

function sendWaves(run, hit, tangential) {
  sendWave(run, ONLY_S, hit, tangential);
  sendWave(run, ONLY_P, hit, tangential);
}

/**
 * Parts the current ray, which is in a crystal, into the two waves. They go on from a sheet with
 * the given tangential wave vector; with no `hit`, both keep the ray's direction.
 */
export function partIntoWaves(run, hit, tangential) {
  unparted.copy(run.ray);
  run.ray.intensity = 0;
  sendWaves(run, hit, tangential);
}

/** Light in a crystal is a single wave, so only its own polarization's equation is needed. */
export function leaveCrystal(run, ray, hit) {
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
  run.keepBrighter();
}

/** From an isotropic medium, for light of any polarization. */
export function crossAnyFace(run, ray, hit) {
  const tangential = waves.setFor(ray, hit).tangentialOf(ray);
  const { reflection, transmission } = solveAnyFace(ray, hit, tangential);
  transmission.applyTo(unparted.copy(ray));
  unparted.medium = hit.beyond;
  ray.bounce(hit);
  reflection.applyTo(ray);
  if (hit.beyond.crystal === null) sendWave(run, BOTH, hit, tangential);
  else sendWaves(run, hit, tangential);
}
