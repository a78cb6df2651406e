import { bandOf, hueOfSum, isWhite, linearRgb } from "../colour.js";

const HUE_STEPS = 15;
const PALE_ABOVE = 0.1;
const WHITE = 0xfff;
const COARSE_HUE = 5;
const MOST_LIGHTS_KEPT = 2000;

const { max, min, round, sqrt } = Math;

/** A hue in four bits a channel. Pale mixtures are many and look alike, so they get coarser steps. */
function hueOf(r, g, b) {
  const peak = max(r, g, b);
  const least = min(r, g, b);
  if (isWhite(least, peak)) return WHITE;
  const stride = least > PALE_ABOVE * peak ? 3 : 1;
  const scale = (HUE_STEPS * HUE_STEPS) / (stride * stride * peak);
  const code =
    ((sqrt(r * scale) + 0.5) << 8) | ((sqrt(g * scale) + 0.5) << 4) | (sqrt(b * scale) + 0.5);
  return stride * code;
}

/** The colour of a stroke: in linear light, where colours add, and as the hue in which it is drawn. */
export const createLight = (r, g, b, band) => ({ r, g, b, band, hue: hueOf(r, g, b) });

const lights = new Map();

export function lightOfWavelength(nm) {
  let light = lights.get(nm);
  if (light) return light;
  if (lights.size === MOST_LIGHTS_KEPT) lights.clear();
  lights.set(nm, (light = createLight(...linearRgb(nm), bandOf(nm))));
  return light;
}

export const rgbOfHue = (hue) => hueOfSum((hue >> 8) ** 2, ((hue >> 4) & 15) ** 2, (hue & 15) ** 2);

export function coarseHue(hue) {
  const coarse = (shift) => (COARSE_HUE * round(((hue >> shift) & 15) / COARSE_HUE)) << shift;
  return coarse(8) | coarse(4) | coarse(0);
}
