import { TRACE_LIMITS } from "../constants.js";

export const isInBand = (bandNm, wavelengthNm) =>
  wavelengthNm >= bandNm[0] && wavelengthNm <= bandNm[1];

function absorbsAt({ absorbBandNm, fluorescent, emissionNm }, wavelengthNm) {
  if (fluorescent && wavelengthNm === emissionNm) return false;
  return absorbBandNm === null || isInBand(absorbBandNm, wavelengthNm);
}

/** The part of the absorbed power that a dye gives back: fewer photons, each with less energy. */
export function glowYield({ fluorescent, emissionNm, quantumYield }, wavelengthNm) {
  return fluorescent && wavelengthNm < emissionNm ? (quantumYield * wavelengthNm) / emissionNm : 0;
}

/** Beer–Lambert along the segment just logged, which is left waiting to glow if it is in a dye. */
export function attenuate(run, segment, hit) {
  const { ray, power } = run;
  const { props } = ray.medium;
  if (hit.distance <= 0 || !absorbsAt(props, ray.wavelengthNm)) return;
  const left = ray.intensity * Math.exp(-props.absorptionPerMm * hit.distance);
  const lost = ray.intensity - left;
  const glow = lost * glowYield(props, ray.wavelengthNm);
  ray.intensity = left;
  run.log.endShare[segment] = left * ray.weight;
  power.absorbed += (lost - glow) * ray.weight;
  if (glow >= TRACE_LIMITS.cutOff) run.fans.addGlow(segment, glow);
  else power.dropped += glow * ray.weight;
}
