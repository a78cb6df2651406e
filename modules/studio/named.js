// Sets of props that go by a name, as `{id: props}`. Presets and the inspector both pick from them.

import { CRYSTALS, DYES, GLASSES, WHITE_LIGHT_NM } from "../materials/index.js";
import { KINDS } from "../kinds/index.js";

const byId = (entries, propsOf) =>
  Object.fromEntries(entries.map((entry) => [entry.id, propsOf(entry)]));

export const NAMED_GLASSES = byId(GLASSES, ({ A, B }) => ({ glass: { A, B } }));

export const NAMED_CRYSTALS = byId(CRYSTALS, ({ no, ne }) => ({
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
};

export const NAMED_BANDS = {
  clear: { passBandNm: KINDS.filter.fields.passBandNm.fallback },
  red: { passBandNm: [600, 780] },
  yellow: { passBandNm: [500, 780] },
  green: { passBandNm: [500, 570] },
  cyan: { passBandNm: [380, 570] },
  blue: { passBandNm: [380, 495] },
};
