// prettier-ignore
export default {
  id: "telephoto",
  title: "Telephoto 127 mm f/5.6 (Laikin)",
  source: "M. Laikin, Lens Design, 4th ed., 2007, p. 91",
  readIn: "optiland/optiland",
  checkedAgainstOriginal: false,
  publishedEflMm: 127.0166,
  publishedFNumber: 5.6,
  eflMm: 127.016051,
  bflMm: 63.405754,
  exactRays: [
    { wavelengthNm: 486.13, heightMm: 7.9385, crossingMm: 62.85058 },
    { wavelengthNm: 587.56, heightMm: 7.9385, crossingMm: 62.893118 },
    { wavelengthNm: 656.27, heightMm: 7.9385, crossingMm: 62.90881 },
  ],
  surfaces: [
    { radiusMm: 21.81606, thicknessMm: 6.07314, nd: 1.5168, vd: 64.17, semiDiameterMm: null, glass: "N-BK7" },
    { radiusMm: -68.33108, thicknessMm: 2.286, nd: 1.66446, vd: 36, semiDiameterMm: null, glass: "N-BASF2" },
    { radiusMm: 77.00772, thicknessMm: 1.22174, nd: null, vd: null, semiDiameterMm: null },
    { radiusMm: null, thicknessMm: 26.28138, nd: null, vd: null, semiDiameterMm: null, stop: true },
    { radiusMm: -14.5161, thicknessMm: 2.286, nd: 1.50847, vd: 61.19, semiDiameterMm: null, glass: "N-ZK7" },
    { radiusMm: -18.85442, thicknessMm: 2.5527, nd: 1.78582, vd: 44.05, semiDiameterMm: null, glass: "N-LAF33" },
    { radiusMm: -29.03982, thicknessMm: 0.39624, nd: null, vd: null, semiDiameterMm: null },
    { radiusMm: -432.78552, thicknessMm: 2.01422, nd: 1.71736, vd: 29.51, semiDiameterMm: null, glass: "SF1" },
    { radiusMm: -70.3453, thicknessMm: 62.98184, nd: null, vd: null, semiDiameterMm: null },
  ],
  lensWidthRangesMm: [[22.681, 27.096], [21.879, 136.662], [11.16, 29.032], [11.534, 37.709], [11.458, 36.417]],
};
