// The board's shapes as a photocopier can keep them: dark, and with a kind of line for each colour.
import { groupBy, nearest } from "../basics/index.js";
import {
  lightColor,
  nameWavelengths,
  PALETTES,
  VISIBLE_NM,
  wavelengthRgb,
} from "../drawing/index.js";
import { t } from "../text/index.js";

/** Each colour, by the wavelength that it stays under. */
const COLOURS_UNDER_NM = {
  ultraviolet: VISIBLE_NM[0],
  violet: 445,
  blue: 495,
  green: 570,
  yellow: 595,
  orange: 620,
  red: VISIBLE_NM[1] + 1,
  infrared: Infinity,
};

// None is the short, even dash of a virtual ray or a normal.
// prettier-ignore
const DASHES = [
  undefined, [14, 3.5], [1.6, 2.4], [12, 2.5, 2, 2.5], [7, 2.5], [12, 2.5, 2, 2.5, 2, 2.5],
  [28, 3.5], [2, 2, 2, 7],
];

const DARKENING = 0.7;
const MIXED_WIDTH = 1.7;
// Rays are drawn in a few steps of each channel, so their colours are only near the spectrum's.
const SAME_COLOUR_WITHIN = 60;

/**
 * @typedef {object} Ink  How one colour of light is drawn and named.
 * @property {string} name
 * @property {number[][]} rgbs  the screen colours that it stands for
 * @property {{stroke: string, dash?: number[]}} style
 * @property {number} weight  how many times as wide as on the board it is
 */

const darkened = (rgb) =>
  lightColor(
    channelsOf(lightColor(rgb, PALETTES.light)).map((value) => value * DARKENING),
    PALETTES.dark,
  );

const channelsOf = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

export function colourNameOf(nm) {
  const id = Object.keys(COLOURS_UNDER_NM).find((colour) => nm < COLOURS_UNDER_NM[colour]);
  return t(`worksheet:colours.${id}`);
}

/** An Ink for each colour in a trace, from red to violet; and with several, a first for mixtures. */
export function inksOf({ wavelengthNm }) {
  const all = Array.from(new Set(wavelengthNm.map(Math.round))).sort((a, b) => b - a);
  const inks = Array.from(groupBy(all, colourNameOf), ([colour, wavelengthsNm], i) => ({
    name: t("worksheet:key.entry", {
      colour,
      wavelengths: nameWavelengths(wavelengthsNm),
    }),
    rgbs: wavelengthsNm.map(wavelengthRgb),
    style: { stroke: darkened(wavelengthRgb(wavelengthsNm[0])), dash: DASHES[i] },
    weight: 1,
  }));
  const mixed = {
    name: t("worksheet:key.mixed"),
    rgbs: [],
    style: { stroke: PALETTES.light.ink },
    weight: MIXED_WIDTH,
  };
  return inks.length > 1 ? [mixed, ...inks] : inks;
}

function inkFor(rgb, inks) {
  const gapTo = (other) => Math.hypot(...other.map((value, i) => value - rgb[i]));
  return nearest(inks, ({ rgbs }) => Math.min(...rgbs.map(gapTo)), SAME_COLOUR_WITHIN) ?? inks[0];
}

/** Red or blue fringes would print nearly as black as the gaps between them. */
function paled(hex) {
  const rgb = channelsOf(hex);
  return lightColor(
    rgb.map((value) => 0.72 * Math.max(...rgb) + 0.22 * value),
    PALETTES.dark,
  );
}

/** A drawing's `shapes` in those inks, and the `key` of the ones that it uses. */
export function inked(drawn, inks) {
  const used = new Set();
  const shapes = drawn.map(({ sheen, rgb, ...shape }) => {
    if (shape.isPattern) return { ...shape, fill: paled(shape.fill) };
    if (sheen) return { ...shape, fillOpacity: (shape.fillOpacity ?? 1) / 2 };
    if (!rgb) return shape;
    const ink = inkFor(rgb, inks);
    if (shape.fill) return { ...shape, fill: ink.style.stroke };
    used.add(ink);
    const unit = shape.matrix?.[0] ?? 1;
    return {
      ...shape,
      stroke: ink.style.stroke,
      strokeWidth: shape.strokeWidth * ink.weight,
      dash: ink.style.dash?.map((length) => length / unit),
      cap: "butt",
    };
  });
  return { shapes, key: inks.length > 1 ? inks.filter((ink) => used.has(ink)) : [] };
}
