/** Light outside this band is drawn dashed: ultraviolet in lilac, infrared in dusty red. */
export const VISIBLE_NM = Object.freeze([380, 780]);

export const BAND = Object.freeze({ VISIBLE: 0, ULTRAVIOLET: 1, INFRARED: 2 });

export function bandOf(nm) {
  if (nm < VISIBLE_NM[0]) return BAND.ULTRAVIOLET;
  return nm > VISIBLE_NM[1] ? BAND.INFRARED : BAND.VISIBLE;
}

const ULTRAVIOLET = [196, 160, 255];
const INFRARED = [226, 116, 116];

// Hues follow the spectrum, but its ends stay bright, as a dim ray must mean a weak one.
// They are balanced so that an even spectrum adds up to white.
const SPECTRUM = [
  [380, 160, 70, 255],
  [410, 135, 60, 255],
  [435, 85, 75, 255],
  [460, 35, 120, 255],
  [485, 0, 210, 255],
  [510, 0, 255, 150],
  [535, 60, 255, 60],
  [560, 170, 255, 30],
  [578, 250, 240, 30],
  // The d line and sodium, in which most diagrams are drawn, must not pass for the accent's amber.
  [590, 255, 238, 40],
  [600, 255, 155, 25],
  [610, 255, 125, 25],
  [635, 255, 55, 40],
  [660, 245, 35, 40],
  [685, 215, 25, 45],
  [780, 180, 25, 45],
];

/** The colour of a wavelength on a dark ground, as [r, g, b] from 0 to 255. */
export function wavelengthRgb(nm) {
  if (nm < VISIBLE_NM[0]) return [...ULTRAVIOLET];
  if (nm > VISIBLE_NM[1]) return [...INFRARED];
  const next = SPECTRUM.findIndex(([stop], i) => i > 0 && stop >= nm);
  const [from, to] = [SPECTRUM[next - 1], SPECTRUM[next]];
  const t = (nm - from[0]) / (to[0] - from[0]);
  return [1, 2, 3].map((channel) => Math.round(from[channel] + t * (to[channel] - from[channel])));
}

/** A wavelength's colour in linear light, where colours add. */
export const linearRgb = (nm) => wavelengthRgb(nm).map((value) => (value / 255) ** 2);

// The eye takes a nearly even mixture for white.
const WHITE_ABOVE = 0.66;

export const isWhite = (leastChannel, peakChannel) => leastChannel >= WHITE_ABOVE * peakChannel;

/** The hue of a sum of linear colours at full brightness, as [r, g, b] from 0 to 255. */
export function hueOfSum(r, g, b) {
  const peak = Math.max(r, g, b);
  if (isWhite(Math.min(r, g, b), peak)) return [255, 255, 255];
  return [r, g, b].map((value) => Math.round(255 * Math.sqrt(value / peak)));
}

/** The hue of several wavelengths together, each with its weight (1 unless given). */
export function mixedRgb(wavelengthsNm, weights) {
  const sum = [0, 0, 0];
  wavelengthsNm.forEach((nm, i) => {
    linearRgb(nm).forEach((value, channel) => (sum[channel] += value * (weights?.[i] ?? 1)));
  });
  return hueOfSum(...sum);
}

const BRIGHTEST_ON_PAPER = 135;
const WHITE_ON_PAPER = [52, 58, 70];

function onPaper(rgb) {
  const luma = 0.21 * rgb[0] + 0.72 * rgb[1] + 0.07 * rgb[2];
  const dim = Math.min(1, BRIGHTEST_ON_PAPER / luma);
  const whiteness = (Math.min(...rgb) / Math.max(...rgb, 1)) ** 3;
  return rgb.map((value, i) => value * dim * (1 - whiteness) + WHITE_ON_PAPER[i] * whiteness);
}

/** Light of colour `rgb` as "#rrggbb". On a light ground white turns slate and yellow darkens. */
export function lightColor(rgb, colors) {
  const [r, g, b] = (colors.isDark ? rgb : onPaper(rgb)).map(Math.round);
  return `#${((1 << 24) | (r << 16) | (g << 8) | b).toString(16).slice(1)}`;
}
