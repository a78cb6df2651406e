/** The Beer–Lambert law: the part of the light that is left after a length of matter. */
export const transmittanceOver = (lossPerMm, lengthMm) => Math.exp(-lossPerMm * lengthMm);

/** Its inverse: the depth by which the part `lost` has gone. */
export const depthOfLoss = (lossPerMm, lost) => -Math.log1p(-lost) / lossPerMm;

/** The part of the absorbed power that a dye gives back: fewer photons, each with less energy. */
export const glowYield = (quantumYield, wavelengthNm, emissionNm) =>
  wavelengthNm < emissionNm ? (quantumYield * wavelengthNm) / emissionNm : 0;
