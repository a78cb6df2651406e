import { filmAmplitudes, isInBand, scatteringAt } from "../../engine/index.js";
import { WHITE_LIGHT_NM } from "../../materials/index.js";
import { lightColor, mixedRgb, wavelengthRgb } from "../colour.js";

const FAINTEST_FILM = 0.005;

function tintOf(wavelengthsNm, colors) {
  const isNeutral = wavelengthsNm.length === 0 || wavelengthsNm.length === WHITE_LIGHT_NM.length;
  return isNeutral ? colors.smoke : lightColor(mixedRgb(wavelengthsNm), colors);
}

/** The colour of the part of white light that lies in a band. */
function tintInside(band, colors) {
  const inside = WHITE_LIGHT_NM.filter((nm) => isInBand(band, nm));
  if (inside.length > 0) return tintOf(inside, colors);
  return lightColor(wavelengthRgb((band[0] + band[1]) / 2), colors);
}

/** The colour of white light without a band. */
export const tintOutside = (band, colors) =>
  tintOf(
    WHITE_LIGHT_NM.filter((nm) => !isInBand(band, nm)),
    colors,
  );

/** The colour that a filter passes or a mirror reflects. */
export const tintSelected = (band, isInverted, colors) =>
  (isInverted ? tintOutside : tintInside)(band, colors);

/** The colour of the white light that a film in air reflects straight back. */
export function filmTint({ filmNm, filmIndex }, colors) {
  const reflectances = WHITE_LIGHT_NM.map((nm) => {
    const { rRe, rIm } = filmAmplitudes(1, filmIndex ** 2, 1, (2 * Math.PI * filmNm) / nm);
    return rRe * rRe + rIm * rIm;
  });
  const isDark = Math.max(...reflectances) < FAINTEST_FILM;
  return isDark ? colors.smoke : lightColor(mixedRgb(WHITE_LIGHT_NM, reflectances), colors);
}

/** The colour of the white light that a haze scatters, which is the sky's. */
export const hazeTint = (colors) =>
  lightColor(
    mixedRgb(
      WHITE_LIGHT_NM,
      WHITE_LIGHT_NM.map((nm) => scatteringAt({ scatterPerMm: 1 }, nm)),
    ),
    colors,
  );
