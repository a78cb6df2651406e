// Sets of props that go by a name, as `{id: props}`. Presets and the inspector both pick from them.

import {
  CRYSTALS,
  DYES,
  GLASSES,
  LAMP_LINES_NM,
  madeOf,
  SMOOTH_WHITE_NM,
  WHITE_LIGHT_NM,
} from "../materials/index.js";
import { KINDS } from "../kinds/index.js";

const byId = (entries, propsOf) =>
  Object.fromEntries(entries.map((entry) => [entry.id, propsOf(entry)]));

export const NAMED_GLASSES = byId(GLASSES, ({ id }) => madeOf(id));

export const NAMED_CRYSTALS = byId(CRYSTALS, ({ no, ne, rotationDegPerMm = 0 }) => ({
  ordinaryN: no,
  extraordinaryN: ne,
  rotationDegPerMm,
}));

// The catalog gives only a dye's peaks. Its band reaches further to the blue, as real ones do.
const dyeProps = ({ absorptionPeakNm, emissionPeakNm, quantumYield }) => ({
  fluorescent: true,
  emissionNm: emissionPeakNm,
  quantumYield,
  absorbBandNm: [absorptionPeakNm - 60, Math.min(absorptionPeakNm + 35, emissionPeakNm - 5)].map(
    Math.round,
  ),
});

export const NAMED_DYES = { none: { fluorescent: false }, ...byId(DYES, dyeProps) };

export const NAMED_LIGHTS = {
  white: { wavelengthsNm: WHITE_LIGHT_NM },
  primaries: { wavelengthsNm: [460, 532, 635] },
  red: { wavelengthsNm: [635] },
  yellow: { wavelengthsNm: [580] },
  green: { wavelengthsNm: [532] },
  blue: { wavelengthsNm: [460] },
  violet: { wavelengthsNm: [405] },
  ultraviolet: { wavelengthsNm: [365] },
  smoothWhite: { wavelengthsNm: SMOOTH_WHITE_NM },
  sodium: { wavelengthsNm: LAMP_LINES_NM.sodium },
  mercury: { wavelengthsNm: LAMP_LINES_NM.mercury },
  hydrogen: { wavelengthsNm: LAMP_LINES_NM.hydrogen },
};

// Each secondary colour is two primaries, so two secondary filters pass the one that they share.
const COLOUR_BANDS = [
  { id: "red", bandNm: [600, 780] },
  { id: "yellow", bandNm: [500, 780] },
  { id: "green", bandNm: [500, 570] },
  { id: "cyan", bandNm: [380, 570] },
  { id: "blue", bandNm: [380, 495] },
  { id: "magenta", bandNm: [496, 599], invertBand: true },
];

const coloursIn = (name) =>
  byId(COLOUR_BANDS, ({ bandNm, invertBand = false }) => ({ [name]: bandNm, invertBand }));

export const NAMED_BANDS = {
  clear: { passBandNm: KINDS.filter.fields.passBandNm.fallback, invertBand: false },
  ...coloursIn("passBandNm"),
};

export const NAMED_SURFACES = {
  white: { reflectBandNm: null, invertBand: false },
  ...coloursIn("reflectBandNm"),
};

// Spectacles of −2 D, +2 D and, for reading, +3 D correct the last three.
export const NAMED_SIGHTS = {
  normal: { nearPointMm: 250, farPointMm: null },
  short: { nearPointMm: 150, farPointMm: 500 },
  long: { nearPointMm: 500, farPointMm: -500 },
  old: { nearPointMm: 1000, farPointMm: null },
};
