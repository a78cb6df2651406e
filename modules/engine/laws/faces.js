// Snell's and Fresnel's laws. `ratio` is n1/n2, and cosines are of angles from the normal.

/** Snell's law, n1·sin θ1 = n2·sin θ2, as cos² θ2. It is negative past the critical angle. */
export const refractedCosSquared = (ratio, cos1) => 1 - ratio * ratio + ratio * ratio * cos1 * cos1;

/** From the continuity of the tangential fields. A side's term is n·cos θ for s, cos θ / n for p. */
export const reflectedAmplitude = (near, far) => (near - far) / (near + far);

/** The part of unpolarized light that a bare face reflects, short of the critical angle. */
export function faceReflectance(ratio, cos1, cos2) {
  const rp = reflectedAmplitude(cos1, ratio * cos2);
  const rs = reflectedAmplitude(ratio * cos1, cos2);
  return (rp * rp + rs * rs) / 2;
}
