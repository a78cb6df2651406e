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
