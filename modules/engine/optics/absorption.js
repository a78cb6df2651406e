import { TRACE_LIMITS } from "../constants.js";

export const isInBand = (bandNm, wavelengthNm) =>
  wavelengthNm >= bandNm[0] && wavelengthNm <= bandNm[1];

function absorbsAt({ absorbBandNm, fluorescent, emissionNm }, wavelengthNm) {
  if (fluorescent && wavelengthNm === emissionNm) return false;
  return absorbBandNm === null || isInBand(absorbBandNm, wavelengthNm);
}

/** The part of the absorbed power that a dye gives back: fewer photons, each with less energy. */
function glowYield({ fluorescent, emissionNm, quantumYield }, wavelengthNm) {
  return fluorescent && wavelengthNm < emissionNm ? (quantumYield * wavelengthNm) / emissionNm : 0;
}

/** The Beer–Lambert law: the part of a ray that is left at the end of its segment. */
export function transmittanceTo({ distance }, { medium: { props }, wavelengthNm }) {
  const absorbs = distance > 0 && absorbsAt(props, wavelengthNm);
  return absorbs ? Math.exp(-props.absorptionPerMm * distance) : 1;
}

/** Takes from the current ray what its segment absorbs, and leaves a dye's part waiting to glow. */
export function attenuate({ ray, power, fans }, transmittance) {
  const lost = ray.intensity * (1 - transmittance);
  const glow = lost * glowYield(ray.medium.props, ray.wavelengthNm);
  ray.intensity *= transmittance;
  power.absorbed += (lost - glow) * ray.weight;
  if (glow >= TRACE_LIMITS.cutOff) fans.addGlow(ray, glow, 1 - transmittance);
  else power.dropped += glow * ray.weight;
}
