// With a crystal's optic axis in the board or square to it, s and p never mix: each is one of its
// two waves, and goes its own way by its own index surface.
import { WAVE } from "../constants.js";
import { ONLY_P, ONLY_S } from "./polarization.js";

const { EXTRAORDINARY, ISOTROPIC, ORDINARY } = WAVE;

export function waveIn({ crystal }, isP) {
  if (crystal === null) return ISOTROPIC;
  return isP === crystal.axisOutOfPlane ? ORDINARY : EXTRAORDINARY;
}

/** Whether a ray in a crystal is its p wave. Two waves in one ray go the ordinary one's way. */
export const goesAsP = ({ medium, wave }) =>
  medium.crystal.axisOutOfPlane !== (wave === EXTRAORDINARY);

/** The optical path of a wave for each millimetre that its energy flows along a direction. */
export function indexAlong(crystal, isP, { dx, dy }) {
  if (!isP) return crystal.sIndex;
  const along = crystal.pIndexAlongAxis * (dx * crystal.axisX + dy * crystal.axisY);
  const across = crystal.pIndexAcrossAxis * (dy * crystal.axisX - dx * crystal.axisY);
  return Math.sqrt(along * along + across * across);
}

/** The part of the p wave's vector that points to the left of its ray, which is its walk-off. */
export function waveVectorAside(crystal, direction) {
  const { axisX, axisY, pIndexAlongAxis, pIndexAcrossAxis } = crystal;
  const { dx, dy } = direction;
  const skew = (dx * axisX + dy * axisY) * (dy * axisX - dx * axisY);
  return (
    ((pIndexAcrossAxis ** 2 - pIndexAlongAxis ** 2) * skew) / indexAlong(crystal, true, direction)
  );
}

/** Makes `ray` the s wave, and its copy `other` the p wave. */
function separate(run, ray, other) {
  ONLY_S.applyTo(ray);
  ONLY_P.applyTo(other);
  ray.wave = waveIn(ray.medium, false);
  other.wave = waveIn(ray.medium, true);
}

/** Light that starts in a crystal: both waves keep its direction. */
export function startInCrystal(run, ray) {
  const other = run.otherWave.copy(ray);
  separate(run, ray, other);
  run.keepBrighterOf(ray, other);
}

/** Aims light that leaves a surface into a crystal. `ray` becomes the brighter of its two waves. */
export function partIntoWaves(run, ray, hit, tangential, side) {
  const { waves } = run;
  const other = run.otherWave.copy(ray);
  const hasS = waves.set(ray.medium, false, ray, hit).aim(ray, tangential, side);
  const hasP = waves.set(ray.medium, true, ray, hit).aim(other, tangential, side);
  separate(run, ray, other);
  if (!hasS) run.absorb(ray, 0);
  if (!hasP) run.absorb(other, 0);
  run.keepBrighterOf(ray, other);
}
