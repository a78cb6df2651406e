/**
 * An ideal lens, tan θ′ = tan θ − height/f: the new sideways part of a direction whose part along
 * the axis is `onward`. The result is not of unit length.
 */
export const idealLensSideways = (sideways, onward, heightMm, focalMm) =>
  sideways - (onward * heightMm) / focalMm;

export const isInBand = (bandNm, wavelengthNm) =>
  wavelengthNm >= bandNm[0] && wavelengthNm <= bandNm[1];

/**
 * The path, in its medium, that an ideal lens adds at a height, so that a parallel bundle reaches
 * its focus in step. The ray comes at θ to the axis and leaves at θ′.
 */
export const idealLensPathMm = (focalMm, heightMm, sinBefore, cosBefore, cosAfter) =>
  focalMm / cosBefore - focalMm / cosAfter - heightMm * sinBefore;

/** Whether a filter passes, or a mirror reflects, a wavelength. A null band selects them all. */
export const isSelected = (bandNm, isInverted, wavelengthNm) =>
  bandNm === null || isInBand(bandNm, wavelengthNm) !== isInverted;

/** An ideal mirror that is concave on one side is convex on the other. */
export const mirrorFocalMm = (curvatureMm, isFromBehind) =>
  (isFromBehind ? curvatureMm : -curvatureMm) / 2;

/**
 * The sine of the angle at which a rough mirror sends on the `part`, 0 to 1, of a ray. At a roughness
 * of 1 all sines are equally bright, which is Lambert's cosine law.
 */
export const roughSine = (sine, roughness, part) =>
  (1 - roughness) * sine + roughness * (2 * part - 1);
