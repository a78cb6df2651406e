import { WHITE_LIGHT_NM } from "../../materials/index.js";
import { lightColor, mixedRgb, wavelengthRgb } from "../colour.js";

const isInside = (nm, [from, to]) => nm >= from && nm <= to;

function tintOf(wavelengthsNm, colors) {
  const isNeutral = wavelengthsNm.length === 0 || wavelengthsNm.length === WHITE_LIGHT_NM.length;
  return isNeutral ? colors.smoke : lightColor(mixedRgb(wavelengthsNm), colors);
}

/** The colour of the part of white light that lies in a band. */
export function tintInside(band, colors) {
  const inside = WHITE_LIGHT_NM.filter((nm) => isInside(nm, band));
  if (inside.length > 0) return tintOf(inside, colors);
  return lightColor(wavelengthRgb((band[0] + band[1]) / 2), colors);
}

/** The colour of white light without a band. */
export const tintOutside = (band, colors) =>
  tintOf(
    WHITE_LIGHT_NM.filter((nm) => !isInside(nm, band)),
    colors,
  );
