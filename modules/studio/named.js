// Sets of props that go by a name, as `{name: props}`. Presets and the inspector both pick from them.

import { CRYSTALS, DYES, GLASSES, WHITE_LIGHT_NM } from "../materials/index.js";
import { KINDS } from "../scheme/index.js";

const byName = (entries, propsOf) =>
  Object.fromEntries(entries.map((entry) => [entry.name, propsOf(entry)]));

export const NAMED_GLASSES = byName(GLASSES, ({ A, B }) => ({ glass: { A, B } }));

export const NAMED_CRYSTALS = byName(CRYSTALS, ({ no, ne }) => ({
  ordinaryN: no,
  extraordinaryN: ne,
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

export const NAMED_DYES = { None: { fluorescent: false }, ...byName(DYES, dyeProps) };

export const NAMED_LIGHTS = {
  White: { wavelengthsNm: WHITE_LIGHT_NM },
  "Red, green, blue": { wavelengthsNm: [460, 532, 635] },
  Red: { wavelengthsNm: [635] },
  Yellow: { wavelengthsNm: [580] },
  Green: { wavelengthsNm: [532] },
  Blue: { wavelengthsNm: [460] },
  Violet: { wavelengthsNm: [405] },
  Ultraviolet: { wavelengthsNm: [365] },
};

export const NAMED_BANDS = {
  Clear: { passBandNm: KINDS.filter.fields.passBandNm.fallback },
  Red: { passBandNm: [600, 780] },
  Yellow: { passBandNm: [500, 780] },
  Green: { passBandNm: [500, 570] },
  Cyan: { passBandNm: [380, 570] },
  Blue: { passBandNm: [380, 495] },
};
