// What a medium does to the run's current ray along a segment.
import { Streak } from "../emitters/Streak.js";
import { glowYield, transmittanceOver } from "../laws/matter.js";
import { isInBand } from "../laws/sheets.js";

function tintPerMm({ absorptionPerMm, absorbBandNm, fluorescent, emissionNm }, wavelengthNm) {
  if (fluorescent && wavelengthNm === emissionNm) return 0;
  return absorbBandNm === null || isInBand(absorbBandNm, wavelengthNm) ? absorptionPerMm : 0;
}

/** The ray must still be at the segment's start. */
export function crossMedium(run, lengthMm) {
  const { ray } = run;
  const { medium, wavelengthNm, intensity } = ray;
  const { props } = medium;
  const lossPerMm = tintPerMm(props, wavelengthNm);
  if (lossPerMm === 0 || lengthMm <= 0) return;
  const kept = transmittanceOver(lossPerMm, lengthMm);
  const lost = intensity * (1 - kept);
  const glow = props.fluorescent
    ? lost * glowYield(props.quantumYield, wavelengthNm, props.emissionNm)
    : 0;
  ray.dim(kept);
  run.power.absorbed += (lost - glow) * ray.weight;
  if (glow > 0) run.spread(new Streak(ray, glow, 1 - kept, lossPerMm));
}
