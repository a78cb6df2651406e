import { clamp, memoized, sumOf } from "../../basics/index.js";
import { linearRgb, VISIBLE_NM } from "../../drawing/index.js";

// The rays' colours turn sharply at a few wavelengths, which a spread spectrum would show as bands.
const BLEND_NM = [-12, -6, 0, 6, 12];
// A wavelength is as bright as the mean of these for its red, green and blue, which keeps white from looking pink.
const BALANCE = [0.93, 1, 1.14];

const meanOf = (colours) =>
  BALANCE.map((_, channel) => sumOf(colours, (rgb) => rgb[channel]) / colours.length);

function blended(nm) {
  const isVisible = nm === clamp(nm, ...VISIBLE_NM);
  const near = isVisible ? BLEND_NM.map((offset) => clamp(nm + offset, ...VISIBLE_NM)) : [nm];
  const rgb = meanOf(near.map(linearRgb));
  const gain = sumOf(rgb.map((value, channel) => value * BALANCE[channel])) / sumOf(rgb);
  return rgb.map((value) => gain * value);
}

/** The colour, in linear light, of an even mixture of wavelengths. */
export const glowRgb = memoized((wavelengthsNm) => meanOf(wavelengthsNm.map(blended)));
