import { isInBand } from "./sheets.js";

const SCATTERING_STATED_AT_NM = 550;
const ROTATION_STATED_AT_NM = 589;

/** The Beer–Lambert law: the part of the light that is left after a length of matter. */
export const transmittanceOver = (lossPerMm, lengthMm) => Math.exp(-lossPerMm * lengthMm);

/** Its inverse: the depth by which the part `lost` has gone. */
export const depthOfLoss = (lossPerMm, lost) => -Math.log1p(-lost) / lossPerMm;

/** The part of the absorbed power that a dye gives back: fewer photons, each with less energy. */
export const glowYield = (quantumYield, wavelengthNm, emissionNm) =>
  wavelengthNm < emissionNm ? (quantumYield * wavelengthNm) / emissionNm : 0;

/** What a medium's dye or tint absorbs for each millimetre. A dye is clear to its own light. */
export function dyeAbsorptionAt(props, wavelengthNm) {
  const { absorptionPerMm = 0, absorbBandNm = null, fluorescent, emissionNm } = props;
  if (fluorescent && wavelengthNm === emissionNm) return 0;
  return absorbBandNm === null || isInBand(absorbBandNm, wavelengthNm) ? absorptionPerMm : 0;
}

/** Rayleigh's law: what a haze scatters for each millimetre goes as 1/λ⁴. */
export const scatteringAt = ({ scatterPerMm = 0 }, wavelengthNm) =>
  scatterPerMm * (SCATTERING_STATED_AT_NM / wavelengthNm) ** 4;

/** Biot's law: the degrees by which polarization turns for each millimetre go as 1/λ². */
export const rotationAt = ({ rotationDegPerMm = 0 }, wavelengthNm) =>
  rotationDegPerMm * (ROTATION_STATED_AT_NM / wavelengthNm) ** 2;

/**
 * The angle within which the `part` of Rayleigh-scattered light leaves, from 0 to 2π. Of light with
 * the Stokes parameter s1, the s part scatters evenly and the p part as cos² θ.
 */
export function scatteringAngle(s1, part) {
  // Its integral is Kepler's equation in 2θ + π. Newton's method from mid-period always solves it.
  const unevenness = (1 + s1) / (3 - s1);
  const target = Math.PI * (4 * part + 1);
  let angle = Math.PI * (2 * Math.round(2 * part) + 1);
  for (let i = 0, step = 1; i < 40 && Math.abs(step) > 1e-10; i++) {
    step =
      (angle - unevenness * Math.sin(angle) - target) /
      Math.max(1e-9, 1 - unevenness * Math.cos(angle));
    angle -= step;
  }
  return (angle - Math.PI) / 2;
}
