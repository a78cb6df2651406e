// prettier-ignore
export default {
  id: "microscope-10x",
  title: "Microscope objective 10x, NA 0.25 (Mercado, 1991)",
  source: "US 5,000,548, claim 6 (R. I. Mercado; granted 1991)",
  readIn: "nzhagen/LensLibrary",
  checkedAgainstOriginal: true,
  publishedEflMm: 16.3,
  publishedFNumber: null,
  eflMm: 16.318689,
  bflMm: 6.82008,
  exactRays: [
    { wavelengthNm: 486.13, heightMm: 2.4002, crossingMm: 5.858152 },
    { wavelengthNm: 587.56, heightMm: 2.4002, crossingMm: 5.890291 },
    { wavelengthNm: 656.27, heightMm: 2.4002, crossingMm: 5.904082 },
  ],
  surfaces: [
    { radiusMm: 15.387, thicknessMm: 1.106, nd: 1.6516, vd: 58.38, semiDiameterMm: null, glass: "LAC7", stop: true },
    { radiusMm: 7.278, thicknessMm: 0.131, nd: null, vd: null, semiDiameterMm: null },
    { radiusMm: 7.596, thicknessMm: 2.902, nd: 1.43388, vd: 95.57, semiDiameterMm: null, glass: "CaF2" },
    { radiusMm: -8.722, thicknessMm: 6.693, nd: null, vd: null, semiDiameterMm: null },
    { radiusMm: 407.06, thicknessMm: 1.091, nd: 1.6516, vd: 58.38, semiDiameterMm: null, glass: "LAC7" },
    { radiusMm: 9.338, thicknessMm: 0.1, nd: null, vd: null, semiDiameterMm: null },
    { radiusMm: 8.876, thicknessMm: 3.025, nd: 1.43388, vd: 95.57, semiDiameterMm: null, glass: "CaF2" },
    { radiusMm: -14.249, thicknessMm: 170, nd: null, vd: null, semiDiameterMm: null },
  ],
  lensWidthRangesMm: [[7.044, 14.556], [7.583, 9.256], [8.107, 18.676], [8.471, 11.019]],
};
