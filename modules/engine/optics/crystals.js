// With a crystal's optic axis in the board or square to it, s and p never mix: each is one of its
// two waves, and goes its own way by its own index surface.
import { WAVE } from "../constants.js";
import { MM_PER_NM, visibilityAt } from "../laws/waves.js";
import { ONLY_P, ONLY_S, turnPolarization } from "./polarization.js";

const { EXTRAORDINARY, ISOTROPIC, ORDINARY } = WAVE;

const SAME_WAY = 1e-9;
// Optical activity that is weaker than this beside the birefringence moves under 0.5% of the light.
const LEAST_ACTIVITY = 0.07;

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

/** For each millimetre along a ray, the degrees by which the s wave falls behind the p wave. */
function linearDelayDeg(ray) {
  const { crystal } = ray.medium;
  return (360 * (crystal.sIndex - indexAlong(crystal, true, ray))) / (ray.wavelengthNm * MM_PER_NM);
}

/** The same between the two circular polarizations, which is greatest along the optic axis. */
function circularDelayDeg({ medium, wavelengthNm, dx, dy }) {
  const { axisX, axisY, isActive } = medium.crystal;
  if (!isActive) return 0;
  return 2 * medium.matter.at(wavelengthNm).rotationDegPerMm * (dx * axisX + dy * axisY) ** 2;
}

/** Near its axis, an optically active crystal turns s into p, so they cannot be traced apart. */
const mixesWaves = (ray) =>
  ray.medium.crystal.isActive &&
  Math.abs(circularDelayDeg(ray)) > LEAST_ACTIVITY * Math.abs(linearDelayDeg(ray));

/** What a length of crystal does to two waves in one ray: it is a wave plate, a rotator, or both. */
export function retardWaves(ray, lengthMm, coherenceMm) {
  const linear = linearDelayDeg(ray) * lengthMm;
  const circular = circularDelayDeg(ray) * lengthMm;
  const delayDeg = Math.hypot(linear, circular);
  if (delayDeg === 0) return;
  turnPolarization(ray, linear / delayDeg, 0, circular / delayDeg, delayDeg);
  // The ray's path is the ordinary wave's, and not the mean of the two.
  ray.delay(((goesAsP(ray) ? linear : -linear) * Math.PI) / 360);
  if (mixesWaves(ray)) return;
  const visibility = visibilityAt((linear / 360) * ray.wavelengthNm * MM_PER_NM, coherenceMm);
  ray.s2 *= visibility;
  ray.s3 *= visibility;
}

/** Makes `ray` the s wave, and its copy `other` the p wave. */
function separate(run, ray, other) {
  ONLY_S.applyTo(ray);
  ONLY_P.applyTo(other);
  ray.wave = waveIn(ray.medium, false);
  other.wave = waveIn(ray.medium, true);
}

/** Parts a ray in a crystal into two waves that keep its direction. It becomes the brighter. */
export function startInCrystal(run, ray) {
  if (mixesWaves(ray)) return;
  const other = run.otherWave.copy(ray);
  separate(run, ray, other);
  run.keepBrighterOf(ray, other);
}

/** Whether the two waves of one ray would leave the surface that it has hit by different ways. */
export function wavesPartAt({ waves }, ray, hit) {
  const ofS = waves.set(ray.medium, false, ray, hit).tangentialOf(ray);
  return Math.abs(waves.set(ray.medium, true, ray, hit).tangentialOf(ray) - ofS) > SAME_WAY;
}

/** Light with no phase of its own keeps the phase between its waves only while they are one ray. */
const travelAsOne = (run, s, p) =>
  mixesWaves(s) ||
  (run.joinsWaves && (s.s2 !== 0 || s.s3 !== 0) && Math.abs(s.dx * p.dy - s.dy * p.dx) < SAME_WAY);

/** Aims light that leaves a surface into a crystal. `ray` becomes the brighter of its two waves. */
export function partIntoWaves(run, ray, hit, tangential, side) {
  const { waves } = run;
  const other = run.otherWave.copy(ray);
  const hasS = waves.set(ray.medium, false, ray, hit).aim(ray, tangential, side);
  const hasP = waves.set(ray.medium, true, ray, hit).aim(other, tangential, side);
  ray.wave = ISOTROPIC;
  if (hasS && hasP && travelAsOne(run, ray, other)) return;
  separate(run, ray, other);
  if (!hasS) run.absorb(ray, 0);
  if (!hasP) run.absorb(other, 0);
  run.keepBrighterOf(ray, other);
}
