// What a medium does to the run's current ray along a segment.
import { BEGAN, WAVE } from "../constants.js";
import { Streak } from "../emitters/Streak.js";
import { glowYield, transmittanceOver } from "../laws/matter.js";
import { retardWaves } from "./crystals.js";
import { turnPolarization } from "./polarization.js";

function attenuate(run, ray, { lossPerMm, dyePerMm, scatterPerMm }, lengthMm, points) {
  const { fluorescent, quantumYield, emissionNm } = ray.medium.props;
  const kept = transmittanceOver(lossPerMm, lengthMm);
  const lost = ray.intensity * (1 - kept);
  const dyeYield = fluorescent ? glowYield(quantumYield, ray.wavelengthNm, emissionNm) : 0;
  const glow = lost * (dyePerMm / lossPerMm) * dyeYield;
  const scattered = lost * (scatterPerMm / lossPerMm);
  ray.dim(kept);
  run.power.absorbed += (lost - glow - scattered) * ray.weight;
  if (glow + scattered === 0) return;
  const way = { lost: 1 - kept, lossPerMm, lengthMm, points };
  if (glow > 0) run.spread(new Streak(BEGAN.FLUORESCED, ray, glow, way));
  if (scattered > 0) run.spread(new Streak(BEGAN.SCATTERED, ray, scattered, way));
}

/** What a length of its medium does to a ray's polarization. */
export function turnAlong(ray, lengthMm, coherenceMm) {
  const { matter, crystal } = ray.medium;
  if (crystal === null) {
    const turnDeg = matter.at(ray.wavelengthNm).rotationDegPerMm * lengthMm;
    if (turnDeg !== 0) turnPolarization(ray, 0, 0, 1, 2 * turnDeg);
  } else if (ray.wave === WAVE.ISOTROPIC) {
    retardWaves(ray, lengthMm, coherenceMm);
  }
}

/** The ray must still be at the segment's start. A curved segment goes on through the `points`. */
export function crossMedium(run, lengthMm, points = null) {
  const { ray, scene } = run;
  if (lengthMm <= 0) return;
  const figures = ray.medium.matter.at(ray.wavelengthNm);
  if (figures.lossPerMm > 0) attenuate(run, ray, figures, lengthMm, points);
  if (figures.rotationDegPerMm !== 0 || ray.medium.crystal !== null)
    turnAlong(ray, lengthMm, scene.coherenceOf(ray));
}
